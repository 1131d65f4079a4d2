import { isInRound, PLACES } from "../../../src/visits/places";
import trialScene from "../../figure/trialScene";
import { simulation } from "../../simulation";

function takePlace(place) {
  const trial = PLACES[place];
  const angles = simulation.getState().testAngles[trial.test];
  const testScene = isInRound(place) || !trial.test ? null : trialScene(trial, angles);
  simulation.setState({ figureView: trial.view, testScene });
}

/** Makes the figure do as a person would in a guided visit: match each new outline. Gives a function that stops. */
export default function followOutline(viewfinder) {
  let followed;
  function look() {
    const place = viewfinder.querySelector("[data-testid^=outline-]")?.dataset.testid.replace("outline-", "");
    if (place && place !== followed) takePlace(place);
    followed = place;
  }
  const observer = new MutationObserver(look);
  observer.observe(viewfinder, { subtree: true, attributeFilter: ["data-testid"] });
  look();
  return () => {
    observer.disconnect();
    simulation.setState({ testScene: null });
  };
}
