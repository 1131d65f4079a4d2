import { useEffect, useEffectEvent, useState } from "react";
import { useApp } from "../AppContext";
import useFlatten from "./useFlatten";

/**
 * A render as an image file, drawn once for each set of `props` (if any), which must be plain data. Gives
 * `{ image: { uri, width, height }, error, retry }`. The files last until the caller unmounts.
 */
export default function useFlattened(name, props) {
  const { files } = useApp().device;
  const flatten = useFlatten();
  const [attempt, setAttempt] = useState(0);
  const [started] = useState(() => new Map());
  const [outcomes, setOutcomes] = useState(() => new Map());
  const key = props ? JSON.stringify([name, props, attempt]) : null;

  const draw = useEffectEvent(() =>
    flatten(name, props).then(
      (image) => ({ image }),
      (error) => ({ error }),
    ),
  );

  useEffect(() => {
    if (!key || started.has(key)) return;
    started.set(key, draw());
    started.get(key).then((outcome) => setOutcomes((known) => new Map(known).set(key, outcome)));
  }, [key, started]);

  useEffect(
    () => () => started.forEach((drawing) => drawing.then(({ image }) => image && files.remove(image.uri))),
    [started, files],
  );

  return { ...outcomes.get(key), retry: () => setAttempt(attempt + 1) };
}
