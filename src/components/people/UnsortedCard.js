import { useNavigation } from "@react-navigation/native";
import { useMemo, useState } from "react";
import { StyleSheet } from "react-native";
import { trialKey, trialTitle } from "../../bodyTests/catalog";
import { trialFields } from "../../bodyTests/guess";
import { unsortedPhotos } from "../../change/unsorted";
import { useApp } from "../../state/AppContext";
import useDialogs from "../../state/useDialogs";
import { scaled } from "../../theme";
import counted from "../../utils/counted";
import { formatDate } from "../../utils/dates";
import TestChooserModal from "../named/TestChooserModal";
import TrialPicture from "../named/TrialPicture";
import Card from "../ui/Card";
import Row from "../ui/Row";
import SwitchRow from "../ui/SwitchRow";
import Thumbnail from "./Thumbnail";

const PICTURE = 44;

function Question({ unsorted: [first, ...rest] }) {
  const { device, storage } = useApp();
  const dialogs = useDialogs();
  const navigation = useNavigation();
  const [forAll, setForAll] = useState(false);
  const [choosing, setChoosing] = useState(false);
  const { photo, view, titles, choices } = first;
  const alike = rest.filter(({ likeness }) => likeness === first.likeness);

  function answer(trial) {
    setChoosing(false);
    return dialogs.run({ failure: "Could not save the test" }, async () => {
      const ids = [first, ...(forAll ? alike : [])].map((one) => one.photo.id);
      await storage.media.update(ids, trialFields(trial, "user"));
      device.haptics.success();
      dialogs.toast(`${counted(ids.length, "photo")} added to ${trialTitle(trial)}`);
    });
  }

  return (
    <>
      <Card
        rows
        title="Which test is this?"
        footer={`${counted(1 + rest.length, "photo")} left out of the charts until you say.`}
      >
        <Row
          picture={<Thumbnail photo={photo} style={styles.photo} />}
          title={`Photo of ${formatDate(photo.capturedAt)}`}
          subtitle={titles.join(", ")}
          onPress={() => navigation.navigate("Measure", { mediaId: photo.id })}
        />
        {alike.length > 0 && (
          <SwitchRow title={`Answer for ${alike.length} more like it`} value={forAll} onChange={setForAll} />
        )}
        {choices.map((trial) => (
          <Row
            key={trialKey(trial)}
            start={<TrialPicture trial={trial} view={view} size={PICTURE} />}
            title={trialTitle(trial)}
            onPress={() => answer(trial)}
          />
        ))}
        <Row title="Another test" onPress={() => setChoosing(true)} />
      </Card>
      {choosing && <TestChooserModal view={view} onChoose={answer} onClose={() => setChoosing(false)} />}
    </>
  );
}

/** Asks, a photo at a time, which test a person's unclear photos show. Draws nothing where there is none. */
export default function UnsortedCard({ measured }) {
  const unsorted = useMemo(() => unsortedPhotos(measured), [measured]);
  return unsorted.length > 0 ? <Question key={unsorted[0].photo.id} unsorted={unsorted} /> : null;
}

const styles = StyleSheet.create({
  photo: { width: scaled(72) },
});
