import { useEffect, useEffectEvent, useLayoutEffect, useMemo, useRef, useState } from "react";
import { useSharedValue, withTiming } from "react-native-reanimated";
import { isZoomed, movedBox } from "../../overlay/viewport";

const DOUBLE_TAP_ZOOM = 3;
const GLIDE = { duration: 220 };
const WHEEL_RATE = 0.0025;
const WHEEL_REST_MS = 120;
const ORIGIN = { x: 0, y: 0 };

/**
 * Where the photo is on its stage: `box` each frame, and `settled` between gestures. It is at `opening` until the first
 * of them, and again with each new `focus`.
 */
export default function useZoom(fit, opening, photoShown, focus) {
  const box = useSharedValue(opening);
  const [moved, setMoved] = useState({});
  const zoomed = moved.focus === focus ? moved.box : undefined;
  const resting = zoomed === undefined ? opening : fit;
  const settled = useMemo(() => (zoomed ? movedBox(zoomed, fit, ORIGIN, ORIGIN, 1) : resting), [zoomed, fit, resting]);
  const wheelTimer = useRef(null);

  const followFit = useEffectEvent(() => box.set(photoShown ? withTiming(settled, GLIDE) : settled));
  useLayoutEffect(() => {
    followFit();
  }, [fit, focus]);
  useEffect(() => () => clearTimeout(wheelTimer.current), []);

  const settle = (at) => setMoved({ focus, box: at.width > fit.width ? at : null });

  function toggleZoom(at) {
    const target = isZoomed(box.get(), fit) ? fit : movedBox(fit, fit, at, at, DOUBLE_TAP_ZOOM);
    box.set(withTiming(target, GLIDE));
    settle(target);
  }

  function onWheel({ currentTarget, clientX, clientY, deltaY }) {
    const { left, top } = currentTarget.getBoundingClientRect();
    const at = { x: clientX - left, y: clientY - top };
    const target = movedBox(box.get(), fit, at, at, Math.exp(-deltaY * WHEEL_RATE));
    box.set(target);
    clearTimeout(wheelTimer.current);
    wheelTimer.current = setTimeout(() => settle(box.get()), WHEEL_REST_MS);
  }

  return { box, settled, settle, toggleZoom, onWheel };
}
