import { StyleSheet, View } from "react-native";
import { VIEWS } from "../../measure/named/views";
import { annotationsOf } from "../../overlay/annotations";
import { titleOf } from "../../measure/readings";
import useSettings from "../../state/useSettings";
import { space } from "../../theme";
import { formatDate } from "../../utils/dates";
import ActionRow from "../ui/ActionRow";
import Button from "../ui/Button";
import Card from "../ui/Card";
import Hint from "../ui/Hint";
import Text from "../ui/Text";
import AnnotatedView from "./AnnotatedView";
import MeasurementRow from "./MeasurementRow";

const changeNote = ({ photo }) =>
  `At the right: the change since ${formatDate(photo.capturedAt)}. One in brackets is within the ± of the two values.`;

/** The chosen view of a review: what it still needs, its photo and its angles. */
export default function SlotDetails({ slot, finding, actions }) {
  const decimals = useSettings((settings) => settings.decimals);
  const { view, photo, measurements, toPlace, toCheck, earlier } = slot;

  if (!photo?.uri) {
    return (
      <Card>
        <Text centered>
          {photo ? "This photo’s file is missing." : `This visit has no photo ${VIEWS[view].phrase}.`}
        </Text>
        <Button label="Take or import it" icon="camera" tone="neutral" onPress={() => actions.take(slot)} />
      </Card>
    );
  }

  const entries = annotationsOf(measurements);
  const pending = finding?.pending;
  const small = { size: "compact", tone: "neutral" };
  return (
    <Card rows style={styles.card} footer={earlier && entries.length > 0 && changeNote(earlier)}>
      <View style={styles.needs}>
        {finding?.warnings.map((warning) => (
          <Hint key={warning} tone="caution">
            {warning}
          </Hint>
        ))}
        {!pending && !finding?.wrongPlane && entries.length === 0 && (
          <Button size="compact" label="Analyze posture" icon="body" onPress={() => actions.analyze(slot)} />
        )}
        {!pending && toPlace.length > 0 && (
          <>
            <Hint tone="placing">{`Still to place, as last time: ${toPlace.map(titleOf).join(", ")}`}</Hint>
            <Button
              size="compact"
              tone="success"
              label="Place points"
              icon="hand-left"
              onPress={() => actions.place(slot)}
            />
          </>
        )}
        {toCheck.length > 0 && <Hint>{`Placed by hand last time, so check under Adjust: ${toCheck.join(", ")}`}</Hint>}
        <ActionRow>
          <Button {...small} label="Adjust" icon="move" busy={pending} onPress={() => actions.adjust(slot)} />
          <Button {...small} label="Retake" icon="camera" onPress={() => actions.take(slot)} />
        </ActionRow>
      </View>
      <AnnotatedView key={photo.id} photo={photo} entries={entries} decimals={decimals} />
      {entries.map((entry) => (
        <MeasurementRow
          key={entry.measurement.id}
          {...{ entry, slot, decimals }}
          onPress={() => actions.adjust(slot, entry.measurement.id)}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { overflow: "hidden" },
  needs: { padding: space.m, gap: space.s },
});
