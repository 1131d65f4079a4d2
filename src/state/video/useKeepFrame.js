import { useNavigation } from "@react-navigation/native";
import { useRef } from "react";
import { useApp } from "../AppContext";
import useDialogs from "../useDialogs";
import { storeAngle, storeFrame } from "./storeVideo";

const TOASTS = {
  saved: "Measurement saved",
  repeated: "This angle was already saved",
  corrected: "Your corrected points on this frame are kept",
};

/** Saves the frame on screen as a photo and opens it in Measure. Given `{ track, curves }`, saves that angle on it. */
export default function useKeepFrame(video, playback) {
  const { storage } = useApp();
  const navigation = useNavigation();
  const { run, toast } = useDialogs();
  const saving = useRef(false);

  return async function keepFrame(movement) {
    if (saving.current) return;
    saving.current = true;
    await run(
      { busy: "Saving frame", failure: movement ? "Could not save the angle" : "Could not save the frame" },
      async () => {
        const still = await playback.settledStill();
        const { photo, measurement, outcome } = movement
          ? await storeAngle(storage, video, still, movement)
          : { photo: await storeFrame(storage, video, still) };
        if (outcome) toast(TOASTS[outcome]);
        navigation.navigate("Measure", { mediaId: photo.id, measurementId: measurement?.id });
      },
    );
    saving.current = false;
  };
}
