// Import first. React Native's real TextInput, in place of Jest's, over a native field that notes what it is told.
import { act } from "@testing-library/react-native";

const mockWritten = [];

jest.mock("react-native/Libraries/Components/TextInput/TextInput", () =>
  jest.requireActual("react-native/Libraries/Components/TextInput/TextInput"),
);
jest.mock("react-native/Libraries/ReactNative/RendererProxy", () => ({
  ...jest.requireActual("react-native/Libraries/ReactNative/RendererImplementation"),
  dispatchCommand(view, command, [, text]) {
    if (command === "setTextAndSelection") mockWritten.push(text);
  },
}));

let eventCount = 0;

/** Reports each of `texts` from the native `field`, as keystrokes do. Gives the texts that were written back to it. */
export async function typeInto(field, ...texts) {
  mockWritten.length = 0;
  for (const text of texts) {
    await act(async () => field.props.onChange({ nativeEvent: { text, eventCount: ++eventCount } }));
  }
  return [...mockWritten];
}
