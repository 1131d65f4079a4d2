import { sort } from "d3-array";
import { wrap } from "../measure/geometry";
import { isLevelled, levelFromRoll, NO_LEVEL } from "../measure/level";
import { asTurn } from "../video/turn";

// Further than this from a quarter turn, the systems differ on which way up they save a photo.
const SURE_QUARTER_DEG = 30;

// The front camera looks the other way, which reverses both roll and pitch.
const signOf = (camera) => (camera === "front" ? -1 : 1);

const atShutter = ({ rollDeg = null, pitchDeg = null }, camera) => ({
  camera,
  deviceRollDeg: rollDeg,
  pitchDeg: pitchDeg === null ? null : 0 - signOf(camera) * pitchDeg,
  capturedAt: new Date().toISOString(),
});

/** What a photo's record takes from how the phone is held (null if unknown) and from the settings. */
export function photoFields(attitude, { cameraFacing, gridSave, guideSave }) {
  const fields = atShutter(attitude ?? {}, cameraFacing);
  const level = Math.abs(wrap(fields.deviceRollDeg, 90)) > SURE_QUARTER_DEG ? NO_LEVEL : levelFromRoll(fields);
  return { ...fields, ...level, overlaysBaked: { grid: gridSave, guide: guideSave && isLevelled(level) } };
}

/**
 * The same for a video. `uprightAtDeg` is the roll at which this camera's recordings come out upright, or null where it
 * turns them itself.
 */
export function videoFields(attitude, { cameraFacing }, uprightAtDeg) {
  const sideways = attitude && uprightAtDeg !== null ? attitude.quarterDeg - uprightAtDeg : 0;
  return { ...atShutter(attitude ?? {}, cameraFacing), turnDeg: asTurn(signOf(cameraFacing) * sideways) };
}

/** The roll and pitch through most of a recording. People press the shutter, and only then prop the phone up. */
export function usualTilt(attitudes, camera) {
  const known = sort(
    attitudes.filter((attitude) => Number.isFinite(attitude?.rollDeg)),
    ({ rollDeg }) => rollDeg,
  );
  if (known.length === 0) return {};
  const { deviceRollDeg, pitchDeg } = atShutter(known[Math.floor(known.length / 2)], camera);
  return { deviceRollDeg, pitchDeg };
}
