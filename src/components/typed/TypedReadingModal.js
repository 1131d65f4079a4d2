import { useState } from "react";
import { trialOf, trialTitle } from "../../bodyTests/catalog";
import { parseDegrees, sidesOfZero, TYPED_TESTS, typedProblem } from "../../bodyTests/typed";
import { useApp } from "../../state/AppContext";
import useDialogs from "../../state/useDialogs";
import { formatDate } from "../../utils/dates";
import { messageFor } from "../../utils/errors";
import DateModal from "../library/DateModal";
import TestChooserModal from "../named/TestChooserModal";
import TrialPicture from "../named/TrialPicture";
import ActionRow from "../ui/ActionRow";
import Button from "../ui/Button";
import Card from "../ui/Card";
import Dialog from "../ui/Dialog";
import IconTile from "../ui/IconTile";
import Pills from "../ui/Pills";
import Row from "../ui/Row";
import TextField, { FieldError } from "../ui/TextField";

const formOf = ({ test = null, testSide = null, degrees, takenAt }) => ({
  ...{ test, testSide, takenAt: takenAt ?? new Date().toISOString() },
  // A phone's number pad may have no minus, and clinicians say the side of zero in words.
  text: degrees === undefined ? "" : String(Math.abs(degrees)),
  side: degrees < 0 ? "below" : "above",
});

/**
 * Corrects or deletes a stored goniometer `reading`, or adds one, of which the test may be known. A new one has a
 * `personId`, or else `save` puts it in its visit. Answers whether anything was written.
 */
export default function TypedReadingModal({ reading, save, onAnswer }) {
  const { storage, device } = useApp();
  const dialogs = useDialogs();
  const [form, setForm] = useState(() => formOf(reading));
  const [asking, setAsking] = useState(reading.test ? null : "test");
  const [saving, setSaving] = useState(false);
  const { test, testSide, takenAt, text, side, problem } = form;
  const trial = test && trialOf(test, testSide);
  const sides = test && sidesOfZero(test);

  function change(patch) {
    setForm((before) => ({ ...before, problem: null, ...patch }));
    setAsking(null);
  }

  async function submit() {
    if (saving) return;
    const degrees = (sides && side === "below" ? -1 : 1) * parseDegrees(text) + 0;
    const fields = { ...reading, test, testSide, takenAt, degrees };
    if (typedProblem(fields)) return change({ problem: typedProblem(fields) });
    setSaving(true);
    try {
      await (save ?? storage.typed.save)(fields);
      device.haptics.success();
      onAnswer(true);
    } catch (failure) {
      change({ problem: { message: messageFor(failure) } });
      setSaving(false);
    }
  }

  async function remove() {
    if (!(await dialogs.confirm({ title: "Delete this reading?", confirmLabel: "Delete", danger: true }))) return;
    await dialogs.run({ failure: "Could not delete the reading" }, async () => {
      await storage.typed.remove(reading.id);
      onAnswer(true);
    });
  }

  if (asking === "date")
    return <DateModal value={takenAt} save={(time) => change({ takenAt: time })} onClose={() => setAsking(null)} />;
  if (asking === "test") {
    return (
      <TestChooserModal
        testsOnly
        title="Which test did you measure?"
        tests={TYPED_TESTS}
        trial={trial}
        onChoose={(chosen) => change({ test: chosen.test, testSide: chosen.testSide })}
        onClose={() => (test ? setAsking(null) : onAnswer(false))}
      />
    );
  }

  const dismiss = async () => (text === formOf(reading).text || (await dialogs.confirmDiscard())) && onAnswer(false);
  const buttons = (
    <ActionRow>
      <Button label="Cancel" tone="neutral" onPress={() => onAnswer(false)} />
      <Button label="Save" onPress={submit} />
    </ActionRow>
  );
  const picture = (
    <IconTile size={44}>
      <TrialPicture trial={trial} size={44} />
    </IconTile>
  );
  // The field comes first, since a small phone's keyboard leaves room for little else.
  return (
    <Dialog wide title={trialTitle(trial)} buttons={buttons} onClose={dismiss}>
      <TextField
        label="Degrees by goniometer"
        autoFocus={!reading.id}
        inputMode="decimal"
        maxLength={6}
        value={text}
        error={problem?.field === "degrees" && problem.message}
        onChangeText={(typed) => change({ text: typed })}
        onSubmitEditing={submit}
      />
      {sides && (
        <Pills
          label="Where it stops"
          options={Object.entries(sides).map(([value, label]) => ({ value, label }))}
          value={side}
          onChange={(chosen) => change({ side: chosen })}
        />
      )}
      {problem && problem.field !== "degrees" && <FieldError>{problem.message}</FieldError>}
      <Card rows>
        <Row start={picture} title="Change test" onPress={() => setAsking("test")} />
        {reading.personId && !reading.visitId && (
          <Row
            icon="calendar"
            title={formatDate(takenAt)}
            accessibilityHint="Changes the date"
            onPress={() => setAsking("date")}
          />
        )}
      </Card>
      {reading.id && <Button label="Delete reading" tone="plainDanger" onPress={remove} />}
    </Dialog>
  );
}
