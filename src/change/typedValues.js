import { sort } from "d3-array";
import { namingsOf, trialOf, trialTitle, viewsOfTrial } from "../bodyTests/catalog";
import { DEGREES } from "../measure/format";
import { markedTitle, TYPED_METHOD } from "../measure/method";
import { NAMED } from "../measure/named/table";
import { planeOf } from "../measure/named/views";
import { occasionOf, valueKey } from "./values";

/** The least difference between two readings that a long-arm goniometer can show at the knee. */
export const GONIOMETER_CHANGE_DEG = 10;

const PLUS_MINUS = GONIOMETER_CHANGE_DEG / Math.SQRT2;

/** A stored goniometer reading in the shape of `countedValues`, with the key of its test's result and no sources. */
export function typedValue(typed) {
  const { id, personId, visitId = null, takenAt, degrees } = typed;
  const trial = trialOf(typed.test, typed.testSide);
  const [naming] = namingsOf(trial, viewsOfTrial(trial)[0]);
  const { name, side } = naming;
  return {
    ...trial,
    ...{ kind: NAMED[name].kind, name, side, index: 0, plane: planeOf(naming), isResult: true },
    ...{ value: degrees, unit: DEGREES, wraps: false, method: TYPED_METHOD, noise: PLUS_MINUS, plusMinus: PLUS_MINUS },
    ...{ typed, visitId, sources: [], setAside: [], disagree: false },
    key: valueKey({ measurement: naming, photo: trial }, 0),
    title: markedTitle(trialTitle(trial), { method: TYPED_METHOD }),
    occasion: occasionOf({ id, personId, visitId, capturedAt: takenAt }),
    at: Date.parse(takenAt),
  };
}

/** One value for each test and occasion. A restore can bring a second, and then the one saved last counts. */
export function typedValues(typed) {
  const values = sort(typed, ({ updatedAt }) => updatedAt).map(typedValue);
  return [...new Map(values.map((value) => [`${value.occasion} ${value.key}`, value])).values()];
}
