import { bisector } from "d3-array";
import { landmarkNamesOf, proposeMeasurement } from "../measure/named/proposals";
import { readingsOf } from "../measure/readings";
import { toLandmarks } from "./body";
import runsOf from "./runs";
import smoothAt, { widthFor } from "./smoothing";

const SPIKE_DEG = 25;
const ANCHOR_REACH_MS = 1200;
const byTime = bisector(({ timeMs }) => timeMs);

const bothOf = (name) => (name.startsWith("mid_") ? ["left", "right"].map((side) => name.replace("mid", side)) : name);

const valueOf = (measurement, choice, video) => readingsOf(measurement, video, 1)[choice.index].value;

/** The choice as each sample shows it, unsmoothed; null where the model was unsure. */
export function sightingsOf(samples, choice, video) {
  const names = landmarkNamesOf(choice).flatMap(bothOf);
  return samples.map(({ timeMs, body }) => {
    const measurement = body && proposeMeasurement(choice, toLandmarks(body, names), video);
    if (!measurement) return null;
    const vector = measurement.points.flatMap(({ x, y }) => [x, y]);
    return { timeMs, measurement, vector, value: valueOf(measurement, choice, video) };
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
 * One angle followed through a track. A `choice` is `{ name, side, view, index }`, `index` picking among the angles of
 * a chain. Gives `at(timeMs)`: `{ measurement, value }` with smoothed points, or null where the model was unsure.
 */
export default function traceOf(track, choice, video) {
  const sightings = sightingsOf(track.samples, choice, video).map((sighting, at, all) =>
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

  // The quick model errs alike on like poses, so what the precise one corrects at an anchor holds nearby too.
  const corrections = sightingsOf(track.anchors, choice, video).flatMap((anchor) => {
    const run = anchor && runAt(anchor.timeMs);
    if (!run) return [];
    const quick = smoothAt(run, anchor.timeMs);
    return { timeMs: anchor.timeMs, shift: anchor.vector.map((value, axis) => value - quick[axis]) };
  });

  function correct(vector, timeMs) {
    const next = byTime.right(corrections, timeMs);
    const around = corrections.slice(Math.max(0, next - 1), next + 1);
    const reach = Math.min(ANCHOR_REACH_MS, around.length > 1 ? around[1].timeMs - around[0].timeMs : Infinity);
    return around.reduce((corrected, anchor) => {
      // Flat at the anchor, so that a peak there stays where it is.
      const share = (1 + Math.cos(Math.PI * Math.min(1, Math.abs(timeMs - anchor.timeMs) / reach))) / 2;
      return corrected.map((value, axis) => value + share * anchor.shift[axis]);
    }, vector);
  }

  return function at(timeMs) {
    const run = runAt(timeMs);
    if (!run) return null;
    const vector = correct(smoothAt(run, timeMs), timeMs);
    const points = run.measurement.points.map((point, n) => ({ ...point, x: vector[2 * n], y: vector[2 * n + 1] }));
    const measurement = { ...run.measurement, points };
    return { measurement, value: valueOf(measurement, choice, video) };
  };
}
