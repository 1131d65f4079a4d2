import { screen } from "@testing-library/react-native";
import { phoneLock } from "../../phone/expoLock";
import { addAnalyzedVideo, addImage, addPerson } from "../records";

export async function lockAndShowToClient({ app, open, restart, press, see }) {
  await open("Person", { personId: (await addPerson(app)).id });
  await app.storage.people.add({ name: "Ben" });
  await press("More", "Show to client");
  await see("Only your records");
  await press("Unlock", "Back", "Lock these records", "Turn on the lock", "Settings");
  await see("App lock");

  screen.unmount();
  await app.storage.close();
  phoneLock.holder = "stranger";
  await restart();
  await see("Stanceline is locked");
  phoneLock.holder = "owner";
  await press("Unlock");
  await see("Settings");
}

const changesOffered = () =>
  screen.queryAllByRole("button", {
    name: /^(Delete|Label and note|Rename|Rotate|Import|Analyze|Use this|Save|Detect|Set level)/,
  });

export async function clientIsOfferedNoChange({ app, open, press, see }) {
  const { id: personId } = await app.storage.people.add({ name: "Ana" });
  await app.storage.media.update((await addImage(app)).sourceMediaId, { personId });
  await addAnalyzedVideo(app, { personId });
  await open("Person", { personId });
  for (const [names, shown] of [
    [["More", "Show to client", "Measurement images", /^Measurement image, /], "Share"],
    [["Back", "Photos", /^Photo, /], "Angles"],
    [["Back", "Videos", /^Video, /], "Export curve"],
    [["More"], "Hide movement"],
    [["Hide movement"], "Show movement"],
    [["Back", "Compare", /^Choose left/], /^Photo, /],
  ]) {
    await press(...names);
    await see(shown);
    expect(changesOffered().length).toBe(0);
  }
}
