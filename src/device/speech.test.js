import { voice } from "../../test/phone/expoSpeech";
import { speech } from "./speech";

jest.mock("expo-speech", () => require("../../test/phone/expoSpeech"));

test("words are spoken in English whatever the phone's language, until they are stopped", async () => {
  speech.say("Stand upright");
  expect(voice.queue).toEqual([{ text: "Stand upright", language: "en" }]);
  await speech.stop();
  expect(voice.queue).toEqual([]);
});
