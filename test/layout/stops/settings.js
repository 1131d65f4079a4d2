import { act } from "@testing-library/react-native";

export async function helpAndLicences({ press, see }) {
  await press("Settings", "Help", "Start a visit", "Done", "About", "Licences", /^BlazePose/);
  await see("Done");
}

export async function busyAndFailed({ app, press, see }) {
  const { run } = app.stores.dialogs.getState().actions;
  const halfDone = ({ signal, onProgress }) =>
    new Promise((_, reject) => {
      onProgress(0.5, "Photo 12 of 24");
      signal.addEventListener("abort", () => reject(new Error("ENOSPC")));
    });
  act(() => void run({ busy: "Making the backup", failure: "Could not back up", cancellable: true }, halfDone));
  await press("Cancel");
  await see("Could not back up");
}
