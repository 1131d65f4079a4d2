import { namedTitle } from "../../measure/named/catalog";
import { liesOn, seemsTurnedRound } from "../../measure/named/onBody";
import { VIEWS } from "../../measure/named/views";
import counted from "../../utils/counted";
import { changeEach, isComplete, isManual, replace } from "./draft";
import { isNewlyNamed, isOnWrongLeg, onOtherLeg, subjectOf, withView } from "./subject";

// What Save asks before it writes. Each gives null, or a dialog whose buttons answer with the draft to go on with. Its
// `hint` shows in the panel beforehand.

const FACING = {
  front: { seen: "The person seems to face the camera.", change: "Change to Front", keep: "Keep Back" },
  back: { seen: "The person seems to face away.", change: "Change to Back", keep: "Keep Front" },
  right: { seen: "The person seems to face right.", change: "Change to Right side", keep: "Keep Left side" },
  left: { seen: "The person seems to face left.", change: "Change to Left side", keep: "Keep Right side" },
};

const LEG = {
  right: { seen: "The points seem to be on their right leg.", change: "Save as right", keep: "Keep as left" },
  left: { seen: "The points seem to be on their left leg.", change: "Save as left", keep: "Keep as right" },
  both: { seen: "The left and right legs seem to be swapped.", change: "Swap them", keep: "Keep as they are" },
};

const CANCEL = { label: "Cancel", tone: "neutral" };

const asPlain = (one) => ({ ...one, name: null, side: null, view: null, viewpoint: null, estimate: null });
const titlesOf = (measurements) => measurements.map(namedTitle).join(", ");

const newlyNamed = ({ draft, saved }) =>
  draft.measurements.filter((one) => isNewlyNamed(one, saved) && isComplete(one));

const eitherOr = ({ change, keep }, changed, kept) => [
  { label: change, value: changed },
  { label: keep, tone: "neutral", value: kept },
  CANCEL,
];

function personQuestion(state) {
  const { draft, photo } = state;
  const pose = newlyNamed(state).length > 0 && subjectOf(draft, photo);
  const others = draft.measurements.filter(
    (one) => pose && one.name && isComplete(one) && !liesOn(one, pose.landmarks, photo),
  );
  if (others.length === 0) return null;
  const changed = changeEach(draft, (one) => (others.includes(one) ? asPlain(one) : one));
  return {
    hint: "Some named points seem to be on another person.",
    title: "Is this the same person?",
    message: `A photo’s named measurements are of one person. Not on the person found: ${titlesOf(others)}.`,
    buttons: eitherOr({ change: "Keep as plain angles", keep: "Same person" }, changed, draft),
  };
}

function viewQuestion(state) {
  const { draft, photo } = state;
  const byHand = newlyNamed(state).filter(({ points }) => points.every(isManual));
  const landmarks = byHand.length > 0 && subjectOf(draft, photo)?.landmarks;
  const confirmed = draft.measurements.some((one) => one.name && isComplete(one) && !byHand.includes(one));
  const turned = byHand.find((one) => seemsTurnedRound(one, photo, { landmarks, confirmed }));
  if (!turned) return null;
  const view = VIEWS[turned.view].opposite;
  return {
    hint: `${FACING[view].seen} Check the view.`,
    aboutView: true,
    title: "Which side does the photo show?",
    message: `${FACING[view].seen} The view decides left from right and forward from back.`,
    buttons: eitherOr(FACING[view], withView(draft, view, photo), draft),
  };
}

function legQuestion(state) {
  const { draft, photo } = state;
  const sided = newlyNamed(state).filter(({ side }) => side);
  const pose = sided.length > 0 && subjectOf(draft, photo);
  const moved = sided.filter((one) => pose && isOnWrongLeg(one, draft, photo)).map(onOtherLeg);
  if (moved.length === 0) return null;
  const words = moved.length === 1 ? LEG[moved[0].side] : LEG.both;
  return {
    hint: words.seen,
    aboutView: true,
    title: "Which leg is it?",
    message: `${words.seen} Left and right are the person’s own.`,
    buttons: eitherOr(words, moved.reduce(replace, draft), draft),
  };
}

function asideQuestion({ draft }) {
  const { aside, measurements, strangers } = draft;
  if (aside.length === 0) return null;
  const ofOthers = aside.every(({ id }) => strangers.includes(id));
  const count = counted(aside.length, "measurement");
  const byHand = aside.filter((one) => isComplete(one) && one.points.some(isManual));
  const kept = {
    ...draft,
    measurements: [...measurements, ...byHand.map(asPlain)],
    aside: aside.filter((one) => !byHand.includes(one)),
  };
  return {
    hint: ofOthers ? `Set aside: ${count} of another person` : `Set aside: ${count} of another view`,
    aboutView: !ofOthers,
    title: ofOthers ? "Remove the other person’s measurements?" : "Remove the other view’s measurements?",
    message: [
      `A photo has one view and one subject. Saving removes: ${titlesOf(aside)}.`,
      byHand.length > 0 && "Those with points that you placed can stay as plain angles.",
    ]
      .filter(Boolean)
      .join(" "),
    buttons: [
      byHand.length > 0 && { label: "Keep my points", value: kept },
      { label: "Remove and save", tone: "danger", value: draft },
      CANCEL,
    ].filter(Boolean),
  };
}

/** In the order to ask them: an answer about the view can set measurements aside. */
export const QUESTIONS = [personQuestion, viewQuestion, legQuestion, asideQuestion];
