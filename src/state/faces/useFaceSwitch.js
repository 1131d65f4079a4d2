import { useStore } from "zustand";
import { useApp } from "../AppContext";
import useCoverFaces from "./useCoverFaces";

/** "Cover faces" as a switch. `covers` is undefined until the user has turned it on and approved them. */
export default function useFaceSwitch(photos) {
  const { reviewCovers } = useCoverFaces();
  const { covers, switchedOn, setSwitch } = useStore(useApp().stores.covers);
  const uris = photos.map(({ uri }) => uri);
  const on = uris.every((uri) => switchedOn.includes(uri));
  return {
    covers: on ? Object.fromEntries(uris.map((uri) => [uri, covers[uri]])) : undefined,
    possible: uris.every(Boolean),
    toggle: async () => (on || (await reviewCovers(photos))) && setSwitch(uris, !on),
  };
}
