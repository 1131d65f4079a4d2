import { screen } from "@testing-library/react-native";
import { phoneLock } from "../../phone/expoLock";
import { addPerson } from "../records";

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
