import { curveTitle } from "../movement/namings";
import { csvText, degreesCell, takenCell } from "./csv";

const HEADER = [
  ...["label", "captured_at", "measurement", "view", "frame", "time_s", "angle_deg", "repetition", "partial"],
  ...["duration_s", "side", "estimate_plus_minus_deg"],
];

const secondsOf = (ms) => (Number.isFinite(ms) ? Math.round(ms) / 1000 : null);

/** One row for each point of each curve. A gap has no angle, and a repetition's number stands on its extreme. */
export default function movementCsv({ video, curves, decimals, dialect }) {
  const rows = curves.flatMap(({ naming, points, repetitions }) =>
    points.map(({ frame, timeMs, value, side, view, plusMinus }) => {
      const index = repetitions.findIndex((turn) => turn.frame === frame);
      const turn = repetitions[index];
      return [
        ...[video.label, takenCell(video), curveTitle(naming), view ?? naming.view],
        ...[frame + 1, secondsOf(timeMs), degreesCell(value, decimals)],
        ...(turn ? [index + 1, Boolean(turn.partial), secondsOf(turn.durationMs)] : [null, null, null]),
        ...[side, plusMinus],
      ];
    }),
  );
  return csvText(HEADER, rows, dialect);
}
