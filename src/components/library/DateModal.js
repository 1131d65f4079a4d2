import { isExists } from "date-fns/isExists";
import { min } from "date-fns/min";
import { set } from "date-fns/set";
import { useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import useRecordActions from "../../state/library/useRecordActions";
import { space } from "../../theme";
import { dayOnly } from "../../utils/dates";
import { messageFor, UserError } from "../../utils/errors";
import ActionRow from "../ui/ActionRow";
import Button from "../ui/Button";
import Dialog from "../ui/Dialog";
import Text from "../ui/Text";
import TextField, { FieldError } from "../ui/TextField";

const FIELDS = [
  { part: "day", label: "Day", digits: 2 },
  { part: "month", label: "Month", digits: 2 },
  { part: "year", label: "Year", digits: 4 },
];

const partsOf = (date) => ({ day: date.getDate(), month: date.getMonth() + 1, year: date.getFullYear() });

function withDay(original, typed) {
  if (FIELDS.some(({ part }) => !typed[part])) throw new UserError("Give the day, the month and the year.");
  const [year, month, date] = [Number(typed.year), Number(typed.month) - 1, Number(typed.day)];
  if (year < 1900) throw new UserError("Give the year in four digits.");
  if (!isExists(year, month, date)) throw new UserError("There is no such date.");
  if (new Date(year, month, date) > new Date()) throw new UserError("That date is in the future.");
  return min([set(original, { year, month, date }), new Date()]).toISOString();
}

/** Corrects the day of a time `value` and keeps its time of day, unless `undated`. Without one, it dates `count` records. */
export default function DateModal({ value, undated, count = 1, fileName, ofVisit, save, onClose, children, ...words }) {
  const [typed, setTyped] = useState(() => (value ? partsOf(new Date(value)) : {}));
  const [error, setError] = useState(null);
  const inputs = useRef([]);

  async function submit() {
    try {
      await save(withDay(value && !undated ? value : dayOnly(new Date()), typed));
      onClose();
    } catch (failure) {
      setError(messageFor(failure));
    }
  }

  function type(index, text) {
    const [field, next] = FIELDS.slice(index);
    setTyped((before) => ({ ...before, [field.part]: text }));
    // A number pad has no Next key.
    if (text.length === field.digits && next && !typed[next.part]) inputs.current[index + 1].focus();
  }

  const buttons = (
    <ActionRow>
      <Button label="Cancel" tone="neutral" onPress={onClose} />
      <Button label="Save" onPress={submit} />
    </ActionRow>
  );
  const message = [
    ofVisit && "The whole visit moves to this day.",
    count > 1 && `All ${count} get this day.`,
    "Charts and reports use this date.",
  ];
  return (
    <Dialog
      title={value ? "Change date" : "Set date"}
      message={message.filter(Boolean).join(" ")}
      buttons={buttons}
      onClose={onClose}
      onBackdrop={null}
      {...words}
    >
      {fileName && (
        <Text variant="caption" centered>
          {fileName}
        </Text>
      )}
      <View style={styles.fields}>
        {FIELDS.map(({ part, label, digits }, index) => (
          <TextField
            key={part}
            ref={(input) => void (inputs.current[index] = input)}
            label={label}
            value={String(typed[part] ?? "")}
            onChangeText={(text) => type(index, text)}
            autoFocus={!value && index === 0}
            inputMode="numeric"
            maxLength={digits}
            selectTextOnFocus={Boolean(value)}
            style={{ flex: digits + 4 }}
          />
        ))}
      </View>
      {error && <FieldError>{error}</FieldError>}
      {children}
    </Dialog>
  );
}

/** Dates one photo or video, or several undated ones. */
export function RecordDateModal({ records, onDone, ...modal }) {
  const { update } = useRecordActions();
  return (
    <DateModal
      value={records[0].undated ? null : records[0].capturedAt}
      count={records.length}
      ofVisit={records.some((record) => record.visitId)}
      save={(capturedAt) => update(records, { capturedAt }).then(onDone)}
      {...modal}
    />
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: "row", gap: space.s },
});
