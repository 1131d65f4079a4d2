import { landmarkNamesOf, proposeMeasurement } from "../measure/named/proposals";
import { readingsOf } from "../measure/readings";
import { toLandmarks } from "./joints";
import correctionFrom from "./corrections";
import runsOf from "./runs";
import smoothAt, { widthFor } from "./smoothing";

const SPIKE_DEG = 25;

const bothOf = (name) => (name.startsWith("mid_") ? ["left", "right"].map((side) => name.replace("mid", side)) : name);

const valueOf = (measurement, naming, video) => readingsOf(measurement, video)[naming.index].value;

/** The naming as each sample shows it, unsmoothed; null where the model was unsure. */
export function sightingsOf(samples, naming, video) {
  const names = landmarkNamesOf(naming).flatMap(bothOf);
  return samples.map(({ timeMs, joints }) => {
    const measurement = joints && proposeMeasurement(naming, toLandmarks(joints, names), video);
    if (!measurement) return null;
    const vector = measurement.points.flatMap(({ x, y }) => [x, y]);
    return { timeMs, measurement, vector, value: valueOf(measurement, naming, video) };
  });
}

/** One sample far from both neighbours, with no movement leading into or out of it, is the model's mistake. */
function isSpike(sightings, at) {
  const [a, b, value, d, e] = [-2, -1, 0, 1, 2].map((step) => sightings[at + step]?.value);
  const jump = Math.min(Math.abs(value - b), Math.abs(value - d));
  const around = Math.max(Math.abs(b - (a ?? b)), Math.abs(d - b), Math.abs((e ?? d) - d));
  return jump > SPIKE_DEG && jump > 3 * around;
}

/**
 * One angle followed through a track. Its `naming` is `{ name, side, view }` with an `index` among the angles of
 * a chain. Gives `at(timeMs)`: `{ measurement, value }` with smoothed points, or null where the model was unsure.
 */
export default function traceOf(track, naming, video) {
  const sightings = sightingsOf(track.samples, naming, video).map((sighting, at, all) =>
    isSpike(all, at) ? null : sighting,
  );
  const runs = runsOf(sightings, Boolean)
    .filter((run) => run.length > 1)
    .map((run) => ({
      measurement: run[0].measurement,
      times: run.map(({ timeMs }) => timeMs),
      vectors: run.map(({ vector }) => vector),
      widthMs: widthFor(run),
    }));
  const runAt = (timeMs) => runs.find(({ times }) => times[0] <= timeMs && timeMs <= times[times.length - 1]);

  const correct = correctionFrom(
    sightingsOf(track.anchors, naming, video)
      .filter((anchor) => anchor && runAt(anchor.timeMs))
      .map(({ timeMs, vector }) => ({ timeMs, quick: smoothAt(runAt(timeMs), timeMs), precise: vector })),
  );

  return function at(timeMs) {
    const run = runAt(timeMs);
    if (!run) return null;
    const vector = correct(smoothAt(run, timeMs), timeMs);
    const points = run.measurement.points.map((point, n) => ({ ...point, x: vector[2 * n], y: vector[2 * n + 1] }));
    const measurement = { ...run.measurement, points };
    return { measurement, value: valueOf(measurement, naming, video) };
  };
}
