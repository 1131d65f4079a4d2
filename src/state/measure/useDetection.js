import { useEffect, useRef } from "react";
import { useApp } from "../AppContext";
import { useMeasureStore } from "./MeasureContext";
import { NOTICES } from "./notices";

/** Runs the detector without blocking the screen: its quick result shows at once and the refined one settles in. */
export default function useDetection() {
  const { pose, haptics } = useApp().device;
  const store = useMeasureStore();
  const latest = useRef({});
  useEffect(() => () => latest.current.controller?.abort(), []);

  async function detect(purpose, { near, anotherPerson, signal }) {
    const { actions, photo } = store.getState();
    let shown = false;
    function onFirst(landmarks) {
      if (signal.aborted || landmarks.length === 0) return;
      shown = true;
      actions[purpose](landmarks, { anotherPerson });
      store.setState({ detecting: { purpose, refining: true } });
      haptics.light();
    }

    store.setState({ detecting: { purpose }, mode: "measure", pointIndex: null });
    // A detector that fails is treated like one that finds nobody: either way the points can be placed by hand.
    const landmarks = await pose.detectPose(photo.uri, { near, signal, onFirst }).catch(() => []);
    if (signal.aborted) return;
    if (shown) actions.refine(landmarks);
    else onFirst(landmarks);
    const miss = anotherPerson && !shown ? { notice: NOTICES.nobodyThere } : { notice: NOTICES.noPose, picking: false };
    store.setState({ detecting: null, ...(landmarks.length === 0 && miss) });
    if (landmarks.length === 0) latest.current.near = undefined;
  }

  function start(purpose, tapped) {
    const near = tapped ?? latest.current.near;
    latest.current.controller?.abort();
    const controller = new AbortController();
    const done = detect(purpose, { near, anotherPerson: Boolean(tapped), signal: controller.signal });
    latest.current = { controller, purpose, near, done };
  }

  return {
    detectPose: () => start("offer"),
    analyze: () => start("analyze"),
    choosePerson: (near) => start(latest.current.purpose, near),
    /** Waits for landmarks that are showing to be refined. A search that has shown none moves no point. */
    settled: () => store.getState().detecting?.refining && latest.current.done,
  };
}
