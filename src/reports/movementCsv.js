import { curveTitle } from "../movement/namings";
import { csvText, degreesCell, takenCell } from "./csv";

const HEADER = ["label", "captured_at", "measurement", "view", "frame", "time_s", "angle_deg", "repetition", "partial"];

/** One row for each point of each curve. A gap has no angle, and a repetition's number stands on its extreme. */
export default function movementCsv({ video, curves, decimals, dialect }) {
  const rows = curves.flatMap(({ naming, points, repetitions }) =>
    points.map(({ frame, timeMs, value }) => {
      const index = repetitions.findIndex((turn) => turn.frame === frame);
      const repetition = index < 0 ? [null, null] : [index + 1, repetitions[index].partial];
      const place = [frame + 1, Math.round(timeMs) / 1000];
      return [
        video.label,
        takenCell(video),
        curveTitle(naming),
        naming.view,
        ...place,
        degreesCell(value, decimals),
        ...repetition,
      ];
    }),
  );
  return csvText(HEADER, rows, dialect);
}
