import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { LENGTH_UNITS } from "../../measure/format";
import { cmOf, fieldsFor, HEIGHT_CM, KNOWN_LENGTH_CM, lengthProblem, textsOf } from "../../measure/typedLength";
import { useApp } from "../../state/AppContext";
import useDialogs from "../../state/useDialogs";
import useSettings from "../../state/useSettings";
import { space } from "../../theme";
import { messageFor } from "../../utils/errors";
import ActionRow from "../ui/ActionRow";
import Button from "../ui/Button";
import Dialog from "../ui/Dialog";
import Pills from "../ui/Pills";
import TextField, { FieldError } from "../ui/TextField";

const UNIT_OPTIONS = Object.values(LENGTH_UNITS).map(({ id, title }) => ({ value: id, label: title }));

/** Asks for a length, which goes to `save` in centimetres. The unit in which it was typed becomes the app's. */
export default function LengthModal({ title, message, cm: stored = null, isHeight, removeLabel, children, ...ends }) {
  const { save, onAnswer } = ends;
  const { haptics } = useApp().device;
  const dialogs = useDialogs();
  const settings = useSettings();
  const formFor = (cm, unitId) => ({ cm, unitId, texts: textsOf(cm, fieldsFor(unitId, isHeight)) });
  // `cm` is kept beside the texts, so that a look at the other unit does not round it.
  const [{ cm, unitId, texts, problem, saving }, setForm] = useState(() => formFor(stored, settings.lengthUnit));
  const fields = fieldsFor(unitId, isHeight);
  const change = (patch) => setForm((before) => ({ ...before, problem: null, ...patch }));

  function type(index, text) {
    const typed = Object.assign([...texts], { [index]: text });
    change({ texts: typed, cm: cmOf(typed, fields) });
  }

  async function keep(length) {
    if (saving) return;
    change({ saving: true });
    try {
      await save(length);
      if (length && unitId !== settings.lengthUnit) await settings.update({ lengthUnit: unitId });
      haptics.success();
      onAnswer(true);
    } catch (failure) {
      change({ problem: messageFor(failure), saving: false });
    }
  }

  function submit() {
    const found = lengthProblem(cm, isHeight ? HEIGHT_CM : KNOWN_LENGTH_CM, fields);
    return found ? change({ problem: found }) : keep(cm);
  }

  const isUntouched = cm === stored || texts.every((text) => !text);
  const dismiss = async () => (isUntouched || (await dialogs.confirmDiscard())) && onAnswer(false);
  const buttons = (
    <ActionRow>
      <Button label="Cancel" tone="neutral" onPress={() => onAnswer(false)} />
      <Button label="Save" onPress={submit} />
    </ActionRow>
  );
  return (
    <Dialog title={title} message={message} buttons={buttons} onClose={dismiss}>
      <Pills
        label="Unit of length"
        options={UNIT_OPTIONS}
        value={unitId}
        onChange={(chosen) => chosen !== unitId && change(formFor(cm, chosen))}
      />
      <View style={styles.fields}>
        {fields.map(({ label }, index) => (
          <TextField
            key={label}
            label={label}
            autoFocus={index === 0}
            inputMode="decimal"
            maxLength={6}
            value={texts[index]}
            aria-invalid={Boolean(problem)}
            onChangeText={(text) => type(index, text)}
            onSubmitEditing={submit}
            style={styles.field}
          />
        ))}
      </View>
      {problem && <FieldError>{problem}</FieldError>}
      {children}
      {stored && removeLabel && (
        <Button size="compact" tone="plainDanger" label={removeLabel} onPress={() => keep(null)} />
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: "row", gap: space.s },
  field: { flex: 1 },
});
