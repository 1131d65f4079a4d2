import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "../../theme";
import formatBytes from "../../utils/formatBytes";
import PersonPickerModal from "../people/PersonPickerModal";
import Card from "../ui/Card";
import Hint from "../ui/Hint";
import Row from "../ui/Row";
import SwitchRow from "../ui/SwitchRow";

export default function BackupChoices({ sizes: { bytes, videoBytes }, person, setPerson, videos, setVideos }) {
  const [choosing, setChoosing] = useState(false);

  function choose(chosen) {
    setChoosing(false);
    setPerson(chosen);
  }

  return (
    <View style={styles.section}>
      <Card rows title={`New backup · about ${formatBytes(videos ? bytes : bytes - videoBytes)}`}>
        <Row
          icon={person ? "person" : "people"}
          title="Whose records"
          subtitle={person?.name ?? "Everyone"}
          onPress={() => setChoosing(true)}
        />
        <SwitchRow
          icon="videocam"
          title="Include videos"
          subtitle={videoBytes ? formatBytes(videoBytes) : "No videos"}
          value={videos}
          onChange={setVideos}
        />
      </Card>
      <Hint tone="caution" icon="lock-open">
        The file holds your photos unencrypted, and imported videos as they came, with any sound and location. Keep it
        somewhere private.
      </Hint>
      <PersonPickerModal
        visible={choosing}
        title="Whose records"
        noneLabel="Everyone"
        canCreate={false}
        selectedId={person?.id ?? null}
        onChoose={choose}
        onClose={() => setChoosing(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.s },
});
