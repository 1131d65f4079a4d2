import { useEffect, useEffectEvent, useState } from "react";
import { View } from "react-native";
import { useApp } from "../AppContext";
import useFlatten from "./useFlatten";

/**
 * An element (or null for none) as an image file, drawn again whenever its props, which must be plain data, change.
 * Gives `{ image: { uri, width, height }, error, retry }`; the file lasts until it is replaced or the caller unmounts.
 */
export default function useFlattened(element) {
  const { files } = useApp().device;
  const flatten = useFlatten();
  const [attempt, setAttempt] = useState(0);
  const [result, setResult] = useState(null);
  const key = element ? JSON.stringify([element.props, attempt]) : null;

  const draw = useEffectEvent(async () => {
    const size = {};
    const uri = await flatten(
      <View onLayout={({ nativeEvent }) => Object.assign(size, nativeEvent.layout)}>{element}</View>,
    );
    return { uri, width: size.width, height: size.height };
  });

  useEffect(() => {
    if (!key) return undefined;
    let wanted = true;
    const drawn = draw().then(
      (image) => ({ key, image }),
      (error) => ({ key, error }),
    );
    drawn.then((outcome) => wanted && setResult(outcome));
    return () => {
      wanted = false;
      setResult(null);
      drawn.then(({ image }) => image && files.remove(image.uri));
    };
  }, [key, files]);

  const { image, error } = result?.key === key ? result : {};
  return { image, error, retry: () => setAttempt(attempt + 1) };
}
