import { AppState } from "react-native";
import { createStore } from "zustand";
import { messageFor, UserError } from "../../utils/errors";

// Each fact is an empty file of that name, so that the lock also guards a library whose database cannot be opened.
const FOLDER = "lock";
const [ON, OFFERED, CLIENT] = ["on", "offered", "client."];

const MOST_ERRAND_MS = 5 * 60000;
// Android's share sheet can close just before the chosen app opens.
const HANDOVER_MS = 2000;

const NEEDS_PASSCODE = "This device has no passcode. Set one in the system’s settings, then try again.";
const OFFER = {
  icon: "lock-closed",
  title: "Lock Stanceline?",
  message: "It holds several people’s records. Locked, it opens only with your face, fingerprint or passcode.",
  confirmLabel: "Turn on the lock",
  cancelLabel: "No thanks",
};

/**
 * The app lock, and whose records are being shown to a client (`clientId`). Neither holds a key, so taking the passcode
 * off the phone opens them and loses nothing.
 */
export default async function createLockStore({ files, lock }, dialogs) {
  const noted = await files.list(FOLDER).catch(() => [ON]);
  const forget = (fact) => files.remove(`${FOLDER}/${fact}`);
  async function note(fact) {
    const path = `${FOLDER}/${fact}`;
    if ((await files.sizeOf(path)) === null) await files.move(await files.writeTemporary(fact, ""), path);
  }

  let errands = 0;
  let excusedUntil = 0;
  let left = null;
  let asking = null;

  /** Runs a call that opens one of the system's screens, which Android reports as leaving the app. */
  async function onErrand(call, { handsOver } = {}) {
    errands += 1;
    try {
      return await call();
    } finally {
      errands -= 1;
      if (handsOver) excusedUntil = Date.now() + HANDOVER_MS;
    }
  }

  // Android refuses a second prompt while one is open.
  const isOwner = (reason) =>
    (asking ??= onErrand(async () => !(await lock.hasPasscode()) || lock.askOwner(reason)).finally(
      () => (asking = null),
    ));

  async function requirePasscode() {
    if (!(await lock.hasPasscode())) throw new UserError(NEEDS_PASSCODE);
  }

  return createStore((set, get, store) => {
    function onAppState(state) {
      const now = Date.now();
      if (state === "background") left ??= { at: now, onErrand: errands > 0 || now < excusedUntil };
      const isExcused = left?.onErrand && now >= left.at && now - left.at < MOST_ERRAND_MS;
      const locks = get().isOn && left && !isExcused;
      set({ isAway: state !== "active", ...(locks && { isLocked: true }) });
      if (state !== "active") return;
      left = null;
      if (locks) get().unlock();
    }

    return {
      isOn: noted.includes(ON),
      isLocked: noted.includes(ON),
      isAway: false,
      wasOffered: noted.includes(OFFERED),
      /** Why the system could not be asked, if the last unlock failed for that. */
      failure: null,
      clientId: noted.find((fact) => fact.startsWith(CLIENT))?.slice(CLIENT.length),
      lastClientId: undefined,
      onErrand,
      isOwner,

      /** Follows the app in and out of the foreground. Gives the function that stops. */
      watch() {
        // The cover hides the photos too, so a refusal here is not worth a message.
        const hide = (hidden) => lock.hideInSwitcher(hidden).catch(() => {});
        const listener = AppState.addEventListener("change", onAppState);
        const unsubscribe = store.subscribe(({ isOn }, before) => isOn !== before.isOn && hide(isOn));
        if (get().isOn) hide(true);
        if (get().isLocked) get().unlock();
        return () => {
          listener.remove();
          unsubscribe();
          if (get().isOn) hide(false);
        };
      },

      async unlock() {
        try {
          if (!(await isOwner("Unlock Stanceline"))) return;
          set({ isLocked: false, failure: null });
          if (!(await lock.hasPasscode())) dialogs.toast("Not locked: this device has no passcode");
        } catch (error) {
          set({ failure: messageFor(error) });
        }
      },

      turn: (on) =>
        dialogs.run({ failure: `Could not turn the lock ${on ? "on" : "off"}` }, async () => {
          if (on) await requirePasscode();
          if (!(await isOwner(`Turn the lock ${on ? "on" : "off"}`))) return;
          if (on) await note(OFFERED);
          await (on ? note(ON) : forget(ON));
          set({ isOn: on, wasOffered: true });
        }),

      /** Asks once. */
      async offer() {
        if (get().wasOffered) return;
        if (await dialogs.confirm(OFFER)) return get().turn(true);
        set({ wasOffered: true });
        await note(OFFERED).catch(() => {});
      },

      showToClient: (clientId) =>
        dialogs.run({ failure: "Could not show to the client" }, async () => {
          await requirePasscode();
          await note(CLIENT + clientId);
          set({ clientId });
        }),

      stopShowing: () =>
        dialogs.run({ failure: "Could not unlock" }, async () => {
          const { clientId } = get();
          if (!(await isOwner("Open all records"))) return;
          await forget(CLIENT + clientId);
          set({ clientId: undefined, lastClientId: clientId });
        }),
    };
  });
}

/** The same services, whose pickers, sheets and permission prompts do not lock the app in mid-task. */
export function withErrands(device, { onErrand }) {
  const errands = (service, names, options) => ({
    ...service,
    ...Object.fromEntries(names.map((name) => [name, (...args) => onErrand(() => service[name](...args), options)])),
  });
  return {
    ...device,
    camera: errands(device.camera, ["requestPermission"]),
    documents: errands(device.documents, ["pickFile", "pickFolder"]),
    photoLibrary: errands(device.photoLibrary, ["add"]),
    picker: errands(device.picker, ["pickMedia"]),
    sharing: errands(device.sharing, ["share"], { handsOver: true }),
  };
}
