import pickBy from "lodash/pickBy";
import { useEffect, useState } from "react";
import detect from "../../pose/detect";
import { useApp } from "../AppContext";

/**
 * What `detect` gives for each of the `wanted` photos by its `uri`, one after the other, looking `near` a point where
 * that is given. If `outlined`, each also has its `outline`.
 */
export default function useDetections(wanted, { outlined } = {}) {
  const { pose } = useApp().device;
  const [detections, setDetections] = useState({});
  const { uri, near: { x, y } = {} } = wanted.find((one) => one.uri && !detections[one.uri]) ?? {};

  useEffect(() => {
    if (!uri) return undefined;
    const controller = new AbortController();
    const traced = {};
    const onOutline = outlined ? (outline) => (traced.outline = outline) : undefined;
    const onCancelled = () => {};
    detect(pose, uri, { signal: controller.signal, onOutline, near: x === undefined ? undefined : { x, y } }).then(
      (detection) => setDetections((known) => ({ ...known, [uri]: { ...detection, ...traced } })),
      onCancelled,
    );
    return () => controller.abort();
  }, [pose, uri, x, y, outlined]);

  const retry = () => setDetections((known) => pickBy(known, ({ cause, rough }) => !cause && !rough));
  return { detections, detecting: Boolean(uri), retry };
}
