import { useNavigation } from "@react-navigation/native";
import { useRef } from "react";
import storeFrame from "../../video/storeFrame";
import { useApp } from "../AppContext";
import useDialogs from "../useDialogs";

/** Saves the frame on screen as a photo and opens it in Measure. */
export default function useKeepFrame(video, playback) {
  const { storage } = useApp();
  const navigation = useNavigation();
  const { run } = useDialogs();
  const saving = useRef(false);

  return async function keepFrame() {
    if (saving.current) return;
    saving.current = true;
    const photo = await run({ busy: "Saving frame", failure: "Could not save the frame" }, async () =>
      storeFrame(storage, video, await playback.settledStill()),
    );
    saving.current = false;
    if (photo) navigation.navigate("Measure", { mediaId: photo.id });
  };
}
