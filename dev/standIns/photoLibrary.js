import { simulation } from "../simulation";
import { nameOf } from "./sharing";

/** The photo library is a list in the dev drawer. */
export const photoLibrary = {
  async add(uri) {
    if (simulation.getState().addPhotosPermission !== "granted") return false;
    const photo = { name: nameOf(uri), url: URL.createObjectURL(await (await fetch(uri)).blob()) };
    simulation.setState((state) => ({ photoLibrary: [...state.photoLibrary, photo] }));
    return true;
  },
};
