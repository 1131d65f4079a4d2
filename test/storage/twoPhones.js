import createTestStorage from "../createTestStorage";
import { backUp, restoreZip } from "./backupFiles";
import createPractice from "./createPractice";

/** Restores a backup of one test storage on another, and gives the changes. */
export const carry = async (from, to) => restoreZip(to, (await backUp(from))[0]);

/** A practice, and a second phone that has restored it. */
export default async function twoPhones() {
  const [first, second] = [await createPractice(), await createTestStorage()];
  await carry(first, second);
  return [first, second];
}

/** An unsaved "Shoulder level" on a photo, detected unless `source` is "manual". */
export const shouldersOn = (photo, drop, { source = "pose", view = "front" } = {}) => ({
  ...{ mediaId: photo.id, kind: "line", reference: "horizontal", name: "shoulder_level", view },
  points: [
    { source, x: 0.25, y: 0.25 + drop },
    { source, x: 0.75, y: 0.25 },
  ],
});
