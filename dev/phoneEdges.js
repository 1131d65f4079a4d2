import { simulation } from "./simulation";

/** Gives the page a notch and home bar, and a keyboard's height while a field has the focus, as the drawer asks. */
export default function simulatePhoneEdges() {
  simulation.subscribe((state) => {
    for (const name of ["notch", "keyboard"]) document.documentElement.classList.toggle(name, state[name]);
  });
}
