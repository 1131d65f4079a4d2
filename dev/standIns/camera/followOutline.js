import { simulation } from "../../simulation";

/** Makes the figure do as a person would in a guided visit: turn to match each new outline. Gives a function that stops. */
export default function followOutline(viewfinder) {
  let followed;
  function look() {
    const view = viewfinder.querySelector("[data-testid^=outline-]")?.dataset.testid.replace("outline-", "");
    if (view && view !== followed) simulation.setState({ figureView: view });
    followed = view;
  }
  const observer = new MutationObserver(look);
  observer.observe(viewfinder, { subtree: true, attributeFilter: ["data-testid"] });
  look();
  return () => observer.disconnect();
}
