import { createStore } from "zustand";
import { CancelledError } from "../../src/utils/errors";
import withDeadline from "../../src/utils/withDeadline";
import automaticChecks from "./automaticChecks";
import { expectThat, Skipped } from "./probes";

const LIMIT_MS = 60000;
const YES_OR_NO = [
  { label: "Yes", value: true },
  { label: "No", tone: "neutral", value: false },
];

// A message for users hides the library's own words, which are what is wanted here.
const wordsOf = (error) =>
  [error?.message ?? error, error?.cause && `(${wordsOf(error.cause)})`].filter(Boolean).join(" ");

/** `results` has each check's `{ status, detail, ms }` by title. A status is "running", "passed", "failed" or "skipped". */
export default function createCheckStore(app) {
  const dialogs = app.stores.dialogs.getState().actions;

  return createStore((set, get) => {
    const report = ({ title }, result) => set({ results: { ...get().results, [title]: result } });

    async function perform(check, work) {
      const before = get().results[check.title];
      const startedAt = Date.now();
      const end = (status, detail) => report(check, { status, detail, ms: Date.now() - startedAt });
      report(check, { status: "running" });
      try {
        end("passed", await work());
      } catch (error) {
        if (error instanceof CancelledError) report(check, before);
        else end(error instanceof Skipped ? "skipped" : "failed", wordsOf(error));
      }
    }

    async function alone(work) {
      if (get().busy) return;
      const letSleep = app.device.screen.keepAwake();
      set({ busy: true });
      await work();
      set({ busy: false });
      letSleep();
    }

    async function agree(question, complaint) {
      const answer = await dialogs.ask({ ...question, buttons: YES_OR_NO });
      if (answer === undefined) throw new CancelledError();
      expectThat(answer, complaint);
    }

    async function guide({ title, icon, steps, run }, navigation) {
      if (!(await dialogs.confirm({ title, icon, message: steps, confirmLabel: "Start" }))) throw new CancelledError();
      let taken;
      async function capture(mode, cameraFacing) {
        if (app.startupError) throw app.startupError;
        app.stores.settings.getState().update({ cameraFacing });
        const handedOver = new Promise((handOver) => set({ handOver }));
        navigation.navigate("Camera", { mode, title, steps });
        taken = await handedOver;
        if (!taken) throw new CancelledError();
        return taken;
      }
      return run({ ...app, capture, agree }).finally(() => taken && app.storage.media.remove(taken.id));
    }

    return {
      results: {},
      busy: false,
      /** The camera screen calls this with a promise of its record, or with nothing as it closes. */
      handOver: null,

      runAutomatic: () =>
        alone(async () => {
          const onLate = () => Promise.reject(new Error("No answer within a minute."));
          for (const check of automaticChecks) report(check, undefined);
          for (const check of automaticChecks)
            await perform(check, () => withDeadline(check.run(app), { ms: LIMIT_MS, onLate }));
        }),

      runByHand: (check, navigation) => alone(() => perform(check, () => guide(check, navigation))),
    };
  });
}
