import { typeInto } from "../../../test/phone/textInput";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { useState } from "react";
import { TextInput } from "react-native";
import { AppContext } from "../../state/AppContext";
import Dialog from "./Dialog";
import ModalHost from "./ModalHost";
import SearchField from "./SearchField";
import TextField from "./TextField";

const APP = { device: { haptics: { light() {} } } };

function Form({ field }) {
  const [text, setText] = useState("Knee");
  return <Dialog title={`“${text}”`}>{field(text, setText)}</Dialog>;
}

function inDialog(field) {
  render(
    <AppContext value={APP}>
      <ModalHost>
        <Form field={field} />
      </ModalHost>
    </AppContext>,
  );
  return screen.getByLabelText("Name");
}

test("a bare input in a dialog has each keystroke undone and redone", async () => {
  const input = inDialog((text, set) => <TextInput aria-label="Name" value={text} onChangeText={set} />);
  expect(await typeInto(input, "Knee ", "Knee l")).toEqual(["Knee", "Knee ", "Knee ", "Knee l"]);
});

test.each([
  ["a text field", (text, set) => <TextField label="Name" value={text} onChangeText={set} />],
  ["a note", (text, set) => <TextField multiline label="Name" value={text} onChangeText={set} />],
  ["a search", (text, set) => <SearchField label="Name" value={text} onChange={set} />],
])("nothing is written back to %s in a dialog while typing", async (_, field) => {
  expect(await typeInto(inDialog(field), "Knee ", "Knee l", "Knee ", "Knee r")).toEqual([]);
  expect(screen.getByRole("heading")).toHaveTextContent("“Knee r”");
});

test("a field still takes a value that the app sets", async () => {
  const input = inDialog((text, set) => <SearchField label="Name" value={text} onChange={set} />);
  await typeInto(input, "Knee l");
  fireEvent.press(screen.getByRole("button", { name: "Clear search" }));
  expect(input).toHaveProp("text", "");
});
