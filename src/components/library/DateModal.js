import { isExists } from "date-fns/isExists";
import { set } from "date-fns/set";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { colors, space } from "../../theme";
import { messageFor, UserError } from "../../utils/errors";
import ActionRow from "../ui/ActionRow";
import Button from "../ui/Button";
import Dialog from "../ui/Dialog";
import Text from "../ui/Text";
import TextField from "../ui/TextField";

const DIGITS = { Day: 2, Month: 2, Year: 4 };

function withDay(original, typed) {
  const [year, month, date] = [Number(typed.Year), Number(typed.Month) - 1, Number(typed.Day)];
  if (year < 1900) throw new UserError("Give the year in four digits.");
  if (!isExists(year, month, date)) throw new UserError("There is no such date.");
  if (new Date(year, month, date) > new Date()) throw new UserError("That date is in the future.");
  return set(original, { year, month, date }).toISOString();
}

/** Corrects the day on which a record was taken, and keeps its time of day. */
export default function DateModal({ value, ofVisit, save, onClose }) {
  const original = new Date(value);
  const [typed, setTyped] = useState({
    Day: original.getDate(),
    Month: original.getMonth() + 1,
    Year: original.getFullYear(),
  });
  const [error, setError] = useState(null);

  async function submit() {
    try {
      await save(withDay(original, typed));
      onClose();
    } catch (failure) {
      setError(messageFor(failure));
    }
  }

  const buttons = (
    <ActionRow>
      <Button label="Cancel" tone="neutral" onPress={onClose} />
      <Button label="Save" onPress={submit} />
    </ActionRow>
  );
  return (
    <Dialog
      title="Change date"
      message={`${ofVisit ? "The whole visit moves to this day. " : ""}Lists, charts and reports use this date.`}
      buttons={buttons}
      onClose={onClose}
      onBackdrop={null}
    >
      <View style={styles.fields}>
        {Object.entries(DIGITS).map(([label, digits]) => (
          <TextField
            key={label}
            label={label}
            value={String(typed[label])}
            onChangeText={(text) => setTyped({ ...typed, [label]: text })}
            inputMode="numeric"
            maxLength={digits}
            selectTextOnFocus
            style={{ flex: digits + 2 }}
          />
        ))}
      </View>
      {error && (
        <Text role="alert" variant="caption" color={colors.dangerText}>
          {error}
        </Text>
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: "row", gap: space.s },
});
