import { changeBetween } from "../change/changeBetween";
import { shownChange } from "../change/phrases";
import { decimalsOf, formatSigned } from "../measure/format";
import { readingsOf, shownReading } from "../measure/readings";

const levelledOf = (reading) =>
  reading && reading.levelled !== null ? { ...reading, value: reading.levelled, levelled: null } : undefined;

const BOTH_VIEWS = { frontal: "Front and back together", sagittal: "Both sides together" };

/** Of `countedValues`, those that a photo has gone into, as plain data with the `measurementId` on that photo. */
export const countedOn = ({ id }, values) =>
  values.flatMap(({ sources, setAside, ...value }) =>
    sources
      .filter(({ photo }) => photo.id === id)
      .map(({ measurement }) => ({ ...value, measurementId: measurement.id })),
  );

/** The visits' own values for two readings, where a second view has gone into either. */
function visitsRow(sides, index) {
  const values = sides.map(({ item, measurement }) =>
    item.counted?.find((value) => value.measurementId === measurement?.id && value.index === index),
  );
  const addsAView =
    values.every(Boolean) && values[0].occasion !== values[1].occasion && values.some(({ viewCount }) => viewCount > 1);
  return addsAView && { label: BOTH_VIEWS[values[0].plane], readings: values };
}

/**
 * The rows of a `pair` of measurements on two `items`; one of the pair may be absent. A row has a `label` where it needs
 * one, its `left` and `right` readings, and their `difference`: right − left of the values as shown. Each angle has a
 * row as the photos show it, and may have a truer one: levelled, or with the visits' other views. The truest has the
 * `verdict`, from `shownChange`, which runs forward in time whichever photo is on the left.
 */
export function differencesOf(pair, items, decimals) {
  const sides = ["left", "right"].map((side) => ({ item: items[side], measurement: pair[side] }));
  const [lefts, rights] = sides.map(({ item, measurement }) =>
    measurement ? readingsOf(measurement, item.photo) : [],
  );
  if (pair.reversed) rights.reverse();
  const [a, b] = sides.map(({ item }) => item.photo);
  const isBackward = !a.undated && !b.undated && Date.parse(a.capturedAt) > Date.parse(b.capturedAt);
  const verdictOf = ([left, right]) =>
    shownChange(isBackward ? changeBetween(right, left, decimals) : changeBetween(left, right, decimals), decimals);

  const angles = lefts.length > 0 ? lefts : rights;
  return angles.flatMap((angle, index) => {
    const readings = [lefts[index], rights[index]];
    const levelled = readings.map(levelledOf);
    const rows = [
      { label: angles.length > 1 ? shownReading(angle, decimals).label : null, readings },
      levelled.some(Boolean) && { label: "Levelled", readings: levelled },
      visitsRow(sides, index),
    ].filter(Boolean);
    const truest = rows.findLast((row) => row.readings.every(Boolean));

    return rows.map((row) => {
      const [left, right] = row.readings.map((reading) => reading && shownReading(reading, decimals));
      const hasOneScale = left && right && left.method.scale === right.method.scale;
      const difference =
        hasOneScale &&
        formatSigned(changeBetween(left, right, decimals).difference, decimalsOf(left, decimals), left.unit);
      const verdict = row === truest ? verdictOf(row.readings) : null;
      return { label: row.label, left, right, difference, verdict, hasTruer: Boolean(truest) && row !== truest };
    });
  });
}
