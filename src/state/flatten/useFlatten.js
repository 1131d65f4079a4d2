import { createContext, useContext } from "react";

export const FlattenContext = createContext(null);

/**
 * `await flatten(element)` draws an element out of sight and gives a temporary JPEG, which the caller removes with
 * `device.files.remove`. Size the element with `toPoints`, and show photos in it with FlatPhoto.
 */
export default function useFlatten() {
  return useContext(FlattenContext);
}
