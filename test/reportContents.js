import { drawFigure } from "../dev/figure";
import { namingsFor, isDetectable } from "../src/measure/named/catalog";
import { proposeMeasurement } from "../src/measure/named/proposals";
import { placedOnFigure } from "./figureMeasurements";

/** Every named measurement that a view allows, on the drawn figure. */
export function everyNamedOn(view, pose) {
  const figure = drawFigure({ view, pose });
  const landmarks = figure.landmarks.map((landmark) => ({ ...landmark, confidence: 1 }));
  return namingsFor(view).map(
    (naming) =>
      (isDetectable(naming.name, view) && proposeMeasurement(naming, landmarks, figure)) ||
      placedOnFigure(naming, figure),
  );
}

/** A report's HTML as running text. */
export const wordsOf = (markup) => markup.replace(/<style>[^]*<\/style>|<[^>]*>/g, " ").replace(/\s+/g, " ");

const repeated = (text, length) => text.repeat(Math.ceil(length / text.length)).slice(0, length);

const PROSE =
  "Stiff in the morning and after long drives, easier by noon. Wall slides (3 × 12) went well; review in May. ";

/** Notes of a given length, in the forms that need the most room. */
export const notesOf = (length) => ({
  prose: `${repeated(PROSE, length - 1)}.`,
  japanese: repeated("朝は首と肩がこわばるが、昼には楽になる。", length),
  capitals: repeated("WARM UP, MOVE MORE. ", length),
  unbroken: repeated("W", length),
  lines: repeated("Squat ×8\n\n", length),
  emoji: repeated("🦵🏃", length),
});
