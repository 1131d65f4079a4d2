import { StyleSheet } from "react-native";
import { annotationsOf } from "../../overlay/annotations";
import useSettings from "../../state/useSettings";
import { scaled, space } from "../../theme";
import { messageFor } from "../../utils/errors";
import Legend from "../stage/Legend";
import EmptyState from "../ui/EmptyState";
import StagePage from "../ui/StagePage";
import Disclaimer from "./Disclaimer";

function wordsFor(error, photo) {
  if (error) return { title: "Could not open the photo", message: messageFor(error) };
  if (!photo)
    return { title: "Photo deleted", message: "This photo is no longer in the Library. Go back to choose another." };
  return {
    title: "Photo file missing",
    message: "Its file is no longer on this device, but its measurements are kept. Restore a backup to bring it back.",
  };
}

/** Measure without a photo to show. The angles are still listed, since they do not need the file. */
export default function UnavailablePhoto({ error, photo, measurements = [] }) {
  const decimals = useSettings((settings) => settings.decimals);
  return (
    <StagePage title={photo?.label || "Measure"} footer={<Disclaimer />}>
      <EmptyState onBlack icon="image-outline" {...wordsFor(error, photo)} />
      {measurements.length > 0 && (
        <Legend entries={annotationsOf(measurements)} photo={photo} decimals={decimals} style={styles.legend} />
      )}
    </StagePage>
  );
}

const styles = StyleSheet.create({
  legend: { width: "100%", maxWidth: scaled(480), maxHeight: "40%", alignSelf: "center", padding: space.s },
});
