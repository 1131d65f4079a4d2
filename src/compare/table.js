import { PRECISION_NOTE } from "../measure/precision";

export const COLUMNS = ["Left", "Right", "Right − left"];
export const WITHIN_NOTE = `A difference within its ± may be no real change. ${PRECISION_NOTE}`;

const ABSENT = { text: "–" };

const differenceCell = (difference) =>
  difference
    ? { text: difference.text, note: difference.withinPlusMinus && `within ${difference.plusMinusText}` }
    : ABSENT;

/** A line of `comparisonOf` as rows of words: a `label` where it needs one, and a `{ text, note }` for each column. */
export function tableRowsOf(line) {
  const valueCell = (reading) => (reading ? { text: reading.valueText, note: reading.direction } : ABSENT);
  const levelledCell = (reading) => (reading?.levelledText ? { text: reading.levelledText } : ABSENT);

  return line.rows.flatMap(({ left, right, difference, levelledDifference }) => {
    const label = line.rows.length > 1 ? (left ?? right).label : null;
    const rows = [{ label, cells: [valueCell(left), valueCell(right), differenceCell(difference)] }];
    if (left?.levelledText || right?.levelledText) {
      rows.push({
        label: "Levelled",
        cells: [levelledCell(left), levelledCell(right), differenceCell(levelledDifference)],
      });
    }
    return rows;
  });
}
