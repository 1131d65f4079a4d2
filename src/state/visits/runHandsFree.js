import { throwIfCancelled } from "../../utils/errors";
import { adviceFor } from "../../viewpoint/photoDoubts";
import { gravityOf, SLIGHT } from "../../visits/doubts";
import { isInRound, placeInstruction, placeOf, PLACES } from "../../visits/places";
import { quarterTurns } from "../../visits/plan";

// A test's sentence takes about six seconds to say.
const SECONDS = { walk: 10, turn: 6, test: 12, getUpOrDown: 20, advice: 3 };
const TRIES = 3;

/** How long a person needs from one place to the next. From none, they come from the phone. */
function secondsBetween(from, to) {
  if (isInRound(to) && (!from || isInRound(from))) return from ? SECONDS.turn : SECONDS.walk;
  const [before, { position, view }] = [PLACES[from], PLACES[to]];
  const staysPut = before?.position === position && (position === "standing" || before.view === view);
  return staysPut ? SECONDS.test : SECONDS.getUpOrDown;
}

/** What the person can change from where they are, if anything. */
function adviceOn(problem, place) {
  if (["cutOff", "small", "turned"].includes(problem.code)) return adviceFor(problem);
  if (["otherView", "otherTest"].includes(problem.code)) return placeInstruction(place);
  return { nobody: "Step into the picture", notUpright: "Stand upright" }[problem.code];
}

/**
 * Takes every remaining place, with a chime for each quarter turn. The person cannot see the screen, so each photo is
 * checked before they move, and `say` tells them what to change for another try.
 */
export default async function runHandsFree({ camera, session, shoot, sounds, say, signal }) {
  const { countDown } = camera.getState();
  const { fill, retake } = session.getState();
  // A room that was too small for one view will be too small for the next.
  const putUpWith = new Set();
  let at = null;

  async function attempt(place, words, cues) {
    throwIfCancelled(signal);
    say(words);
    await countDown(secondsBetween(at, place) + (cues.includes("again") ? SECONDS.advice : 0), signal, cues);
    at = place;
    return (await fill(shoot, "handsFree"))?.finding;
  }

  /** Gives false if the user came and called the photo off. */
  async function take(tries) {
    const { place, lastPlace } = session.getState();
    const chimes = Array(at ? quarterTurns(lastPlace, place) : 0).fill("turn");
    let finding = await attempt(place, placeInstruction(place), chimes);
    const codes = [];
    while (finding) {
      const problem = finding.problems.find((one) => adviceOn(one, finding.place) && !putUpWith.has(one.code));
      if (!problem) break;
      codes.push(problem.code);
      if (codes.length >= tries) {
        for (const code of codes) if (gravityOf([{ code }]) === SLIGHT) putUpWith.add(code);
        break;
      }
      await retake(finding.place);
      finding = await attempt(finding.place, adviceOn(problem, finding.place), ["again"]);
    }
    await retake(null);
    return Boolean(finding);
  }

  async function takeOpenPlaces() {
    while (session.getState().place) if (!(await take(TRIES))) return false;
    return true;
  }

  const isUnsure = ({ problems }) => problems.some(({ code }) => code === "unsureView");
  if (!(await takeOpenPlaces())) return;
  for (const { photo } of session.getState().flawed.filter(isUnsure)) {
    // Taking one of the two again can settle the other.
    if (!session.getState().flawed.some((one) => one.photo.id === photo.id && isUnsure(one))) continue;
    await retake(placeOf(photo));
    if (!(await take(1))) return;
  }

  const isWhole = session.getState().flawed.every(({ problems }) => gravityOf(problems) <= SLIGHT);
  sounds.play(isWhole ? "done" : "again");
  say(isWhole ? "Finished" : "Not finished. Please look at the screen");
}
