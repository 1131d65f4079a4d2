import { throwIfCancelled } from "../../utils/errors";
import { quarterTurns } from "../../visits/plan";

const SECONDS_TO_WALK = 10;
const SECONDS_TO_TURN = 6;

/**
 * Takes every remaining view, with a chime for each quarter turn. The person cannot see the screen, so each photo is
 * checked before they move, and one that missed them is taken once more.
 */
export default async function runHandsFree({ camera, session, shoot, sounds, signal }) {
  const { countDown } = camera.getState();
  const { fill, advance, swapSides } = session.getState();

  async function attempt(seconds, cues) {
    throwIfCancelled(signal);
    await countDown(seconds, signal, cues);
    return (await fill(shoot)).analysis;
  }

  let facing = null;
  while (session.getState().queue.length > 0) {
    const { queue } = session.getState();
    const [asked] = queue;
    const chimes = Array(facing ? quarterTurns(facing, asked) : 0).fill("turn");
    let finding = await attempt(facing ? SECONDS_TO_TURN : SECONDS_TO_WALK, chimes);
    if (!finding.usable || !queue.includes(finding.view)) finding = await attempt(SECONDS_TO_TURN, ["again"]);
    await advance();
    swapSides(asked, finding.view);
    facing = finding.view;
  }
  sounds.play("done");
}
