import { throwIfCancelled, UserError } from "../utils/errors";
import createDialogStore from "./createDialogStore";
import createSettingsStore from "./createSettingsStore";

let store;
let dialogs;
const shown = () => store.getState().open.map(({ props }) => props);

beforeEach(() => {
  store = createDialogStore();
  dialogs = store.getState().actions;
});

test("a dismissed confirmation is a no", async () => {
  const answer = dialogs.confirm({ title: "Delete?", confirmLabel: "Delete" });
  shown()[0].onAnswer(undefined);
  expect(await answer).toBe(false);
  expect(shown()).toEqual([]);
});

test("work shows its progress and gives its result", async () => {
  const result = await dialogs.run({ busy: "Working" }, async ({ onProgress }) => {
    onProgress(0.5, "1 of 2");
    expect(shown()).toMatchObject([{ title: "Working", progress: 0.5, message: "1 of 2" }]);
    return 7;
  });
  expect([result, shown()]).toEqual([7, []]);
});

test("failed work leaves its cause on screen", async () => {
  const fail = () => Promise.reject(new UserError("Storage is full."));
  expect(await dialogs.run({ busy: "Saving", failure: "Could not save" }, fail)).toBeUndefined();
  expect(shown()).toMatchObject([{ title: "Could not save", message: "Storage is full." }]);
});

test("cancelled work shows no error", async () => {
  const result = await dialogs.run({ busy: "Working", cancellable: true }, async ({ signal }) => {
    shown()[0].onCancel();
    throwIfCancelled(signal);
    return "finished";
  });
  expect([result, shown()]).toEqual([undefined, []]);
});

test("a setting that cannot be saved goes back and says why", async () => {
  const settings = { all: async () => ({ gridShow: false }), update: () => Promise.reject(new UserError("Full.")) };
  const preferences = await createSettingsStore({ settings }, dialogs);
  await preferences.getState().update({ decimals: 0 });
  expect(preferences.getState()).toMatchObject({ decimals: 1, gridShow: false });
  expect(shown()).toMatchObject([{ message: "Full." }]);
});
