import { createStore } from "zustand";

/**
 * Where the viewer is in a clip. A phone's player and its extractor can differ by a frame, so at rest the extracted
 * `still` covers the player, and that same picture is the one that gets saved. The `clip` that it gives has its
 * frames turned as `turnTo` last said.
 */
export default function createPlayback(device, uri, file) {
  const { timeline } = file;
  const store = createStore(() => ({ frame: 0, motion: null, speed: 1, turnDeg: 0, still: null, error: null }));
  const { getState: get, setState: set } = store;
  const clip = { ...file, grab: (frame, options) => file.grab(frame, { ...options, turnDeg: get().turnDeg }) };
  let extraction = Promise.resolve();
  let closed = false;

  const player = device.player.open(uri, {
    onTime: (timeMs) => get().motion === "playing" && set({ frame: timeline.frameAt(timeMs) }),
    onStop: pause,
    onError: (error) => set({ motion: null, error }),
  });

  function show(still) {
    get().still?.picture.release();
    set({ still });
  }

  async function extract() {
    const { frame, motion, still, turnDeg } = get();
    if (closed || motion || still?.frame === frame) return;
    const picture = await clip.grab(frame);
    if (closed || get().motion || get().turnDeg !== turnDeg) return picture.release();
    show({ frame, timeMs: timeline.startOf(frame), picture });
  }

  function moveTo(wanted, motion) {
    if (closed) return;
    const frame = timeline.nearestTo(wanted);
    const before = get().motion;
    set({ frame, motion, error: null });
    if (before === "playing") player.pause();
    if ((before === "scrubbing") !== (motion === "scrubbing")) player.setScrubbing(motion === "scrubbing");
    player.seek(timeline.seekTimeOf(frame));
    if (motion) return show(null);
    // Each turn reads the frame wanted by then, so a burst of steps costs two extractions.
    extraction = extraction.then(extract).catch((error) => {
      show(null);
      set({ error });
    });
  }

  const goTo = (frame) => moveTo(frame, null);

  function pause() {
    if (get().motion === "playing" && !closed) goTo(timeline.frameAt(player.timeMs()));
  }

  /** Extracts the still anew: its file is temporary, and other screens may have cleared it. */
  function refresh() {
    show(null);
    goTo(get().frame);
  }

  goTo(0);

  return {
    store,
    clip,
    player,
    goTo,
    pause,
    scrubTo: (frame) => moveTo(frame, "scrubbing"),
    step(frames) {
      pause();
      goTo(get().frame + frames);
    },
    play() {
      const { frame, speed } = get();
      moveTo(frame === timeline.last ? 0 : frame, "playing");
      player.play(speed);
    },
    setSpeed(speed) {
      set({ speed });
      if (get().motion === "playing") player.play(speed);
    },
    refresh,
    turnTo(turnDeg) {
      if (turnDeg === get().turnDeg) return;
      set({ turnDeg });
      if (!get().motion) refresh();
    },
    /** Stops, and gives the still once it is the one on screen. */
    async settledStill() {
      pause();
      goTo(get().frame);
      await extraction;
      if (!get().still) throw get().error;
      return get().still;
    },
    close() {
      closed = true;
      show(null);
      player.close();
      return clip.close();
    },
  };
}

/** Keeps a playback `offsetMs` ahead of a leader, or at its own nearer end. Gives a function that stops that. */
export function follow(playback, leader, offsetMs) {
  const { timeline } = playback.clip;
  let isRolling = false;

  function catchUp({ frame: leading, motion, speed }) {
    const timeMs = leader.clip.timeline.startOf(leading) + offsetMs;
    const frame = timeline.frameAt(timeMs);
    const own = playback.store.getState();
    if (own.speed !== speed) playback.setSpeed(speed);
    if (motion === "playing" && isRolling) return;
    isRolling = motion === "playing" && timeMs >= 0 && frame < timeline.last;
    if (isRolling || motion === "scrubbing") playback.scrubTo(frame);
    else if (own.frame !== frame || own.motion) playback.goTo(frame);
    if (isRolling) playback.play();
  }

  catchUp(leader.store.getState());
  return leader.store.subscribe(catchUp);
}
