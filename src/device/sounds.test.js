jest.mock("expo-audio", () => require("../../test/phone/expoAudio"));

describe.each(["ios", "android"])("sounds on %s", (os) => {
  let sounds, speaker;

  beforeEach(() => {
    jest.resetModules();
    jest.doMock("react-native", () => ({ Platform: { OS: os } }));
    ({ speaker } = require("../../test/phone/expoAudio"));
    ({ sounds } = require("./sounds"));
  });

  test("every beep is heard in silent mode, with recording off", async () => {
    for (const name of ["tick", "tick", "go", "turn", "again", "done"]) await sounds.play(name);
    expect(speaker.heard).toHaveLength(6);
    expect(speaker.mode.allowsRecording).toBe(false);
  });

  test("a beep that is refused during a call stops nothing", async () => {
    speaker.inCall = true;
    await sounds.play("tick");
    speaker.inCall = false;
    await sounds.play("tick");
    expect(speaker.heard).toHaveLength(1);
  });
});
