import { useNavigation } from "@react-navigation/native";
import { useRef } from "react";
import measureFrame from "../../movement/measureFrame";
import { storeFrame } from "./storeVideo";
import { useApp } from "../AppContext";
import useDialogs from "../useDialogs";

const NO_POSE = "No pose found — place points manually";

/** Saves the frame on screen as a photo and opens it in Measure. Given `{ track, naming }`, saves that angle on it. */
export default function useKeepFrame(video, playback) {
  const { device, storage } = useApp();
  const navigation = useNavigation();
  const { alert, run, toast } = useDialogs();
  const saving = useRef(false);

  async function saveAngle(photo, { track, naming }) {
    const { measurement, cause } = await measureFrame(device.pose, photo, track, naming);
    const [saved] = measurement ? await storage.measurements.save([measurement]) : [];
    if (cause) alert({ title: NO_POSE, message: cause });
    else toast(saved ? "Measurement saved" : "The joints are unclear here — place points manually");
    return saved;
  }

  return async function keepFrame(angle) {
    if (saving.current) return;
    saving.current = true;
    const busy = angle ? "Measuring frame" : "Saving frame";
    await run({ busy, failure: "Could not save the frame" }, async () => {
      const photo = await storeFrame(storage, video, await playback.settledStill(), { view: angle?.naming.view });
      const saved = angle && (await run({ failure: "Could not save the angle" }, () => saveAngle(photo, angle)));
      navigation.navigate("Measure", { mediaId: photo.id, measurementId: saved?.id });
    });
    saving.current = false;
  };
}
