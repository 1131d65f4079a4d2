import { clamp } from "../utils/clamp";

// A box is the rectangle that the whole photo fills on a stage. `fit` is that box with the whole photo in view.

export const MAX_ZOOM = 24;
// How far past its edge a zoomed photo may be pulled, as a share of the fit, to bring a corner out from under a panel.
const OVERPULL = 0.3;

export function fitBox(photo, frame) {
  const scale = Math.min(frame.width / photo.width, frame.height / photo.height);
  const [width, height] = [photo.width * scale, photo.height * scale];
  return { x: frame.x + (frame.width - width) / 2, y: frame.y + (frame.height - height) / 2, width, height };
}

export function intersection(a, b) {
  const [x, y] = [Math.max(a.x, b.x), Math.max(a.y, b.y)];
  const width = Math.max(0, Math.min(a.x + a.width, b.x + b.width) - x);
  return { x, y, width, height: Math.max(0, Math.min(a.y + a.height, b.y + b.height) - y) };
}

export function isZoomed(box, fit) {
  "worklet";
  return box.width > fit.width * 1.02;
}

/** The box after growing by `factor` while the spot under `from` moves to `to`, kept within reach. */
export function movedBox(box, fit, from, to, factor) {
  "worklet";
  const zoom = clamp((box.width * factor) / fit.width, 1, MAX_ZOOM);
  const width = fit.width * zoom;
  const height = fit.height * zoom;
  const grown = width / box.width;
  const slack = Math.min(1, zoom - 1) * OVERPULL;
  return {
    x: clamp(to.x - (from.x - box.x) * grown, fit.x + fit.width * (1 - slack) - width, fit.x + fit.width * slack),
    y: clamp(to.y - (from.y - box.y) * grown, fit.y + fit.height * (1 - slack) - height, fit.y + fit.height * slack),
    width,
    height,
  };
}

/** Where a loupe goes: above the finger, swinging round it toward the middle as the top edge comes near. */
export function loupeCentre(finger, radius, frame) {
  "worklet";
  const away = radius * 1.75;
  const rise = Math.min(away, finger.y - frame.y - radius);
  const aside = rise > 0 ? Math.sqrt(away * away - rise * rise) : away;
  const x = finger.x + (finger.x < frame.x + frame.width / 2 ? aside : -aside);
  return { x: clamp(x, frame.x + radius, frame.x + frame.width - radius), y: finger.y - rise };
}
