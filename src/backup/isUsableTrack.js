import { pairs } from "d3-array";
import { JOINTS } from "../body/parts";
import { bodyPointsOf } from "../measure/named/catalog";
import { NAMED } from "../measure/named/table";
import { TRACK_SCHEMA } from "./recordSchemas";

const LANDMARKS = ["nose", ...JOINTS.flatMap((part) => [`left_${part}`, `right_${part}`])];

const isInOrder = (samples) => pairs(samples).every(([one, next]) => one.timeMs < next.timeMs);
const isWhole = ({ joints }) => Boolean(joints) && LANDMARKS.every((name) => name in joints);

function canFollow({ name, side, view, index }) {
  const { views, sided, parts = [name] } = NAMED[name];
  if (!views.includes(view) || Boolean(sided) !== Boolean(side) || index >= parts.length) return false;
  return bodyPointsOf({ name, side, view }).every(({ part }) => JOINTS.includes(part));
}

/** Whether a backup's track is one that an analysis could have made, so that its video's screen can show it. */
export default function isUsableTrack(track) {
  if (!TRACK_SCHEMA.safeParse(track).success) return false;
  const { fromMs, toMs, samples, anchors, naming } = track;
  const seen = samples.filter(({ joints }) => joints);
  const isTimed = fromMs < toMs && isInOrder(samples);
  return isTimed && seen.length > 0 && [...seen, ...anchors].every(isWhole) && canFollow(naming);
}
