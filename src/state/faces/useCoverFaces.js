import { useNavigation } from "@react-navigation/native";
import { proposeCovers } from "../../faces/covers";
import { throwIfCancelled } from "../../utils/errors";
import { useApp } from "../AppContext";
import useFlatten from "../flatten/useFlatten";
import useDialogs from "../useDialogs";

/** A photo here is `{ uri, width, height }`, and `covers` maps each photo's URI to its list. */
export default function useCoverFaces() {
  const { device, stores } = useApp();
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const flatten = useFlatten();

  async function propose(photos, { signal, onProgress }) {
    for (const [index, photo] of photos.entries()) {
      if (stores.covers.getState().covers[photo.uri]?.length) continue;
      if (photos.length > 1) onProgress(index / photos.length);
      // Where detection fails, the review says that no face was found and the user places the cover.
      const landmarks = await device.pose.detectPose(photo.uri, { signal }).catch(() => []);
      const faces = await device.pose.detectFaces(photo.uri, { signal }).catch(() => []);
      throwIfCancelled(signal);
      stores.covers.getState().setCovers(photo.uri, proposeCovers({ landmarks, faces }, photo));
    }
    return true;
  }

  return {
    /** Finds the faces and lets the user check them. Gives the `covers`, or undefined if the user backs out. */
    async reviewCovers(all) {
      const byUri = new Map(all.map(({ uri, width, height }) => [uri, { uri, width, height }]));
      const photos = [...byUri.values()].filter(({ uri }) => uri);
      if (photos.length === 0) return {};
      const words = { busy: "Finding faces", failure: "Could not look for faces", cancellable: true };
      if (!(await dialogs.run(words, (work) => propose(photos, work)))) return undefined;
      navigation.navigate("CoverFaces", { photos });
      return stores.covers.getState().awaitReview();
    },

    /** A temporary JPEG, `{ uri, width, height }`, in which nothing is left of what the covers hide. */
    async coveredJpeg(photo, covers, { longSide }) {
      if (photo.uri && !covers[photo.uri]) throw new Error("This photo has not been checked for faces");
      const scale = Math.min(1, longSide / Math.max(photo.width, photo.height));
      const size = { width: Math.round(photo.width * scale), height: Math.round(photo.height * scale) };
      return flatten("photo", { photo, covers: covers[photo.uri], ...size });
    },
  };
}
