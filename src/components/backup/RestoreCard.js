import { StyleSheet, View } from "react-native";
import { useApp } from "../../state/AppContext";
import useRestore from "../../state/backup/useRestore";
import useDialogs from "../../state/useDialogs";
import { colors, space } from "../../theme";
import counted from "../../utils/counted";
import { formatDateTime } from "../../utils/dates";
import formatBytes from "../../utils/formatBytes";
import Button from "../ui/Button";
import Card from "../ui/Card";
import Dialog from "../ui/Dialog";
import Hint from "../ui/Hint";
import IconButton from "../ui/IconButton";
import Row from "../ui/Row";
import Text from "../ui/Text";

const linesOf = ({ names, visits, photos, videos, tracks, measurements, typed, images, settings }) =>
  [
    names.length === 1 ? ["Person", names[0]] : ["People", names.length],
    ["Visits", visits],
    ["Photos", photos],
    ["Videos", videos],
    ["Movement analyses", tracks],
    ["Measurements", measurements],
    ["Goniometer readings", typed],
    ["Measurement images", images],
    ["Settings", settings],
  ].filter(([, value]) => value);

const MOST_LISTED = 8;

const listed = (items) =>
  items.slice(0, MOST_LISTED).join(", ") +
  (items.length > MOST_LISTED ? ` and ${items.length - MOST_LISTED} more` : "");

const stillToRestore = (left) => `Still to restore: ${left.length > 1 ? "parts" : "part"} ${listed(left)}`;

const effectsOf = ({ added, updated, replaced, repaired }, neededBytes) => [
  added && `Adds ${counted(added, "item")}.`,
  updated && `Updates ${counted(updated, "item")}.`,
  replaced && `Removes ${counted(replaced, "item")} that it replaces.`,
  repaired && `Brings back ${counted(repaired, "missing file")}.`,
  `Needs ${formatBytes(neededBytes)} of free space.`,
];

const cautionsOf = ({ joined, overruled, leftOut, badTracks, namesakes }) => [
  joined && `A name or note differs on ${counted(joined, "item")}. Both texts are kept.`,
  overruled && `${counted(overruled, "item was", "items were")} changed here too. The change made here is kept.`,
  leftOut && `${counted(leftOut, "item stays", "items stay")} out, having been retaken or measured again here.`,
  badTracks && `${counted(badTracks, "movement analysis is", "movement analyses are")} damaged and left out.`,
  namesakes.length && `Someone here already has the same name: ${listed(namesakes)}. They stay separate people.`,
];

/** What a backup holds and what restoring it would change. */
function RestoreDialog({ contents, changes, hasEffect, neededBytes, partsLeft, answer }) {
  const { createdAt, part, parts } = contents;
  const effects = [
    ...(hasEffect ? effectsOf(changes, neededBytes) : []),
    partsLeft.length && `${stillToRestore(partsLeft)}.`,
  ].filter(Boolean);
  const close = () => answer(false);
  return (
    <Dialog
      title={hasEffect ? "Restore this backup?" : "Nothing to restore"}
      message={`Made ${formatDateTime(createdAt)}${parts > 1 ? `\nPart ${part} of ${parts}` : ""}`}
      onClose={close}
      buttons={
        <>
          {hasEffect && <Button label="Restore" onPress={() => answer(true)} />}
          <Button label={hasEffect ? "Cancel" : "OK"} tone="neutral" onPress={close} />
        </>
      }
    >
      {effects.length > 0 && <Hint>{effects.join(" ")}</Hint>}
      {cautionsOf(changes)
        .filter(Boolean)
        .map((caution) => (
          <Hint key={caution} tone="caution">
            {caution}
          </Hint>
        ))}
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
    </Dialog>
  );
}

/** The way to restore, and the backups in parts that are `unfinished`. */
export default function RestoreCard({ unfinished = [] }) {
  const { offer, restore } = useRestore();
  const { storage } = useApp();
  const dialogs = useDialogs();
  const forget = (createdAt) =>
    dialogs.run({ failure: "Could not dismiss it" }, () => storage.backups.forgetParts(createdAt));

  return (
    <>
      <Card rows title="Restore" footer="You see what a backup holds first. Your own records and edits are kept.">
        {unfinished.map(({ createdAt, parts, left }) => (
          <Row
            key={createdAt}
            icon="alert-circle"
            color={colors.caution}
            title={stillToRestore(left)}
            subtitle={`Backup in ${parts} parts, made ${formatDateTime(createdAt)}`}
          >
            <IconButton icon="close" label="Dismiss" onPress={() => forget(createdAt)} />
          </Row>
        ))}
        <Row icon="download-outline" color={colors.success} title="Restore from a backup" onPress={restore} />
      </Card>
      {offer && <RestoreDialog {...offer} />}
    </>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.s },
  line: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: space.m },
  label: { flexGrow: 1, maxWidth: "100%" },
  value: { maxWidth: "100%" },
});
