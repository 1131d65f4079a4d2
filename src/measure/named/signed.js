import { planePointsOf } from "../../viewpoint/planePoints";
import { wrap } from "../geometry";
import { bySpan, contextOf, formOf } from "../kinds";
import { NAMED } from "./table";
import { VIEWS } from "./views";

/** A named measurement's values: from the neutral position, levelled, and with the same sign in every view. */
export function signedValuesOf(measurement, photo) {
  const form = formOf(measurement);
  const context = contextOf(measurement, photo);
  const { positive, zero = 0, from, hingeLimit = Infinity } = context.row;
  const { mirror, plane } = VIEWS[measurement.view];
  const limbMirror = plane === "frontal" && measurement.side === "left" ? -1 : 1;
  const period = form.periodOf?.(context);
  const centre = from === undefined ? 0 : from + period / 2;
  return bySpan(measurement, planePointsOf(measurement, photo)).map((pixels) => {
    const signed = positive * (form.signedOf(pixels, context) * mirror * limbMirror - zero);
    const value = period ? centre + wrap(signed - centre, period) : signed;
    return value < -hingeLimit ? -value : value;
  });
}

/** The `words` of one of a named measurement's values, as the table has them. */
export const signWordsOf = (name, index = 0) => (NAMED[name].parts?.[index] ?? NAMED[name]).words;
