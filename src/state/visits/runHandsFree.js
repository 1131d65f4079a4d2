import { throwIfCancelled } from "../../utils/errors";
import { gravityOf, SLIGHT } from "../../visits/doubts";
import { INSTRUCTIONS, quarterTurns } from "../../visits/plan";

const SECONDS_TO_WALK = 10;
const SECONDS_TO_TURN = 6;
const TRIES = 3;

// What the person can change from where they stand.
const ADVICE = {
  nobody: "Step into the picture",
  cutOff: "Move away from the camera",
  small: "Move closer to the camera",
  turned: "Stand square to the camera",
  notUpright: "Stand upright",
};

const adviceOn = ({ code }, view) => (code === "otherView" ? INSTRUCTIONS[view] : ADVICE[code]);

/**
 * Takes every remaining view, with a chime for each quarter turn. The person cannot see the screen, so each photo is
 * checked before they move, and `say` tells them what to change for another try.
 */
export default async function runHandsFree({ camera, session, shoot, sounds, say, signal }) {
  const { countDown } = camera.getState();
  const { fill, retake } = session.getState();
  // A room that was too small for one view will be too small for the next.
  const putUpWith = new Set();
  let hasWalked = false;

  async function attempt(words, cues) {
    throwIfCancelled(signal);
    say(words);
    await countDown(hasWalked ? SECONDS_TO_TURN : SECONDS_TO_WALK, signal, cues);
    hasWalked = true;
    return (await fill(shoot, "handsFree"))?.finding;
  }

  /** Gives false if the user came and called the photo off. */
  async function take(tries) {
    const { view, facing } = session.getState();
    const chimes = Array(hasWalked && facing ? quarterTurns(facing, view) : 0).fill("turn");
    let finding = await attempt(INSTRUCTIONS[view], chimes);
    const codes = [];
    while (finding) {
      const problem = finding.problems.find((one) => adviceOn(one, finding.view) && !putUpWith.has(one.code));
      if (!problem) break;
      codes.push(problem.code);
      if (codes.length >= tries) {
        for (const code of codes) if (gravityOf([{ code }]) === SLIGHT) putUpWith.add(code);
        break;
      }
      await retake(finding.view);
      finding = await attempt(adviceOn(problem, finding.view), ["again"]);
    }
    await retake(null);
    return Boolean(finding);
  }

  async function takeOpenViews() {
    while (session.getState().view) if (!(await take(TRIES))) return false;
    return true;
  }

  const isUnsure = ({ problems }) => problems.some(({ code }) => code === "unsureView");
  if (!(await takeOpenViews())) return;
  for (const { photo } of session.getState().flawed.filter(isUnsure)) {
    // Taking one of the two again can settle the other.
    if (!session.getState().flawed.some((one) => one.photo.id === photo.id && isUnsure(one))) continue;
    await retake(photo.view);
    if (!(await take(1))) return;
  }

  const isWhole = session.getState().flawed.every(({ problems }) => gravityOf(problems) <= SLIGHT);
  sounds.play(isWhole ? "done" : "again");
  say(isWhole ? "Finished" : "Not finished. Please look at the screen");
}
