import { change, people } from "./change";
import { capture, firstRun, recovery, settings } from "./firstRun";
import lengths from "./lengths";
import { detecting, failures, placing } from "./measureStates";
import { backup, exporting, importSeveral, library, lockAndClient } from "./records";
import seed from "./seed";
import { compare, measure, savedImage } from "./stages";
import video from "./video";
import visits from "./visits";

/**
 * Every screen, dialog and main state, in legs that each begin on a fresh install. A chapter starts and ends at the
 * Library, and may need what an earlier one of its leg stored.
 */
export const LEGS = {
  "first launch, Settings and Capture": [firstRun, settings, capture],
  "Measure and its images": [seed, measure, savedImage],
  "Measure's other steps, waits and failures": [placing, detecting, failures],
  "Compare and videos": [seed, compare, video],
  "the Library, People and Export": [seed, library, people, exporting],
  "changes and lengths": [seed, change, lengths],
  visits: [seed, visits],
  "backups, the lock, importing and recovery": [seed, backup, lockAndClient, importSeveral, recovery],
};

/** The routes at which each chapter must stop with no dialog over them. Together they must be all of the app's. */
const ROUTES = new Map([
  [firstRun, ["SelfCheck"]],
  [settings, ["Settings", "About", "Licences"]],
  [capture, ["Capture"]],
  [measure, ["Measure"]],
  [savedImage, ["ImageViewer", "CoverFaces"]],
  [compare, ["Compare", "ComparePicker", "ComparePreview"]],
  [video, ["VideoViewer", "MovementReport"]],
  [library, ["Library"]],
  [people, ["People", "Person", "ProgressReport"]],
  [exporting, ["Export", "MeasurementReport"]],
  [change, ["Refine"]],
  [lengths, ["ThenAndNow"]],
  [visits, ["NewVisit", "Visit", "VisitReview", "VisitPhotoPicker", "VisitReport"]],
  [backup, ["Backup"]],
  [importSeveral, ["ImportSeveral", "AnalyzeSeveral"]],
]);

export const routesOf = (chapters) => chapters.flatMap((chapter) => ROUTES.get(chapter) ?? []);

/** Resolves when nothing in the app has changed for a few frames and no spinner is left, unless it `staysBusy`. */
export const settled = (page, { staysBusy } = {}) =>
  page.evaluate(async (spinnersStay) => {
    const root = document.getElementById("root");
    const busy = () =>
      [...root.querySelectorAll("[role=progressbar]:not([aria-valuenow])")].some((one) => one.checkVisibility());
    let quietFrames = 0;
    const observer = new MutationObserver(() => (quietFrames = 0));
    observer.observe(root, { subtree: true, childList: true, attributes: true });
    while (quietFrames++ < 5 || (!spinnersStay && busy())) await new Promise(requestAnimationFrame);
    observer.disconnect();
  }, staysBusy);

/** Walks through the chapters, and awaits `look(name, state)` at each stop. The `state` is for `settled`. */
export default async function tour(app, look, chapters) {
  async function taps(...names) {
    for (const name of names) await app.button(name).first().click();
  }
  /** `proof` is a locator, or the name of a button, that only this stop shows. */
  async function stop(name, proof, state) {
    await (proof.waitFor ? proof : app.button(proof)).first().waitFor();
    await settled(app.page, state);
    await look(name, state);
  }
  /** Opens a dialog, stops at it and closes it. */
  async function dialog(name, opener, closer = "Cancel") {
    await taps(opener);
    await stop(name, app.page.getByRole("dialog").getByRole("button", { name: closer, exact: true }));
    await taps(closer);
  }

  await app.simulate({ detector: "fixed" });
  for (const chapter of chapters) await chapter({ ...app, taps, stop, dialog });
}
