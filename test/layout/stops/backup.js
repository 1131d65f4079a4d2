import { screen } from "@testing-library/react-native";
import { disk, File } from "../../phone/expoFileSystem";
import { addPerson } from "../records";

export async function backUpAndRestore({ app, press, see }) {
  await addPerson(app);
  app.device.sharing.share.mockImplementationOnce(async (uri) => (disk.picked = new File(uri).bytesSync()));
  await press("Settings", "Backup and restore", "Back up", "Share", "Yes, it is saved", "Restore from a backup");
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
