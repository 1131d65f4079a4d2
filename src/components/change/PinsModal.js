import { sort } from "d3-array";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { shownCounted, signWordsFor } from "../../change/phrases";
import { aimOf, goalFormOf, goalText, hasGoal, isAtLeast, MOST_PINS, pinOf } from "../../change/pins";
import usePerson from "../../state/people/usePerson";
import usePersonActions from "../../state/people/usePersonActions";
import useSettings from "../../state/useSettings";
import { colors, radius, space } from "../../theme";
import { midSentence } from "../../utils/capitalise";
import { messageFor } from "../../utils/errors";
import ActionRow from "../ui/ActionRow";
import Button from "../ui/Button";
import ChooserModal from "../ui/ChooserModal";
import Dialog from "../ui/Dialog";
import Hint from "../ui/Hint";
import Icon from "../ui/Icon";
import Pills from "../ui/Pills";
import Row from "../ui/Row";
import TextField from "../ui/TextField";

const BOUNDS = [
  { value: true, label: "At least" },
  { value: false, label: "At most" },
];

/** Sets or removes the goal of a person's latest `value`. Setting one pins it. */
export function GoalModal({ person, value, onClose }) {
  const { setGoal } = usePersonActions();
  const decimals = useSettings((settings) => settings.decimals);
  const pin = pinOf(person.pins, value);
  const [form, setForm] = useState(() => goalFormOf(pin, value));
  const [error, setError] = useState(null);
  const sets = (key) => (given) => setForm((before) => ({ ...before, [key]: given }));
  const words = signWordsFor(value);

  const saves = (aim) => async () => {
    try {
      await setGoal(person.id, value, aim());
      onClose();
    } catch (failure) {
      setError(messageFor(failure));
    }
  };
  const submit = saves(() => aimOf(form, value));

  const buttons = (
    <ActionRow>
      <Button label="Cancel" tone="neutral" onPress={onClose} />
      <Button label="Save" onPress={submit} />
    </ActionRow>
  );
  return (
    <Dialog
      title={value.title}
      message={`Latest: ${midSentence(shownCounted(value, decimals).text)}`}
      buttons={buttons}
      onClose={onClose}
      onBackdrop={null}
    >
      <TextField
        autoFocus
        label={`Goal in ${midSentence(value.unit.title)}`}
        inputMode="decimal"
        maxLength={5}
        value={form.size}
        error={error}
        onChangeText={sets("size")}
        onSubmitEditing={submit}
      />
      <Pills label="Bound" options={BOUNDS} value={isAtLeast(form, value)} onChange={sets("atLeast")} />
      {words && (
        <Pills
          label="Direction"
          options={[words.positive, words.negative].map((label, index) => ({ label, value: index === 1 }))}
          value={form.negative}
          onChange={sets("negative")}
        />
      )}
      {hasGoal(pin) && (
        <Button
          size="compact"
          tone="plainDanger"
          label="Remove goal"
          onPress={saves(() => ({ goal: null, rising: null }))}
        />
      )}
    </Dialog>
  );
}

/** `thing` is a latest value, or a pin that has none left. */
function PinRow({ thing, pin, onToggle, onGoal }) {
  const decimals = useSettings((settings) => settings.decimals);
  const isMeasured = thing !== pin;
  const goal = isMeasured && hasGoal(pin) && `Goal: ${goalText(pin, thing)}`;
  return (
    <View style={styles.card}>
      <Row
        role="checkbox"
        aria-checked={Boolean(pin)}
        title={thing.title}
        subtitle={isMeasured ? shownCounted(thing, decimals).text : "No value counts at present"}
        onPress={onToggle}
      >
        <Icon name={pin ? "bookmark" : "bookmark-outline"} size={22} color={pin ? colors.action : colors.muted} />
      </Row>
      {pin && isMeasured && (
        <Button
          size="compact"
          tone="neutral"
          icon="flag"
          label={goal || "Set goal"}
          accessibilityHint={`For ${thing.title}`}
          onPress={onGoal}
          style={styles.goal}
        />
      )}
    </View>
  );
}

function PinList({ person, history, onGoal }) {
  const { togglePin } = usePersonActions();
  // Rows keep their places while the list is open.
  const [atFirst] = useState(person.pins);
  const latest = history.map((values) => values.at(-1));
  const things = sort(
    [...latest, ...person.pins.filter((pin) => !pinOf(latest, pin))],
    (thing) => !pinOf(atFirst, thing),
    ({ isResult, name }) => Boolean(name) && !isResult,
  );
  return things.map((thing) => (
    <PinRow
      key={thing.key}
      thing={thing}
      pin={pinOf(person.pins, thing)}
      onToggle={() => togglePin(person, thing)}
      onGoal={() => onGoal(thing)}
    />
  ));
}

/** Everything that has been measured on a person, to pin it and give it a goal. */
export default function PinsModal({ personId, onClose }) {
  const { person, history, error } = usePerson(personId);
  const [aimed, setAimed] = useState(null);
  if (!person && !error) return null;
  return (
    <>
      <ChooserModal
        title="Pins and goals"
        message={`Pin up to ${MOST_PINS} to lead the summary and reports.`}
        closeLabel="Done"
        onClose={onClose}
      >
        {error && <Hint tone="caution">{messageFor(error)}</Hint>}
        {person && <PinList person={person} history={history} onGoal={setAimed} />}
      </ChooserModal>
      {aimed && person && <GoalModal person={person} value={aimed} onClose={() => setAimed(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, backgroundColor: colors.card },
  goal: { marginHorizontal: space.m, marginBottom: space.m },
});
