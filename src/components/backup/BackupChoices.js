import { useState } from "react";
import formatBytes from "../../utils/formatBytes";
import PersonPickerModal from "../people/PersonPickerModal";
import Card from "../ui/Card";
import Row from "../ui/Row";
import SwitchRow from "../ui/SwitchRow";

export default function BackupChoices({ sizes: { bytes, videoBytes }, person, setPerson, videos, setVideos }) {
  const [choosing, setChoosing] = useState(false);

  function choose(chosen) {
    setChoosing(false);
    setPerson(chosen);
  }

  return (
    <>
      <Card
        rows
        title={`New backup · about ${formatBytes(videos ? bytes : bytes - videoBytes)}`}
        footer="You protect the file with a password in the next step."
      >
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
      <PersonPickerModal
        visible={choosing}
        title="Whose records"
        noneLabel="Everyone"
        canCreate={false}
        selectedId={person?.id ?? null}
        onChoose={choose}
        onClose={() => setChoosing(false)}
      />
    </>
  );
}
