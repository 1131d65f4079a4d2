/** @jest-environment @shopify/react-native-skia/jestEnv.js */
import "@shopify/react-native-skia/jestSetup";
// Loading Skia here keeps its first, slow transform out of the tests' time limit.
import "@shopify/react-native-skia";
import { Platform } from "react-native";
import sharp from "sharp";
import createTestStorage, { plainJpeg } from "../../test/createTestStorage";
import { cacheFile, disk, resetDisk } from "../../test/phone/expoFileSystem";
import { diskCache, held } from "../../test/phone/expoImage";
import { encoder } from "../../test/phone/expoImageManipulator";
import { gallery } from "../../test/phone/expoImagePicker";
import { databases } from "../../test/phone/expoSqlite";
import { backUp } from "../../test/storage/backupFiles";
import { exerciseFiles, FILES_CONTRACT } from "../../test/storage/filesContract";
import { expectWhole } from "../../test/storage/inspectStorage";
import createMemoryFiles from "../../test/storage/memoryFiles";
import copyPicked from "../backup/copyPicked";
import openBackup from "../backup/openBackup";
import createImporter from "../state/library/createImporter";
import { database } from "./database";
import { documents } from "./documents";
import { files } from "./files";
import { ids } from "./ids";
import { resizer } from "./resizer";
import { picker } from "./picker";

jest.mock("expo-crypto", () => require("node:crypto"));
jest.mock("expo-file-system", () => require("../../test/phone/expoFileSystem"));
jest.mock("expo-image", () => require("../../test/phone/expoImage"));
jest.mock("expo-image-manipulator", () => require("../../test/phone/expoImageManipulator"));
jest.mock("expo-image-picker", () => require("../../test/phone/expoImagePicker"));
jest.mock("expo-sqlite", () => require("../../test/phone/expoSqlite"));

async function startApp() {
  const app = await createTestStorage({ database, files, ids, resizer, picker });
  const dialogs = { run: (_, task) => task(), confirm: jest.fn(async () => true) };
  const navigation = { navigate: jest.fn() };
  return { ...app, dialogs, navigation, ...createImporter({ ...app, dialogs, navigation }) };
}

test("the tests' files keep the files contract", async () => {
  expect(await exerciseFiles(createMemoryFiles())).toEqual(FILES_CONTRACT);
});

describe.each(["ios", "android"])("on %s", (system) => {
  beforeEach(() => {
    jest.replaceProperty(Platform, "OS", system);
    resetDisk();
    databases.clear();
    encoder.diskFills = false;
    Object.assign(gallery, { choices: [], opened: [] });
  });

  afterEach(() => expect([disk.openHandles, held.size]).toEqual([0, 0]));

  test("files keep the files contract", async () => {
    expect(await exerciseFiles(files)).toEqual(FILES_CONTRACT);
  });

  test("a double tap imports once, upright and bounded, and the picker's copy goes", async () => {
    const app = await startApp();
    const turned = sharp(await plainJpeg({ width: 4000, height: 400 })).withMetadata({ orientation: 6 });
    gallery.choices = [{ bytes: await turned.toBuffer() }];

    const [photo] = await Promise.all([app.importMedia(), app.importMedia()]);

    expect(gallery.opened).toEqual([{ mediaTypes: ["images", "videos"], shouldDownloadFromNetwork: true }]);
    expect(photo).toMatchObject({ width: 300, height: 3000 });
    expect(app.navigation.navigate.mock.calls).toEqual([["Measure", { mediaId: photo.id }]]);
    expect([...disk.entries.keys()]).toEqual([photo.uri, photo.thumbnailUri]);
  });

  test("a refusal is explained and the picker shown again; another failure names the cloud", async () => {
    const app = await startApp();
    gallery.choices = [new Error("User rejected permissions"), null, new Error("Failed to read picked image")];

    expect(await app.importMedia()).toBeUndefined();
    expect([app.dialogs.confirm.mock.calls.length, gallery.opened.length]).toEqual([1, 2]);
    await expect(app.importMedia()).rejects.toThrow("cloud");
  });

  test("only Android hands over a choice that was made while the app was closed", async () => {
    gallery.interrupted = { bytes: await plainJpeg() };
    const app = await startApp();

    await app.finishInterrupted();
    await app.finishInterrupted();

    expect(await app.storage.library.count({ type: "photo" })).toBe(system === "android" ? 1 : 0);
  });

  test("several photos are picked at once, and wait for their person if Android closed the app meanwhile", async () => {
    const app = await startApp();
    const chosen = [{ bytes: await plainJpeg(), fileName: "IMG_1.HEIC" }, { bytes: await plainJpeg() }];
    Object.assign(gallery, { choices: [chosen], interrupted: chosen });
    const assets = [{ name: "IMG_1.HEIC" }, { name: undefined }];

    expect(await app.pickSeveral()).toMatchObject(assets);
    await app.finishInterrupted();

    expect(gallery.opened).toMatchObject([{ mediaTypes: ["images"], selectionLimit: 100 }]);
    expect(app.navigation.navigate.mock.calls).toMatchObject(
      system === "ios" ? [] : [["ImportSeveral", { waiting: assets }]],
    );
    expect(await app.storage.library.count({ type: "photo" })).toBe(0);
  });

  test("an import is undated unless its file or the caller knows the date", async () => {
    const app = await startApp();
    const capturedAt = "2026-03-04T09:30:00.000Z";
    const tags = {
      IFD2: { DateTimeOriginal: "2026:03:04 09:30:00", OffsetTimeOriginal: "+00:00", FocalLengthIn35mmFilm: "26" },
    };
    const bare = await plainJpeg();
    gallery.choices = [{ bytes: bare }, { bytes: bare }, { bytes: await sharp(bare).withExif(tags).toBuffer() }];

    expect(await app.importMedia()).toMatchObject({ undated: true, fovDeg: null });
    expect(await app.importMedia({ fields: { capturedAt } })).toMatchObject({ undated: false, capturedAt });
    expect(await app.importMedia()).toMatchObject({ undated: false, capturedAt, fovDeg: expect.closeTo(67.3, 1) });
  });

  test.each(["png", "webp", "avif"])("what is transparent in a %s becomes white", async (format) => {
    const app = await startApp();
    const cutOut = sharp(await plainJpeg({ width: 32, height: 32, background: "black" }))
      .ensureAlpha()
      .extend({ left: 32, background: "#0000" });
    gallery.choices = [{ bytes: await cutOut.toFormat(format).toBuffer() }];

    const photo = await app.importMedia();

    const greys = await sharp(Buffer.from(await files.read(photo.uri)))
      .greyscale()
      .raw()
      .toBuffer();
    expect([photo.width, photo.height, greys[0], greys[63]]).toEqual([64, 32, 255, 0]);
    expect([...disk.entries.keys()]).toEqual([photo.uri, photo.thumbnailUri]);
  });

  test("a GIF is imported on iOS, and on Android refused by name", async () => {
    const app = await startApp();
    const gif = sharp(await plainJpeg()).gif();
    gallery.choices = [{ bytes: await gif.toBuffer() }];

    const outcome = await app.importMedia().catch((error) => error);

    expect(outcome).toMatchObject(system === "ios" ? { type: "photo" } : { message: expect.stringContaining("GIF") });
  });

  test("a disk that fills under the encoder gives a message and leaves nothing", async () => {
    const app = await startApp();
    gallery.choices = [{ bytes: await plainJpeg() }];
    encoder.diskFills = true;

    await expect(app.importMedia()).rejects.toThrow("Storage is full");

    expect(disk.entries.size).toBe(0);
  });

  test("a deletion clears the libraries' copies, and leaves the fonts and models", async () => {
    const app = await startApp();
    const photo = await app.addPhoto();
    for (const folder of ["ImagePicker", "Print", "VideoThumbnails"]) cacheFile(folder, "jpg", "copy");
    const model = cacheFile("ExponentAsset", "tflite", "model");

    await app.storage.media.remove(photo.id);

    expect([...disk.entries.keys(), ...diskCache]).toEqual([model]);
  });

  test("a picked backup restores", async () => {
    const app = await startApp();
    const photo = await app.addPhoto();
    const before = await expectWhole(app);
    [disk.picked] = await backUp(app);
    await app.storage.media.remove(photo.id);

    const uri = await copyPicked({ documents, files }, await documents.pickFile());
    await (await openBackup(app, uri)).restore();

    expect(await expectWhole(app)).toMatchObject({ media: before.media, files: before.files });
  });
});
