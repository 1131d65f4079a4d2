import { useNavigation } from "@react-navigation/native";
import { useStore } from "zustand";
import { useApp } from "../AppContext";
import useDialogs from "../useDialogs";
import { coversOf } from "./createCoverStore";

export const SEARCHING = { busy: "Finding faces", failure: "Could not look for faces", cancellable: true };

/** Each photo once. One whose file is lost shows no face. */
function coverable(photos) {
  const byId = new Map(photos.map(({ id, uri, width, height }) => [id, { id, uri, width, height }]));
  return [...byId.values()].filter(({ uri }) => uri);
}

/** `await review(photos)` finds the faces and has the user check them. Gives their covers, or undefined after Back. */
function useCoverReview() {
  const store = useApp().stores.covers;
  const navigation = useNavigation();
  const dialogs = useDialogs();

  return async function review(all) {
    const photos = coverable(all);
    if (photos.length === 0) return {};
    const { prepareReview, awaitReview } = store.getState();
    if (!(await dialogs.run(SEARCHING, (work) => prepareReview(photos, work).then(() => true)))) return undefined;
    navigation.navigate("CoverFaces", { photos });
    return (await awaitReview(photos)) ? coversOf(store.getState(), photos) : undefined;
  };
}

/**
 * "Cover faces" as a switch, which is `on` once all these photos are approved. `covers` holds those of any that are,
 * and `caution` says where the switch alone would mislead.
 */
export default function useCoverFaces(all) {
  const review = useCoverReview();
  const store = useApp().stores.covers;
  const approved = useStore(store, (state) => state.approved);
  const photos = coverable(all);
  const covers = coversOf({ approved }, photos);
  const possible = photos.length > 0;
  const on = possible && photos.every(({ id }) => covers[id]);
  const bare = photos.filter(({ id }) => !covers[id]?.length).length;
  const whichBare =
    photos.length > 1 ? `No cover on ${bare} of the ${photos.length} photos.` : "No cover on this photo.";

  return {
    ...{ on, possible, covers },
    caution: bare > 0 && (on || bare < photos.length) ? whichBare : null,
    toggle: () => (on ? store.getState().switchOff(photos) : review(photos)),
  };
}
