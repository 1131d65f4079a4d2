import { PRECISION_NOTE } from "../../measure/precision";

/** Hints that stand in for the next step until the next edit. */
export const NOTICES = {
  noPose: { tone: "caution", text: "No pose found — place points manually" },
  nobodyThere: { tone: "caution", text: "Nobody was found there. Choose again and tap their trunk." },
  unsure: { tone: "caution", text: "These points were not detected clearly. Place them by hand." },
  bony: { tone: "caution", text: "Detection cannot find bony points. Tap them as the diagram shows." },
  otherView: { tone: "caution", text: "The photo seems to show another view. Check the points." },
  snapped: { tone: "editing", text: "Moved to the sticker’s centre" },
  precision: { tone: "editing", text: `Saved. ${PRECISION_NOTE}`, fillsRow: true },
};
