import { THREE_SQUATS } from "../../../dev/video/exercise";
import trackMovement from "../../../src/movement/trackMovement";
import figureClip from "../../../test/figureClip";
import addPerson from "../addPerson";
import { addMeasuredPhoto } from "../comparing";
import { figurePhoto } from "../measuring";

export const LONG_NAME = "Maximiliana Featherstone-Oyelaran de la Cruz";
const LONG_LABEL = "Standing barefoot before the morning class";
export const LONG_NOTE =
  "Works at a desk. Neck and right shoulder are stiff by the afternoon, and more so after a drive.";
export const OWN_TEXTS = [LONG_NAME, LONG_LABEL, LONG_NOTE];

const SQUATS = { ...THREE_SQUATS, frameRate: 5, scale: 0.6, width: 360, height: 640 };

export async function addAnalyzedVideo(page) {
  const { device, clip, video } = figureClip(SQUATS);
  const track = await trackMovement(device, clip, video, { fromMs: 0, toMs: SQUATS.seconds * 1000 });
  await page.evaluate(
    // Not async, since a benchmark's Babel would give it helpers that the page lacks.
    ({ exercise, track }) => {
      const { videoTools, storage } = window.stanceline;
      return videoTools.addSampleVideo(window.stanceline, exercise).then(({ id }) => storage.tracks.save(id, track));
    },
    { exercise: SQUATS, track },
  );
}

/** A client with a long name and two visits, an unmeasured photo, and a video with its curve. */
export default async function seed({ page }) {
  const views = ["front", "right"];
  await addPerson(page, {
    name: LONG_NAME,
    note: LONG_NOTE,
    visits: [
      { date: "2025-09-22", views, pose: { forwardHead: 34, shoulderLevel: 6, trunkLean: 9 } },
      { date: "2025-11-24", views, pose: { forwardHead: 4, shoulderLevel: 1 }, note: LONG_NOTE },
    ],
  });
  await addMeasuredPhoto(page, (await figurePhoto({ view: "front" })).file, { label: LONG_LABEL });
  await addAnalyzedVideo(page);
}
