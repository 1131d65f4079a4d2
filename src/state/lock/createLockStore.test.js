import fc from "fast-check";
import { Platform } from "react-native";
import { resetAppState, sendAppTo } from "../../../test/phone/appState";
import { phoneLock, resetPhoneLock } from "../../../test/phone/expoLock";
import createMemoryFiles from "../../../test/storage/memoryFiles";
import { lock } from "../../device/lock";
import createDialogStore from "../createDialogStore";
import createLockStore, { withErrands } from "./createLockStore";

jest.mock("expo-local-authentication", () => require("../../../test/phone/expoLock"));
jest.mock("expo-screen-capture", () => require("../../../test/phone/expoLock"));

const MINUTE = 60000;
const settle = () => new Promise((resolve) => setImmediate(resolve));

let now;
beforeEach(() => jest.spyOn(Date, "now").mockImplementation(() => now));

async function leaveFor(ms) {
  sendAppTo("background");
  now += ms;
  sendAppTo("active");
  await settle();
}

async function newPhone() {
  now = 1e12;
  resetPhoneLock();
  const files = createMemoryFiles();
  const phone = {
    files,
    async start() {
      resetAppState();
      Object.assign(phoneLock, { secureFlag: false, blur: null });
      const dialogs = createDialogStore();
      const store = await createLockStore({ files, lock }, dialogs.getState().actions);
      const services = { picker: { pickMedia: leaveFor }, sharing: { share: async () => {} } };
      Object.assign(phone, { lock: store.getState, device: withErrands(services, store.getState()) });
      phone.dialog = () => dialogs.getState().open.at(-1)?.props;
      phone.toast = () => dialogs.getState().shownToast?.text;
      store.getState().watch();
      await settle();
    },
  };
  await phone.start();
  return phone;
}

async function lockedPhoneInOtherHands() {
  const phone = await newPhone();
  await phone.lock().turn(true);
  Object.assign(phoneLock, { holder: "stranger", prompts: [] });
  return phone;
}

describe.each(["ios", "android"])("on %s", (os) => {
  beforeEach(() => jest.replaceProperty(Platform, "OS", os));
  const isHidden = () => (os === "ios" ? phoneLock.blur === 1 : phoneLock.secureFlag);

  test("a fresh install asks for nothing, and the lock is offered only once", async () => {
    const phone = await newPhone();
    await leaveFor(60 * MINUTE);
    const offered = phone.lock().offer();
    phone.dialog().onAnswer(undefined);
    await offered;
    await phone.start();
    await phone.lock().offer();
    expect([phoneLock.prompts, phone.lock().isLocked, phone.dialog()]).toEqual([[], false, undefined]);
  });

  test("a refused prompt is not asked again until Unlock is tapped, and a double tap asks once", async () => {
    const phone = await lockedPhoneInOtherHands();
    await leaveFor(1);
    expect([phoneLock.prompts.length, phone.lock().isLocked]).toEqual([1, true]);
    phoneLock.holder = "owner";
    await Promise.all([phone.lock().unlock(), phone.lock().unlock()]);
    expect([phoneLock.prompts.length, phone.lock().isLocked]).toEqual([2, false]);
  });

  test("the app that a share opens does not lock it either, but setting the clock back does", async () => {
    const phone = await lockedPhoneInOtherHands();
    await phone.device.sharing.share();
    await leaveFor(MINUTE);
    expect([phoneLock.prompts, phone.lock().isLocked]).toEqual([[], false]);
    await phone.device.picker.pickMedia(-MINUTE);
    expect(phone.lock().isLocked).toBe(true);
  });

  test("without a passcode it opens and says so, locks again once there is one, and cannot be turned on", async () => {
    const phone = await lockedPhoneInOtherHands();
    phoneLock.hasPasscode = false;
    await phone.start();
    expect([phone.lock().isLocked, phone.toast()]).toEqual([false, "Not locked: this device has no passcode"]);
    await phone.lock().showToClient("ana");
    expect(phone.dialog().message).toContain("has no passcode");

    phoneLock.hasPasscode = true;
    await leaveFor(1);
    expect(phone.lock().isLocked).toBe(true);
  });

  test("a prompt that fails leaves it locked, with the cause", async () => {
    const phone = await lockedPhoneInOtherHands();
    phoneLock.holder = "fault";
    await phone.start();
    expect(phone.lock()).toMatchObject({ isLocked: true, failure: expect.stringContaining("internal error") });
  });

  test("no sequence of leaving, picking, restarting and tapping lets a stranger in or keeps the owner out", () => {
    const mayPass = () => !phoneLock.hasPasscode || phoneLock.holder === "owner";
    const comeBack = (model) => (model.isLocked = model.isOn && !mayPass());
    const whenOpen = (step) => (phone, model) => model.isLocked || step(phone, model);
    const STEPS = {
      leave: (_, model) => leaveFor(1).then(() => comeBack(model)),
      restart: (phone, model) => phone.start().then(() => comeBack(model)),
      glance: () => ["inactive", "active"].forEach(sendAppTo),
      changeHands: () => (phoneLock.holder = phoneLock.holder === "owner" ? "stranger" : "owner"),
      changePasscode: () => (phoneLock.hasPasscode = !phoneLock.hasPasscode),
      unlock: (phone, model) =>
        model.isLocked &&
        phone
          .lock()
          .unlock()
          .then(() => comeBack(model)),
      pick: whenOpen((phone) => phone.device.picker.pickMedia(4 * MINUTE)),
      forgetPicker: whenOpen((phone, model) => phone.device.picker.pickMedia(6 * MINUTE).then(() => comeBack(model))),
      turn: whenOpen(async (phone, model) => {
        await phone.lock().turn(!model.isOn);
        if (mayPass() && (model.isOn || phoneLock.hasPasscode)) model.isOn = !model.isOn;
      }),
      showOrStop: whenOpen(async (phone, model) => {
        await (model.clientId ? phone.lock().stopShowing() : phone.lock().showToClient("ana"));
        if (model.clientId ? mayPass() : phoneLock.hasPasscode) model.clientId = model.clientId ? undefined : "ana";
      }),
    };
    return fc.assert(
      fc.asyncProperty(fc.array(fc.constantFrom(...Object.keys(STEPS)), { minLength: 20 }), async (names) => {
        const phone = await newPhone();
        const model = { isOn: false, isLocked: false, clientId: undefined };
        for (const name of names) {
          await STEPS[name](phone, model);
          expect({ ...phone.lock(), isHidden: isHidden() }).toMatchObject({ ...model, isHidden: model.isOn });
        }
      }),
    );
  });
});
