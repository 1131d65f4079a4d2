import { saveProblem } from "../../measure/angles";
import { handlesOf } from "../../overlay/steps";
import { poseOf } from "./fromPose";
import { hasRoom, selectedOf } from "./sheet";

export const selected = ({ sheet }) => selectedOf(sheet);

/** Undo or a refined pose can take a point away in mid-drag. */
export const ownsHandle = (state, { handle }) => handlesOf(selected(state)).some((one) => one.handle === handle);

export const isSaved = ({ saved }, measurement) => saved[measurement.id] === measurement;

export const unsaved = (state) =>
  state.sheet.measurements.filter((one) => one.points.length > 0 && !isSaved(state, one));

export const savable = (state) => unsaved(state).filter((one) => !saveProblem(one, state.photo));

/** Named measurements ask for particular points, so landmarks are offered only to the plain kinds. */
export const offersLandmarks = (state) =>
  state.picking && state.mode === "measure" && !selected(state).name && hasRoom(selected(state));

/** The side of the body that the photo shows, as far as anything has told; otherwise null. */
export function knownView({ sheet, found, photo }) {
  if (found.length > 0) return poseOf(sheet, found, photo).view;
  return sheet.chosenView ?? [...sheet.measurements].reverse().find(({ view }) => view)?.view ?? photo.view ?? null;
}
