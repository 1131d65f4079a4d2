import { useRef, useState } from "react";
import { messageFor } from "../../utils/errors";
import ActionRow from "../ui/ActionRow";
import Button from "../ui/Button";
import Dialog from "../ui/Dialog";
import TextField from "../ui/TextField";

const LEAST_CHARACTERS = 10;

function problemsWith(password, repeated) {
  if ([...password.trim()].length < LEAST_CHARACTERS) {
    return { password: `Use at least ${LEAST_CHARACTERS} characters. Several words are best.` };
  }
  return password === repeated ? null : { repeated: "The two passwords are not the same." };
}

/**
 * Asks for a password: twice if it `isNew`, and else until `openWith(password)` takes it. Answers `{ password, opened }`,
 * or `{ error }` if the file is at fault. `mayGoWithout()` is asked before it answers with no password.
 */
export default function PasswordModal({ title, message, isNew, openWith, mayGoWithout, onAnswer }) {
  const [typed, setTyped] = useState({ password: "", repeated: "" });
  const [problems, setProblems] = useState(null);
  const [shown, setShown] = useState(false);
  const [opening, setOpening] = useState(false);
  const repeatField = useRef(null);
  const { password, repeated } = typed;

  async function submit() {
    if (opening) return;
    const found = isNew ? problemsWith(password, repeated) : password ? null : { password: "Enter the password." };
    setProblems(found);
    if (found) return;
    setOpening(true);
    try {
      onAnswer({ password, opened: await openWith?.(password) });
    } catch (error) {
      if (error.code !== "wrongPassword") return onAnswer({ error });
      setProblems({ password: messageFor(error) });
      setOpening(false);
    }
  }

  const field = (key) => ({
    ...{ value: typed[key], error: problems?.[key], secureTextEntry: !shown },
    ...{ autoCapitalize: "none", autoCorrect: false, spellCheck: false },
    // With no web domain to file it under, a password that iOS suggested would be saved nowhere.
    autoComplete: isNew ? "off" : "current-password",
    onChangeText: (text) => setTyped((before) => ({ ...before, [key]: text })),
  });
  const cancel = () => onAnswer(undefined);
  const goWithout = async () => (await mayGoWithout()) && onAnswer({ password: null });

  const buttons = (
    <ActionRow>
      <Button label="Cancel" tone="neutral" onPress={cancel} />
      <Button label={isNew ? "Protect" : "Open"} busy={opening} onPress={submit} />
    </ActionRow>
  );
  return (
    <Dialog title={title} message={message} onClose={cancel} onBackdrop={password ? null : cancel} buttons={buttons}>
      <TextField
        autoFocus
        label="Password"
        hint={isNew && `At least ${LEAST_CHARACTERS} characters.`}
        returnKeyType={isNew ? "next" : "done"}
        submitBehavior="submit"
        onSubmitEditing={isNew ? () => repeatField.current.focus() : submit}
        {...field("password")}
      />
      {isNew && <TextField ref={repeatField} label="Repeat password" onSubmitEditing={submit} {...field("repeated")} />}
      <Button
        label={shown ? "Hide password" : "Show password"}
        icon={shown ? "eye-off-outline" : "eye-outline"}
        tone="plain"
        size="compact"
        onPress={() => setShown(!shown)}
      />
      {isNew && <Button label="Use no password" tone="plainDanger" size="compact" onPress={goWithout} />}
    </Dialog>
  );
}
