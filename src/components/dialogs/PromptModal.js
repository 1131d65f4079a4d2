import { useState } from "react";
import useDialogs from "../../state/useDialogs";
import { messageFor } from "../../utils/errors";
import ActionRow from "../ui/ActionRow";
import Button from "../ui/Button";
import Dialog from "../ui/Dialog";
import TextField from "../ui/TextField";

/** Asks for text. It stays open, with the cause beside the field, until `save(text)` succeeds, so no typing is lost. */
export default function PromptModal({ title, message, value, confirmLabel = "Save", save, onAnswer, ...rest }) {
  const { children, ...field } = rest;
  const dialogs = useDialogs();
  const initial = value ?? "";
  const [text, setText] = useState(initial);
  const [error, setError] = useState(null);
  const [saving, setSaving] = useState(false);

  async function submit() {
    if (saving) return;
    setSaving(true);
    try {
      await save?.(text.trim());
      onAnswer(text.trim());
    } catch (failure) {
      setError(messageFor(failure));
      setSaving(false);
    }
  }

  async function dismiss() {
    if (text === initial || (await dialogs.confirmDiscard())) onAnswer(undefined);
  }

  const buttons = (
    <ActionRow>
      <Button label="Cancel" tone="neutral" onPress={() => onAnswer(undefined)} />
      <Button label={confirmLabel} onPress={submit} />
    </ActionRow>
  );
  return (
    <Dialog title={title} message={message} onClose={dismiss} buttons={buttons}>
      <TextField
        autoFocus
        value={text}
        error={error}
        onChangeText={setText}
        onSubmitEditing={field.multiline ? undefined : submit}
        {...field}
      />
      {children}
    </Dialog>
  );
}
