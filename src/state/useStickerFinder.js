import { useCallback, useEffect, useRef } from "react";
import { toPixels } from "../measure/geometry";
import snapToSticker from "../stickers/snapToSticker";
import { useApp } from "./AppContext";
import useDialogs from "./useDialogs";
import useSettings from "./useSettings";

/**
 * Keeps a photo's pixels open while Stickers is on. `await find(point)` gives the point on the centre of a sticker
 * beside it, or null. The function stays the same between renders.
 */
export default function useStickerFinder(uri) {
  const { pixels } = useApp().device;
  const { run } = useDialogs();
  const enabled = useSettings((settings) => settings.stickers);
  const opening = useRef(null);

  useEffect(() => {
    if (!enabled) return undefined;
    const opened = run({ failure: "Could not look for stickers" }, () => pixels.open(uri));
    opening.current = opened;
    return () => {
      opening.current = null;
      opened.then((photo) => photo?.close());
    };
  }, [enabled, pixels, run, uri]);

  return useCallback(async (point) => {
    const photo = await opening.current;
    const centre = photo && snapToSticker(photo, toPixels(point, photo));
    return centre ? { ...point, x: centre.x / photo.width, y: centre.y / photo.height, sticker: true } : null;
  }, []);
}
