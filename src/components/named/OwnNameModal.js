import uniqWith from "lodash/uniqWith";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { identityOf } from "../../measure/named/catalog";
import { SIDES } from "../../measure/named/views";
import { isSameName, isSameShape, OWN_NAME_LENGTH, ownTitle } from "../../measure/own";
import { titleOf } from "../../measure/readings";
import useDialogs from "../../state/useDialogs";
import useStored from "../../state/useStored";
import { space } from "../../theme";
import Glyph from "../measure/Glyph";
import ActionRow from "../ui/ActionRow";
import Button from "../ui/Button";
import Chip from "../ui/Chip";
import Dialog from "../ui/Dialog";
import Pills from "../ui/Pills";
import TextField from "../ui/TextField";

const SIDE_OPTIONS = [
  { value: null, label: "No side" },
  ...Object.entries(SIDES).map(([value, label]) => ({ value, label })),
];

const shapeTitle = ({ kind, reference }) => titleOf({ kind, reference });

const SHAPE_OPTIONS = [
  ["Angle", { kind: "angle", reference: null }],
  ["Horizontal", { kind: "line", reference: "horizontal" }],
  ["Vertical", { kind: "line", reference: "vertical" }],
  ["Distance", { kind: "distance", reference: null }],
].map(([label, value]) => ({
  value,
  label,
  name: shapeTitle(value),
  glyph: (ink) => <Glyph name={value.reference ?? value.kind} color={ink} />,
}));

function problemWith(own, namesake, others) {
  if (!own.ownName) return "Type a name.";
  if (namesake && !isSameShape(namesake, own))
    return `“${own.ownName}” is in use for another kind: ${shapeTitle(namesake)}. Choose another name.`;
  return others.some((one) => identityOf(one) === identityOf(own))
    ? `This photo has “${ownTitle(own)}” already.`
    : null;
}

/**
 * Asks for the name and side of a `measurement` on a photo or, without one, also for the shape of a new one. It offers
 * the names that the photo's person has. `others` are the rest of the photo's measurements.
 */
export default function OwnNameModal({ photo, measurement, others, onChoose, onClose }) {
  const dialogs = useDialogs();
  const { personId } = photo;
  const { data = [] } = useStored((storage) => storage.measurements.withPhotos({ own: true, personId }), [personId]);
  const elsewhere = data.filter((one) => one.photo.id !== photo.id);
  const known = uniqWith(
    [...elsewhere.map((one) => one.measurement), ...others.filter(({ ownName }) => ownName)],
    isSameName,
  );

  const initial = measurement?.ownName ?? "";
  const [form, setForm] = useState({ text: initial, side: measurement?.side ?? null, shape: SHAPE_OPTIONS[0].value });
  const change = (patch) => setForm((before) => ({ ...before, error: null, ...patch }));
  const namesake = known.find((one) => isSameName(one, { ownName: form.text }));
  const { kind, reference } = measurement ?? namesake ?? form.shape;

  function submit() {
    const own = { kind, reference, ownName: namesake?.ownName ?? form.text.trim(), side: form.side };
    const error = problemWith(own, namesake, others);
    if (error) return change({ error });
    const last = elsewhere.find((one) => identityOf(one.measurement) === identityOf(own));
    return onChoose({ ...own, earlier: last && { photo: last.photo, points: last.measurement.points } });
  }

  const dismiss = async () => (form.text === initial || (await dialogs.confirmDiscard())) && onClose();
  const buttons = (
    <ActionRow>
      <Button label="Cancel" tone="neutral" onPress={onClose} />
      <Button label={measurement ? "Done" : "Place it"} onPress={submit} />
    </ActionRow>
  );
  return (
    <Dialog
      wide
      title="Your own measurement"
      message="The same name is one chart, and returns at the follow-up."
      buttons={buttons}
      onClose={dismiss}
    >
      <TextField
        label="Name"
        placeholder="Such as Wrist extension"
        maxLength={OWN_NAME_LENGTH}
        value={form.text}
        error={form.error}
        onChangeText={(text) => change({ text })}
      />
      {known.length > 0 && (
        <View role="group" aria-label="Names in use" style={styles.names}>
          {known.map((one) => (
            <Chip
              key={one.id}
              label={one.ownName}
              lines={1}
              tone={one === namesake ? "action" : "tinted"}
              selected={one === namesake}
              onPress={() => change({ text: one.ownName, side: one.side })}
            />
          ))}
        </View>
      )}
      <Pills label="Side" options={SIDE_OPTIONS} value={form.side} onChange={(side) => change({ side })} />
      {!measurement && (
        <Pills
          label="Kind"
          options={SHAPE_OPTIONS}
          value={SHAPE_OPTIONS.find(({ value }) => isSameShape(value, { kind, reference }))?.value}
          disabled={Boolean(namesake)}
          onChange={(shape) => change({ shape })}
        />
      )}
      {initial !== "" && <Button label="Remove the name" tone="plain" onPress={() => onChoose({ ownName: null })} />}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  names: { flexDirection: "row", flexWrap: "wrap", columnGap: space.s },
});
