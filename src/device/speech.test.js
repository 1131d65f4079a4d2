import { Platform } from "react-native";
import { voice } from "../../test/phone/expoSpeech";
import { speech } from "./speech";

jest.mock("expo-speech", () => require("../../test/phone/expoSpeech"));

describe.each([
  ["ios", "com.apple.voice.compact.en-US.Samantha"],
  ["android", "en-us-x-iob-local"],
])("on %s", (os, identifier) => {
  beforeEach(() => {
    jest.replaceProperty(Platform, "OS", os);
    Object.assign(voice, { queue: [], installed: () => true });
  });

  test("words are spoken by an English voice on the phone, whatever its language, until they are stopped", async () => {
    expect(await speech.say("Stand upright")).toBe(true);
    expect(voice.queue).toEqual([{ text: "Stand upright", identifier }]);
    await Promise.all([speech.say("Finished"), speech.stop()]);
    expect(voice.queue).toEqual([]);
  });

  test("nothing is spoken where the only English voices may need the network", async () => {
    voice.installed = (one) => /^de|-(network|language)$/.test(`${one.language} ${one.identifier}`);
    expect([await speech.say("Stand upright"), voice.queue]).toEqual([false, []]);
  });
});
