import { simulation } from "../simulation";

const FORM = `<form method="dialog" style="display: grid; gap: 8px; font: 16px system-ui">
  <b></b> A phone asks for Face ID, a fingerprint or its passcode here.
  <button value="owner" style="height: 44px">Pass as the owner</button>
  <button style="height: 44px">Fail</button>
</form>`;

/** The system's prompt is a plain dialog of the page. */
export const lock = {
  hasPasscode: async () => !simulation.getState().noPasscode,

  askOwner: (reason) =>
    new Promise((resolve) => {
      const prompt = Object.assign(document.createElement("dialog"), { innerHTML: FORM, ariaLabel: reason });
      prompt.querySelector("b").textContent = reason;
      prompt.onclose = () => {
        prompt.remove();
        resolve(prompt.returnValue === "owner");
      };
      document.body.appendChild(prompt).showModal();
    }),

  hideInSwitcher: async (hiddenInSwitcher) => simulation.setState({ hiddenInSwitcher }),
};
