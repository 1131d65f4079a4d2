import { screen } from "@testing-library/react-native";
import { disk, File } from "../../phone/expoFileSystem";
import { addPerson } from "../records";

export async function backUpAndRestore({ app, press, see, type }) {
  await addPerson(app);
  app.device.sharing.share.mockImplementationOnce(async (uri) => (disk.picked = new File(uri).bytesSync()));
  await press("Settings", "Backup and restore", "Back up", "Protect");
  await see(/^Use at least/);
  for (const field of ["Password", "Repeat password"]) await type(field, "four words or more");
  await press("Protect", "Share", "Yes, it is saved", "Restore from a backup");
  await see("This backup is protected");
  await type("Password", "four words or more");
  await press("Open");
  await see("OK");
}

export async function recovery({ app, restart, press, see }) {
  await addPerson(app);
  screen.unmount();
  await app.storage.close();
  await app.device.database.discard();
  await restart();
  await press("Rebuild the Library");
  await see("Cancel");
}
