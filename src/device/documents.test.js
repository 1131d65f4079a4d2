import { Platform } from "react-native";
import { disk, resetDisk } from "../../test/phone/expoFileSystem";
import copyPicked from "../backup/copyPicked";
import { CancelledError } from "../utils/errors";
import { documents } from "./documents";
import { files } from "./files";

jest.mock("expo-crypto", () => require("node:crypto"));
jest.mock("expo-file-system", () => require("../../test/phone/expoFileSystem"));

const FOLDERS = { ios: "file:///private/var/mobile/Shared/Backups", android: "content://documents/tree/Backups" };
const BYTES = Uint8Array.of(1, 2, 3, 4);
const NAME = "Stanceline backup Zoë.zip";

const device = { documents, files };
const diskIsFull = () => Promise.reject(new Error("ENOSPC (No space left on device)"));

function runOn(system) {
  beforeEach(() => {
    jest.replaceProperty(Platform, "OS", system);
    resetDisk();
  });
}

describe.each(["ios", "android"])("on %s", (system) => {
  runOn(system);
  const inFolder = () => [...disk.entries].filter(([uri]) => uri.startsWith(FOLDERS[system]));

  test("a picker that is closed gives nothing", async () => {
    expect([await documents.pickFile(), await documents.pickFolder()]).toEqual([null, null]);
  });

  test("only a copy of a picked file is read and deleted", async () => {
    disk.picked = BYTES;

    const uri = await copyPicked(device, await documents.pickFile());
    expect(await files.read(uri)).toEqual(BYTES);
    await files.remove(uri);

    expect([...disk.entries.keys()]).toEqual(system === "android" ? ["content://documents/document/7"] : []);
  });

  test("a file is saved into a picked folder whole or not at all, and never over another", async () => {
    disk.pickedFolder = FOLDERS[system];
    const [folder, uri] = [await documents.pickFolder(), await files.writeTemporary(NAME, BYTES)];

    disk.duringCopy = diskIsFull;
    await expect(documents.saveInto(folder, uri)).rejects.toThrow("ENOSPC");
    expect(inFolder()).toEqual([]);

    disk.duringCopy = null;
    await documents.saveInto(folder, uri);
    await expect(documents.saveInto(folder, uri)).rejects.toThrow("exists");
    expect(inFolder()).toEqual([[`${FOLDERS[system]}/${encodeURI(NAME)}`, BYTES]]);
  });
});

describe("copying a picked file on Android", () => {
  runOn("android");
  beforeEach(() => void (disk.picked = BYTES));
  const copies = () => [...disk.entries.keys()].filter((uri) => uri.startsWith("file:"));
  const settled = () => new Promise((resolve) => setTimeout(resolve));

  test("shows its progress, can be cancelled, and then leaves no copy", async () => {
    const controller = new AbortController();
    const onProgress = jest.fn(() => controller.abort());
    let finish;
    disk.duringCopy = () => new Promise((resolve) => (finish = resolve));

    const copying = copyPicked(device, await documents.pickFile(), { signal: controller.signal, onProgress });
    await expect(copying).rejects.toThrow(CancelledError);
    finish();
    await settled();

    expect([onProgress.mock.calls, copies()]).toEqual([[[0.5]], []]);
  });

  test("is refused without room, and leaves no copy when the disk fills", async () => {
    disk.duringCopy = diskIsFull;
    await expect(copyPicked(device, await documents.pickFile())).rejects.toThrow("ENOSPC");
    disk.freeBytes = 1e6;
    await expect(copyPicked(device, await documents.pickFile())).rejects.toThrow("20 MB is needed and 1 MB is free");
    await settled();

    expect(copies()).toEqual([]);
  });
});
