import { trialPhrase } from "../bodyTests/catalog";
import { POSITIONS } from "../bodyTests/table";
import { VIEWS } from "../measure/named/views";
import { adviceFor } from "../viewpoint/photoDoubts";
import { isSameTrial, placeOf, PLACES } from "./places";

// A photo's doubts are stored in its `analysis` (model/analysis.js) until they are answered.

const ABOUT_VIEW = ["unsureView", "otherView"];

export const isAboutView = ({ code }) => ABOUT_VIEW.includes(code);

export const isAboutTest = ({ code }) => code === "otherTest";

export const doubtsOf = (photo) => photo.analysis?.doubts ?? [];

/** Such a photo counts for nothing: the wrong view swaps left and right, and the wrong test passes for a change. */
export const isViewInDoubt = (photo) => doubtsOf(photo).some((doubt) => isAboutView(doubt) || isAboutTest(doubt));

/** A photo's doubts, gravest first, with why detection gave nothing for as long as nothing is measured on it. */
export function problemsOf({ photo, measurements }) {
  const { outcome, cause, tooUnsure, accepted } = photo.analysis ?? {};
  const code = { nobody: "nobody", timedOut: "failed", failed: "failed", found: tooUnsure && "unsure" }[outcome];
  const lacksPose = code && measurements.length === 0 && !accepted?.includes(code);
  return lacksPose ? [{ code, cause }, ...doubtsOf(photo)] : doubtsOf(photo);
}

const TEXTS = {
  nobody: () => "No pose found — place points manually, or retake the photo.",
  failed: ({ cause }) => `No pose found — place points manually, or try again. ${cause}`,
  unsure: () => "The joints do not show clearly enough. Place points manually, or retake the photo.",
  rough: () => "Detection ran out of time, so the points are rough.",
  otherView: ({ seen }) => `This seems to be taken ${VIEWS[seen].phrase}.`,
  unsureView: ({ seen }) => `This may be taken ${VIEWS[seen].phrase}, which would swap left and right.`,
  otherTest({ shows }) {
    const trial = PLACES[shows];
    if (!trial.test) return `The person seems to be ${POSITIONS[trial.position].phrase}.`;
    return `This looks like another test: ${trialPhrase(trial)}.`;
  },
  notUpright: () => "The person is not upright, so tilts are left out.",
};

/** What is wrong with a photo, and what to do about it. */
export const doubtText = (doubt) => (TEXTS[doubt.code] ?? adviceFor)(doubt);

const FINDINGS = {
  nobody: "No pose was found.",
  failed: "It could not be analyzed.",
  unsure: "The joints do not show clearly enough.",
  turned: "The person is not square to the camera.",
  small: "The person is small in the photo.",
  cutOff: "The person is not whole in the photo.",
};

/** A doubt for the reader of a report, who has no use for advice. */
export const doubtFinding = (doubt) => FINDINGS[doubt.code] ?? doubtText(doubt);

/** The gravity of a flaw with which a photo still counts. */
export const SLIGHT = 1;
const GRAVITY = { nobody: 4, otherView: 4, failed: 3, unsure: 3, unsureView: 2, otherTest: 2 };

/** How much is wrong with a photo that has these doubts: 0 for nothing. */
export const gravityOf = (doubts) => Math.max(0, ...doubts.map(({ code }) => GRAVITY[code] ?? SLIGHT));

/** The analysis of a photo that was taken for the place `asked` and is still to be measured. */
export const awaitingAnalysis = (asked) => ({ asked, doubts: [] });

/** Whether a visit's photo has yet to be measured for the place that it fills. */
export const awaitsAnalysis = (photo) => Boolean(photo.analysis) && photo.analysis.measuredAs !== placeOf(photo);

/** A photo's analysis once the user has chosen to keep it in spite of these doubts. */
export function withDoubtsAccepted(photo, codes) {
  const accepted = [...new Set([...(photo.analysis?.accepted ?? []), ...codes])];
  return { ...photo.analysis, accepted, doubts: doubtsOf(photo).filter(({ code }) => !accepted.includes(code)) };
}

/** A photo's analysis once the user has said, in a `patch`, which view it shows or which test. */
export function withWordOn(photo, patch) {
  const analysis = patch.testBy === "user" ? withDoubtsAccepted(photo, ["otherTest"]) : photo.analysis;
  const doubts = doubtsOf({ analysis }).filter((doubt) => !isAboutView(doubt));
  const measuredAs = placeOf({ ...photo, ...patch });
  return { ...analysis, measuredAs, ...(patch.view && { viewConfirmed: true, doubts }) };
}

/** A photo's analysis once another has pushed it to a new `place`. What was `measured` on it cannot be trusted. */
export function withPlaceTraded(photo, place, measured) {
  const had = placeOf(photo);
  const doubt = isSameTrial(had, place) ? { code: "unsureView", seen: photo.view } : { code: "otherTest", shows: had };
  return {
    ...photo.analysis,
    viewConfirmed: false,
    accepted: (photo.analysis?.accepted ?? []).filter((code) => code !== doubt.code),
    doubts: [],
    ...(measured && { measuredAs: had, doubts: [doubt] }),
  };
}
