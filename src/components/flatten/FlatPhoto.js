import { Image } from "expo-image";
import { useContext, useLayoutEffect, useState } from "react";
import { UserError } from "../../utils/errors";
import { EaselContext } from "./FlattenProvider";

const unreadable = () => new UserError("The photo’s file is missing or cannot be read.");

/** A photo inside a flattened element; the capture waits for it. Give it a `style` with the photo's own shape. */
export default function FlatPhoto({ uri, style }) {
  const { setAwaited, onFailure } = useContext(EaselContext);
  const [shown, setShown] = useState(false);

  useLayoutEffect(() => {
    if (shown) return undefined;
    if (!uri) onFailure(unreadable());
    setAwaited((count) => count + 1);
    return () => setAwaited((count) => count - 1);
  }, [uri, shown, setAwaited, onFailure]);

  return (
    <Image
      testID="flat-photo"
      source={uri}
      contentFit="fill"
      cachePolicy="none"
      loading="eager"
      onDisplay={() => setShown(true)}
      onError={() => onFailure(unreadable())}
      style={style}
    />
  );
}
