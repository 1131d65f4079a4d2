import { Mutex } from "async-mutex";
import { greatest, sort } from "d3-array";
import { AppState } from "react-native";
import { createStore } from "zustand";
import { shotTypeOf } from "../../storage/shots";
import { explainIfFull } from "../../storage/space";
import { messageFor, UserError } from "../../utils/errors";
import storeShot from "./storeShot";

export const SAVED = { photo: "Photo saved", video: "Video saved" };
const KEPT = {
  photo: "The photo is kept, and Stanceline will try again. It waits in the Library.",
  video: "The video is kept, and Stanceline will try again. It waits in the Library.",
};
// The errors' own words are for imports, where nothing is kept and another copy can be had.
const CAUSES = {
  storageFull: "Storage is full. Free some space on this device.",
  undecodable: "This device could not read the photo.",
  cutOff: "The photo was cut off as the camera wrote it.",
  unplayable: "This device could not read the recording.",
};

const AHEAD_OF_RETRIES = 1;

export const causeOf = (error) => CAUSES[error.code] ?? messageFor(error);

const isAway = () => ["background", "inactive"].includes(AppState.currentState);
const takenAt = ({ fields }) => fields.capturedAt;
// For steps that the next attempt or start repeats.
const retriedLater = () => {};

/**
 * Takes shots (storage/shots.js) from the camera to their records, and never gives one up. Those that failed on the way
 * are `waiting`, each with its `error`, and are tried again whenever the app starts or comes to the front. By then no
 * screen is left to put a photo in its visit, so `onLatePhoto(photo, forVisit)` does. `onVisitShot(shot)` hears of a
 * visit's photo as soon as its file is safe.
 */
export default function createShotStore(app, { onVisitShot, onLatePhoto } = {}) {
  const { device, storage, stores } = app;
  const turn = new Mutex();
  let departures = 0;
  let onReturn = null;

  return createStore((set, get) => {
    const others = ({ id }) => get().waiting.filter((shot) => shot.id !== id);
    const putAside = (shot, error) => set({ waiting: sort([...others(shot), { ...shot, error }], takenAt) });
    const forget = (shot) => set({ waiting: others(shot) });

    /** Until it has a `path`, a shot's file is at `cameraUri`. */
    async function secure(shot) {
      await storage.shots.note(shot).catch(retriedLater);
      shot.path ??= await storage.shots.keep(shot, shot.cameraUri);
    }

    // In the background, phones take the decoders away and draw no views, so a failure there says nothing.
    async function storeInFront(shot) {
      if (isAway()) await new Promise((resume) => (onReturn = resume));
      const before = departures;
      return storeShot(app, shot).catch((error) => (departures > before ? storeInFront(shot) : Promise.reject(error)));
    }

    async function save(shot, afterwards) {
      try {
        await secure(shot);
        const record = await storeInFront(shot);
        await afterwards?.(record);
        await storage.shots.finish(shot).catch(retriedLater);
        forget(shot);
        return record;
      } catch (failure) {
        const cause = explainIfFull(failure);
        putAside(shot, cause);
        throw new UserError(`${causeOf(cause)} ${KEPT[shot.type]}`, { code: "kept", cause });
      }
    }

    /** Saves a waiting shot, with `fields` changed if given. */
    const retry = ({ id }, fields) =>
      turn.runExclusive(async () => {
        const { error, ...shot } = get().waiting.find((one) => one.id === id) ?? {};
        if (!shot.id) return;
        const adopt = (photo) => shot.forVisit && onLatePhoto?.(photo, shot.forVisit);
        await save({ ...shot, fields: { ...shot.fields, ...fields } }, adopt);
        stores.dialogs.getState().actions.toast(SAVED[shot.type]);
      });

    const retryAll = () => Promise.allSettled(get().waiting.map((shot) => retry(shot)));

    /** The files that the camera wrote and never handed over. */
    async function strays() {
      const found = [];
      for (const uri of await device.camera.listFiles()) {
        if (!(await device.files.sizeOf(uri))) await device.files.remove(uri);
        else if (!get().waiting.some(({ cameraUri }) => cameraUri === uri)) found.push(uri);
      }
      return found;
    }

    // A recording that ends in an error can still hold all that came before it. Half a photo holds nothing.
    async function salvage(shot, error) {
      const left = (await strays()).filter((uri) => shotTypeOf(uri) === shot.type);
      if (shot.type === "video" && left.length > 0) return { uri: left[0] };
      await Promise.allSettled([storage.shots.discard(shot), ...left.map((uri) => device.files.remove(uri))]);
      throw error;
    }

    /** Finds what an earlier run left, also where it ended between the camera writing a file and handing it over. */
    async function recover() {
      const unfilled = [];
      for (const shot of await storage.shots.list()) {
        if (shot.path) putAside(shot, null);
        else if (await storage.media.get(shot.id)) await storage.shots.finish(shot);
        else unfilled.push(shot);
      }
      for (const cameraUri of await strays()) {
        const type = shotTypeOf(cameraUri);
        const fitting = unfilled.filter((shot) => shot.type === type);
        const noted = greatest(fitting, takenAt);
        if (noted) unfilled.splice(unfilled.indexOf(noted), 1);
        putAside({ id: device.ids.create(), type, fields: { undated: true }, ...noted, cameraUri }, null);
      }
      for (const shot of unfilled) await storage.shots.discard(shot);
    }

    return {
      waiting: [],
      retry,

      /** Runs `capture()`, which gives the camera's file, and gives its record. An error with the code "kept" lost nothing. */
      async take({ type, fields, forVisit }, capture) {
        const shot = { id: device.ids.create(), type, fields, forVisit };
        // The note is written while the camera works, so that it neither delays the shutter nor comes too late.
        const [taken] = await Promise.allSettled([capture(), storage.shots.note(shot)]);
        shot.cameraUri = (taken.value ?? (await salvage(shot, taken.reason))).uri;
        await secure(shot).catch(retriedLater);
        if (forVisit && shot.path) onVisitShot?.(shot).catch(retriedLater);
        return turn.runExclusive(() => save(shot), AHEAD_OF_RETRIES);
      },

      discard: (shot) =>
        turn.runExclusive(async () => {
          if (!shot.path) await device.files.remove(shot.cameraUri);
          await storage.shots.discard(shot);
          forget(shot);
        }),

      /** Saves what an earlier run left, and follows the app to the back and front. Gives a function that stops. */
      watch() {
        turn.runExclusive(recover).catch(retriedLater).then(retryAll);
        const listener = AppState.addEventListener("change", (state) => {
          if (state !== "active") return void (departures += 1);
          onReturn?.();
          retryAll();
        });
        return () => listener.remove();
      },
    };
  });
}
