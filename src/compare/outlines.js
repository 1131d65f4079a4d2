import { extent, group, groups, max, sort } from "d3-array";
import uniqBy from "lodash/uniqBy";
import { landmarksByName } from "../body/landmarks";
import { PARTS } from "../body/parts";
import { TESTS } from "../bodyTests/table";
import { answerOf } from "../change/answer";
import { changeBetween } from "../change/changeBetween";
import { viewsBehind } from "../change/values";
import { analyzePosture } from "../measure/named/proposals";
import { VIEWS } from "../measure/named/views";
import { castOntoBody } from "../viewpoint/camera";

// Then and now: a person's outlines at two dates, over each other.

// In profile there is most to see.
const VIEW_ORDER = ["right", "left", "back", "front"];
const SHOWN_BESIDE = {
  sagittal: ["upper_back_curve", "lower_back_curve", "head_position", "trunk_lean", "hip_position"],
  frontal: ["shoulder_level", "trunk_side_lean", "waist_curve", "trunk_shift"],
};

const isStandingPosture = ({ position, test }) => position === "standing" && (!test || TESTS[test].posture);

/**
 * Of a person's counted `values`, each `view` in which they stood on two occasions or more. Its `shots`, oldest first,
 * each have a `photo`, the `centre` of the person in it, the `values` of that occasion which an outline shows, and
 * the `others` on that photo.
 */
export function outlineViews(values) {
  const standing = values.filter((value) => value.name && isStandingPosture(value));
  const shots = standing.flatMap((value) =>
    viewsBehind(value).map(({ measurement: { view, viewpoint }, photo }) => ({
      ...{ view, photo, centre: viewpoint?.centre, occasion: value.occasion },
    })),
  );
  const byOccasion = group(standing, ({ occasion }) => occasion);
  function valuesAt({ view, occasion, photo }) {
    const all = byOccasion.get(occasion);
    const values = SHOWN_BESIDE[VIEWS[view].plane].flatMap((name) => all.filter((value) => value.name === name));
    const isOnPhoto = (value) => viewsBehind(value).some((source) => source.photo.id === photo.id);
    return { values, others: all.filter((value) => !values.includes(value) && isOnPhoto(value)) };
  }
  const views = groups(
    shots.filter(({ photo }) => photo.uri !== null),
    ({ view }) => view,
  ).map(([view, own]) => {
    const latestOfEach = uniqBy(sort(own, ({ photo }) => photo.capturedAt).reverse(), "occasion");
    return { view, shots: latestOfEach.reverse().map((shot) => ({ ...shot, ...valuesAt(shot) })) };
  });
  return sort(
    views.filter((one) => one.shots.length > 1),
    ({ view }) => VIEW_ORDER.indexOf(view),
  );
}

/**
 * The values of two shots as `{ value, change }`. One that only one of them has is given without a change. Of the
 * others, those that the summary counts as changed are given too, or the list would deny it.
 */
export function changesBetween(then, now, decimals) {
  function rowOf(value) {
    const earlier = [...then.values, ...then.others].find(({ key }) => key === value.key);
    return { value, change: earlier ? changeBetween(earlier, value, decimals) : null };
  }
  const [rows, others] = [now.values, now.others].map((values) => values.map(rowOf));
  const changed = answerOf([...rows, ...others].map(({ change }) => change))?.changed ?? [];
  const gone = then.values.map((value) => ({ value, change: null }));
  return uniqBy([...rows, ...others.filter(({ change }) => changed.includes(change)), ...gone], "value.key");
}

/**
 * An outline as a level camera would see it from far away, so that distance, pitch and roll drop out: in body heights,
 * from the floor under the plumb line. Null unless the person stands straight and is seen from head to feet.
 */
export function standingOutline({ outline, landmarks: found }, photo, view) {
  const { landmarks, viewpoint } = analyzePosture(found, photo, { view });
  const byName = landmarksByName(landmarks);
  if (!outline || !viewpoint?.feet) return null;
  const cast = castOntoBody(photo, viewpoint);
  const { x: plumb } = cast(viewpoint.feet, VIEWS[view].plane === "sagittal" ? PARTS.ankle.out : 0);
  const floor = cast(byName.crown).y + viewpoint.tall;
  const placeOf = ({ x, y }) => ({ x: (x - plumb) / viewpoint.tall, y: (y - floor) / viewpoint.tall });
  return outline.map((ring) => ring.map((point) => placeOf(cast(point))));
}

// In body heights above the floor. Seen from above, the nearer foot reaches below it.
const FRAMES = { whole: { top: 1.03, bottom: -0.09 }, trunk: { top: 1.02, bottom: 0.44 } };
const SIDE_ROOM = 0.03;

/** Such outlines in a box: a path for each, where the `plumb` line and the `floor` lie, and the length of a `stature`. */
export function outlineDrawing(outlines, { width, height }, framing) {
  const { top, bottom } = FRAMES[framing];
  const reach = max(extent(outlines.flat(2), ({ x }) => x).map(Math.abs)) + SIDE_ROOM;
  const stature = Math.min(height / (top - bottom), width / (2 * reach));
  const [plumb, floor] = [width / 2, height / 2 + (stature * (top + bottom)) / 2];
  const pair = ({ x, y }) => `${(plumb + x * stature).toFixed(1)} ${(floor + y * stature).toFixed(1)}`;
  const paths = outlines.map((rings) => rings.map((ring) => `M${ring.map(pair).join("L")}Z`).join(""));
  return { paths, plumb, floor, stature };
}
