import { least } from "d3-array";
import { CARD } from "./specimens";
import SPECIMENS from "./specimens.json";

/** These services cannot answer the question, which is no fault of theirs. */
export class Skipped extends Error {}

export function expectThat(holds, complaint) {
  if (!holds) throw new Error(complaint);
}

export function expectSame(what, found, wanted) {
  const [got, expected] = [found, wanted].map((value) => JSON.stringify(value));
  expectThat(got === expected, `${what}: expected ${expected}, got ${got}.`);
}

export const specimenBytes = (name) => Uint8Array.from(atob(SPECIMENS[name]), (character) => character.charCodeAt(0));

export const specimenUri = ({ files }, name) => files.writeTemporary(name, specimenBytes(name));

export const colorGap = (a, b) => Math.hypot(...a.map((level, channel) => level - b[channel]));

const CORNERS = [
  [0.1, 0.1],
  [0.9, 0.1],
  [0.9, 0.9],
  [0.1, 0.9],
];
// JPEG and a phone's colour management move a flat colour by less than this.
export const SAME_COLOR = 70;

/** Decodes a picture. `at(x, y)` is the RGB at those fractions, `nameAt` the card's name for it, and `corners` four names. */
export async function readPicture({ pixels }, uri) {
  const photo = await pixels.open(uri);
  const { width, height } = photo;
  const data = photo.readRect({ x: 0, y: 0, width, height });
  photo.close();

  function at(x, y) {
    const start = 4 * (Math.floor(y * height) * width + Math.floor(x * width));
    return [...data.subarray(start, start + 3)];
  }
  function nameAt(x, y) {
    const [name, color] = least(Object.entries(CARD.colors), ([, known]) => colorGap(known, at(x, y)));
    return colorGap(color, at(x, y)) < SAME_COLOR ? name : `rgb(${at(x, y)})`;
  }
  return { size: [width, height], at, nameAt, corners: CORNERS.map((corner) => nameAt(...corner)) };
}
