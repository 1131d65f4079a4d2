import { waitFor } from "@testing-library/react-native";
import { Platform } from "react-native";
import { library, resetLibrary } from "../../../test/phone/expoMediaLibrary";
import { sheets } from "../../../test/phone/expoSharing";
import { photoLibrary } from "../../device/photoLibrary";
import { sharing } from "../../device/sharing";
import { fileName } from "../../utils/fileName";
import createDialogStore from "../createDialogStore";
import createSharing from "./createSharing";

jest.mock("expo-media-library", () => require("../../../test/phone/expoMediaLibrary"));
jest.mock("expo-sharing", () => require("../../../test/phone/expoSharing"));

const IMAGE = { uri: "file:///documents/images/1b9d.jpg", name: fileName(["Zoë's knee!"], "jpg") };
const COPY = "file:///cache/Zo%C3%ABs%20knee.jpg";

function setUp(changes) {
  const copies = new Set();
  const files = {
    async copyToTemporary(uri, name) {
      const copy = `file:///cache/${encodeURIComponent(name)}`;
      copies.add(copy);
      return copy;
    },
    remove: async (uri) => copies.delete(uri),
  };
  const dialogs = createDialogStore();
  async function nextDialog() {
    await waitFor(() => expect(dialogs.getState().open).toHaveLength(1));
    return dialogs.getState().open[0].props;
  }
  const device = { files, sharing, photoLibrary, ...changes };
  return { copies, dialogs, nextDialog, ...createSharing(device, dialogs.getState().actions) };
}

async function closeSheet() {
  await waitFor(() => expect(sheets).toHaveLength(1));
  sheets[0].close();
}

describe.each(["ios", "android"])("on %s", (os) => {
  beforeEach(() => {
    jest.replaceProperty(Platform, "OS", os);
    sheets.length = 0;
    resetLibrary();
  });

  test("a double tap opens one sheet, on a readable name, and claims no success", async () => {
    const { shareFile, dialogs } = setUp();
    expect(await Promise.all([shareFile(IMAGE), shareFile(IMAGE), closeSheet()])).toEqual([true, false, undefined]);
    expect(sheets).toMatchObject([{ uri: COPY, mimeType: "image/jpeg" }]);
    expect(dialogs.getState()).toMatchObject({ open: [], shownToast: null });
  });

  test("a file that has its name already is not copied", async () => {
    const { shareFile, copies } = setUp();
    const backup = { uri: "file:///cache/My%20backup.zip", name: "My backup.zip" };
    await Promise.all([shareFile(backup), closeSheet()]);
    expect(sheets).toMatchObject([{ uri: backup.uri, mimeType: "application/zip" }]);
    expect(copies.size).toBe(0);
  });

  test("unavailable sharing says so", async () => {
    const { shareFile, nextDialog } = setUp({ sharing: { ...sharing, isAvailable: async () => false } });
    expect(await shareFile(IMAGE)).toBe(false);
    expect((await nextDialog()).message).toBe("Sharing is not available on this device.");
    expect(sheets).toEqual([]);
  });

  test("full storage is named, whether or not the system says so", async () => {
    const failing = (message) => () => Promise.reject(new Error(message));
    const files = { copyToTemporary: async () => COPY, remove: async () => {}, freeBytes: async () => 0 };
    const noCopy = { files: { copyToTemporary: failing("write failed: ENOSPC"), freeBytes: async () => 1e9 } };
    const noReason = { files, photoLibrary: { add: failing("Unable to create an asset") } };
    for (const [way, changes] of [
      ["shareFile", noCopy],
      ["exportToPhotos", noCopy],
      ["exportToPhotos", noReason],
    ]) {
      const { nextDialog, ...ways } = setUp(changes);
      expect(await ways[way](IMAGE)).toBe(false);
      expect((await nextDialog()).message).toMatch(/^Storage is full/);
    }
  });

  test("exporting adds one photo, never asks to read the library, and leaves no copy", async () => {
    const { exportToPhotos, copies, dialogs } = setUp();
    await Promise.all([exportToPhotos(IMAGE), exportToPhotos(IMAGE)]);
    expect(library).toMatchObject({ assets: [COPY], prompts: os === "ios" ? ["add"] : [] });
    expect(copies.size).toBe(0);
    expect(dialogs.getState().shownToast.text).toBe("Exported to Photos");
  });

  test("a double tap exports once however quick the export is, and a later tap exports again", async () => {
    const { exportToPhotos } = setUp();
    const clock = jest.spyOn(Date, "now");
    const results = [];
    for (const now of [0, 200, 2000]) {
      clock.mockReturnValue(now);
      results.push(await exportToPhotos(IMAGE));
    }
    clock.mockRestore();
    expect([results, library.assets.length]).toEqual([[true, false, true], 2]);
  });

  test("a refused permission offers Share", async () => {
    Object.assign(library, { allows: false, apiLevel: 29 });
    const { exportToPhotos, nextDialog } = setUp();
    const exported = exportToPhotos(IMAGE);
    const { buttons, onAnswer } = await nextDialog();
    onAnswer(buttons.find(({ label }) => label === "Share").value);
    await closeSheet();
    expect(await exported).toBe(false);
    expect([library.assets, sheets[0].uri]).toEqual([[], COPY]);
  });
});
