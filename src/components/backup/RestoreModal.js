import { StyleSheet, View } from "react-native";
import { colors, space } from "../../theme";
import counted from "../../utils/counted";
import { formatDateTime } from "../../utils/dates";
import formatBytes from "../../utils/formatBytes";
import Button from "../ui/Button";
import Card from "../ui/Card";
import Dialog from "../ui/Dialog";
import Hint from "../ui/Hint";
import Text from "../ui/Text";

const linesOf = ({ names, visits, photos, videos, tracks, measurements, images, settings }) =>
  [
    names.length === 1 ? ["Person", names[0]] : ["People", names.length],
    ["Visits", visits],
    ["Photos", photos],
    ["Videos", videos],
    ["Movement analyses", tracks],
    ["Measurements", measurements],
    ["Measurement images", images],
    ["Settings", settings],
  ].filter(([, value]) => value);

const effectOf = ({ added, updated, repaired, bytes }) =>
  [
    added && `Adds ${counted(added, "item")}.`,
    updated && `Updates ${counted(updated, "item")}.`,
    repaired && `Brings back ${counted(repaired, "missing file")}.`,
    bytes && `Needs ${formatBytes(bytes)}.`,
  ]
    .filter(Boolean)
    .join(" ");

/** What a backup holds and what restoring it would change. */
export default function RestoreModal({ contents, changes, answer }) {
  const { createdAt, part, parts } = contents;
  const effect = effectOf(changes);
  const close = () => answer(false);
  return (
    <Dialog
      title={effect ? "Restore this backup?" : "Nothing to restore"}
      message={`Made ${formatDateTime(createdAt)}${parts > 1 ? `\nPart ${part} of ${parts}` : ""}`}
      onClose={close}
      buttons={
        <>
          {effect ? <Button label="Restore" onPress={() => answer(true)} /> : null}
          <Button label={effect ? "Cancel" : "OK"} tone="neutral" onPress={close} />
        </>
      }
    >
      <Card style={styles.list}>
        {linesOf(contents).map(([label, value]) => (
          <View key={label} accessible style={styles.line}>
            <Text color={colors.body} style={styles.label}>
              {label}
            </Text>
            <Text variant="label" figures style={styles.value}>
              {value}
            </Text>
          </View>
        ))}
      </Card>
      <Hint>{effect || "Everything in this backup is already here."}</Hint>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.s },
  line: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: space.m },
  label: { flexGrow: 1, maxWidth: "100%" },
  value: { maxWidth: "100%" },
});
