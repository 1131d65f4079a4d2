import { useEffect, useEffectEvent, useState } from "react";
import { View } from "react-native";
import { useApp } from "../AppContext";
import useFlatten from "./useFlatten";

/**
 * An element (if any) as an image file, drawn once for each set of its props, which must be plain data. Gives
 * `{ image: { uri, width, height }, error, retry }`. The files last until the caller unmounts.
 */
export default function useFlattened(element) {
  const { files } = useApp().device;
  const flatten = useFlatten();
  const [attempt, setAttempt] = useState(0);
  const [started] = useState(() => new Map());
  const [outcomes, setOutcomes] = useState(() => new Map());
  const key = element ? JSON.stringify([element.props, attempt]) : null;

  const draw = useEffectEvent(() => {
    const size = {};
    const measured = <View onLayout={({ nativeEvent }) => Object.assign(size, nativeEvent.layout)}>{element}</View>;
    return flatten(measured).then(
      (uri) => ({ image: { uri, width: size.width, height: size.height } }),
      (error) => ({ error }),
    );
  });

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
