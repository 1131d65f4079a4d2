import { useEffect, useRef } from "react";
import { toPixels } from "../../measure/geometry";
import snapToSticker from "../../stickers/snapToSticker";
import { useApp } from "../AppContext";
import useDialogs from "../useDialogs";
import useSettings from "../useSettings";
import { useMeasure, useMeasureActions } from "./MeasureContext";

/** Gives `snap(point)`, which moves a point just placed to a sticker beside it, while the Stickers switch is on. */
export default function useStickerSnap() {
  const { pixels, haptics } = useApp().device;
  const { run } = useDialogs();
  const actions = useMeasureActions();
  const uri = useMeasure((state) => state.photo.uri);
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

  return async function snap(point) {
    const photo = await opening.current;
    const centre = photo && snapToSticker(photo, toPixels(point, photo));
    if (!centre) return;
    actions.snap(point, { x: centre.x / photo.width, y: centre.y / photo.height });
    haptics.light();
  };
}
