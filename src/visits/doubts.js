import { VIEWS } from "../measure/named/views";
import { adviceFor } from "../viewpoint/photoDoubts";

// A photo's doubts are stored in its `analysis` (model/analysis.js) until they are answered.

const ABOUT_VIEW = ["unsureView", "otherView"];

export const isAboutView = ({ code }) => ABOUT_VIEW.includes(code);

export const doubtsOf = (photo) => photo.analysis?.doubts ?? [];

/** Such a photo counts for nothing, since the wrong view swaps left and right. */
export const isViewInDoubt = (photo) => doubtsOf(photo).some(isAboutView);

/** A photo's doubts, gravest first, with why detection gave nothing for as long as nothing is measured on it. */
export function problemsOf({ photo, measurements }) {
  const { outcome, cause, accepted } = photo.analysis ?? {};
  const code = { nobody: "nobody", timedOut: "failed", failed: "failed" }[outcome];
  const lacksPose = code && measurements.length === 0 && !accepted?.includes(code);
  return lacksPose ? [{ code, cause }, ...doubtsOf(photo)] : doubtsOf(photo);
}

const TEXTS = {
  nobody: () => "No pose found — place points manually, or retake the photo.",
  failed: ({ cause }) => `No pose found — place points manually, or try again. ${cause}`,
  rough: () => "Detection ran out of time, so the points are rough.",
  otherView: ({ seen }) => `This seems to be taken ${VIEWS[seen].phrase}.`,
  unsureView: ({ seen }) => `This may be taken ${VIEWS[seen].phrase}, which would swap left and right.`,
  notUpright: () => "The person is not upright, so tilts are left out.",
};

/** What is wrong with a photo, and what to do about it. */
export const doubtText = (doubt) => (TEXTS[doubt.code] ?? adviceFor)(doubt);

const FINDINGS = {
  nobody: "No pose was found.",
  failed: "It could not be analyzed.",
  turned: "The person is not square to the camera.",
  small: "The person is small in the photo.",
  cutOff: "The person is not whole in the photo.",
};

/** A doubt for the reader of a report, who has no use for advice. */
export const doubtFinding = (doubt) => FINDINGS[doubt.code] ?? doubtText(doubt);

/** The gravity of a flaw with which a photo still counts. */
export const SLIGHT = 1;
const GRAVITY = { nobody: 4, otherView: 4, failed: 3, unsureView: 2 };

/** How much is wrong with a photo that has these doubts: 0 for nothing. */
export const gravityOf = (doubts) => Math.max(0, ...doubts.map(({ code }) => GRAVITY[code] ?? SLIGHT));

/** The analysis of a photo that was taken for the view `asked` and is still to be measured. */
export const awaitingAnalysis = (asked) => ({ asked, doubts: [] });

/** Whether a visit's photo has yet to be measured as the view that it fills. */
export const awaitsAnalysis = ({ analysis, view }) => Boolean(analysis) && analysis.measuredAs !== view;

/** A photo's analysis once the user has said which view it shows. */
export const withViewConfirmed = (photo, view) => ({
  ...photo.analysis,
  measuredAs: view,
  viewConfirmed: true,
  doubts: doubtsOf(photo).filter((doubt) => !isAboutView(doubt)),
});

/** A photo's analysis once another photo has taken its view. What was `measured` on it cannot be trusted. */
export const withViewTraded = (photo, measured) => ({
  ...photo.analysis,
  viewConfirmed: false,
  doubts: [],
  ...(measured && { measuredAs: photo.view, doubts: [{ code: "unsureView", seen: photo.view }] }),
});

/** A photo's analysis once the user has chosen to keep it in spite of these doubts. */
export function withDoubtsAccepted({ analysis }, codes) {
  const accepted = [...new Set([...(analysis.accepted ?? []), ...codes])];
  return { ...analysis, accepted, doubts: analysis.doubts.filter(({ code }) => !accepted.includes(code)) };
}
