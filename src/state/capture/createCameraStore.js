import { createStore } from "zustand";
import { attitudeOf, smoothGravity, watchForLevel } from "../../capture/attitude";
import { photoFields, usualTilt, videoFields } from "../../capture/shotFields";
import { SECOND_TAP_MS } from "../../utils/doubleTap";
import { CancelledError, throwIfCancelled, UserError } from "../../utils/errors";

// A recording that fills the disk is lost whole, so it is made to end while there is still room to store it.
const SPARE_BYTES = 150e6;
const SHORTEST_VIDEO_BYTES = 10e6;

/** Resolves after `ms`, or rejects as cancelled as soon as the signal is. */
function wait(ms, signal) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, ms);
    const cancel = () => {
      clearTimeout(timer);
      reject(new CancelledError());
    };
    if (signal.aborted) cancel();
    else signal.addEventListener("abort", cancel);
  });
}

/**
 * One screen's camera. `status` is the preview's: "starting", "ready" or "failed". `phase` is the shutter's: "idle",
 * "counting", "shooting", "recording" or "saving".
 */
export default function createCameraStore(device, { settings, shots }) {
  let preview = null;
  let job = null;

  return createStore((set, get, { subscribe }) => {
    const enter = (phase) => set({ phase, phaseStartedAt: Date.now(), secondsLeft: null });

    function capture(phase, shot, start) {
      enter(phase);
      return shots.getState().take(shot, async () => {
        const file = await start();
        enter("saving");
        return file;
      });
    }

    return {
      permission: null,
      status: "starting",
      attitude: null,
      phase: "idle",
      phaseStartedAt: 0,
      secondsLeft: null,
      leaving: false,

      checkPermission: async () => set({ permission: await device.camera.getPermission() }),
      requestPermission: async () => set({ permission: await device.camera.requestPermission() }),

      attachPreview(handle) {
        preview = handle;
        if (!handle && get().status === "ready") set({ status: "starting" });
      },
      markReady: () => get().status === "starting" && set({ status: "ready" }),
      markFailed() {
        get().interrupt();
        set({ status: "failed" });
      },
      restart: () => set({ status: "starting" }),

      /** Follows how the phone is held, until the function that it gives is called. */
      watchAttitude() {
        const turnedLevel = watchForLevel();
        let gravity = null;
        const stop = device.motion.watchGravity((sample) => {
          gravity = smoothGravity(gravity, sample);
          const attitude = attitudeOf(gravity, get().attitude);
          set({ attitude });
          // A buzz would shake a picture that is being taken.
          const mayBuzz = settings.getState().guideShow && get().phase === "idle";
          if (turnedLevel(attitude) && mayBuzz) device.haptics.success();
        });
        return () => {
          stop();
          set({ attitude: null });
        };
      },

      /** Runs `task(signal)` unless one is already running, so that a double tap makes one record. */
      async perform(task) {
        if (job) return undefined;
        job = { controller: new AbortController() };
        try {
          job.result = task(job.controller.signal);
          return await job.result;
        } finally {
          job = null;
          enter("idle");
        }
      },

      /** Ends a countdown or a recording. Resolves once whatever was captured is stored. */
      async interrupt() {
        job?.controller.abort();
        if (get().phase === "recording") preview?.stopRecording();
        await Promise.allSettled([job?.result]);
      },

      /** The shutter's second press, unless it is only the tail of a double tap. */
      stop: () => Date.now() - get().phaseStartedAt >= SECOND_TAP_MS && get().interrupt(),

      /** `cues` are sounds that take the place of the first beeps. */
      async countDown(seconds, signal, cues = []) {
        if (seconds === 0) return;
        enter("counting");
        for (let secondsLeft = seconds; secondsLeft > 0; secondsLeft -= 1) {
          set({ secondsLeft });
          device.sounds.play(cues[seconds - secondsLeft] ?? "tick");
          await wait(1000, signal);
        }
        device.sounds.play("go");
      },

      /** Takes a photo and gives its record, which has `fields` too. `forVisit` is kept with it until it is saved. */
      shoot(fields, forVisit) {
        const atShutter = photoFields(get().attitude, settings.getState());
        const shot = { type: "photo", fields: { ...atShutter, ...fields }, forVisit };
        return capture("shooting", shot, () => preview.takePhoto());
      },

      /** The bytes that a recording may take. Refuses where there is no room for one. */
      async roomToRecord() {
        const maxBytes = (await device.files.freeBytes()) - SPARE_BYTES;
        if (maxBytes < SHORTEST_VIDEO_BYTES) throw new UserError("Storage is full. Free some space to record a video.");
        return maxBytes;
      },

      async record(fields, signal) {
        const maxBytes = await get().roomToRecord();
        throwIfCancelled(signal);
        const atStart = videoFields(get().attitude, settings.getState(), preview.uprightAtDeg());
        const shot = { type: "video", fields: { ...atStart, ...fields } };
        const attitudes = [];
        const stopWatching = subscribe(({ attitude }) => attitudes.push(attitude));
        return capture("recording", shot, () =>
          preview.record({ maxBytes }).finally(() => {
            stopWatching();
            Object.assign(shot.fields, usualTilt(attitudes, atStart.camera));
          }),
        );
      },
    };
  });
}
