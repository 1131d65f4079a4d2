import { board } from "../../test/phone/expoClipboard";
import { clipboard } from "./clipboard";

jest.mock("expo-clipboard", () => require("../../test/phone/expoClipboard"));

test("text reaches the clipboard as it is", async () => {
  await clipboard.copy("Right knee 3–112°\n<b>");
  expect(board.text).toBe("Right knee 3–112°\n<b>");
});
