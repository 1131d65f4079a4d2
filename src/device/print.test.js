import { getLocales } from "expo-localization";
import { Platform } from "react-native";
import { disk, resetDisk } from "../../test/phone/expoFileSystem";
import { printer } from "../../test/phone/expoPrint";
import { A4, paperFor } from "../reports/paper";
import printReport, { PRINT_LIMIT_MS } from "../reports/printReport";
import { CancelledError } from "../utils/errors";
import { files } from "./files";
import { print } from "./print";

jest.mock("expo-crypto", () => require("node:crypto"));
jest.mock("expo-file-system", () => require("../../test/phone/expoFileSystem"));
jest.mock("expo-localization", () => ({ getLocales: jest.fn() }));
jest.mock("expo-print", () => require("../../test/phone/expoPrint"));

const printOne = (job) =>
  printReport({ print, files }, { html: "<p>", paper: A4, nameParts: ["Zoë", "visit"], ...job });
const pdfsOnDisk = () => [...disk.entries.keys()].filter((uri) => uri.endsWith(".pdf"));

test.each([
  ["US", "Letter"],
  ["CA", "Letter"],
  ["MX", "Letter"],
  ["GB", "A4"],
  ["JP", "A4"],
  [null, "A4"],
])("a phone in region %s prints on %s", (regionCode, name) => {
  getLocales.mockReturnValue([{ languageTag: "en-US", regionCode }]);
  expect(paperFor(print.region()).name).toBe(name);
});

describe.each(["ios", "android"])("on %s", (os) => {
  beforeEach(() => {
    jest.replaceProperty(Platform, "OS", os);
    jest.useRealTimers();
    Object.assign(printer, { jobs: [], outcome: "done" });
    resetDisk();
  });

  test("a report becomes one readably named PDF, on its paper and at its own type size", async () => {
    const { uri, name } = await printOne();
    expect(name).toBe("Zoë visit.pdf");
    expect(decodeURIComponent(uri)).toMatch(/^file:.*\/Zoë visit\.pdf$/);
    expect(Buffer.from(await files.read(uri)).toString()).toBe("%PDF report");
    expect(pdfsOnDisk()).toHaveLength(1);
    expect(printer.jobs).toEqual([{ html: "<p>", width: 595, height: 842, textZoom: 100 }]);
  });

  test("Cancel answers at once, and the PDF that comes later is deleted", async () => {
    let finish;
    printer.outcome = new Promise((resolve) => (finish = resolve));
    const controller = new AbortController();
    const printing = printOne({ signal: controller.signal });
    controller.abort();
    await expect(printing).rejects.toThrow(CancelledError);
    finish();
    await new Promise(setImmediate);
    expect(printer.jobs).toHaveLength(1);
    expect(pdfsOnDisk()).toEqual([]);
  });

  test("a web view that never answers, or draws nothing, is a failure", async () => {
    printer.outcome = "nothing";
    await expect(printOne()).rejects.toThrow("not written");

    jest.useFakeTimers();
    printer.outcome = new Promise(() => {});
    const printing = printOne();
    jest.advanceTimersByTime(PRINT_LIMIT_MS);
    await expect(printing).rejects.toThrow("took too long");
  });

  test("a document that would print blank is refused", async () => {
    await expect(printOne({ html: "x".repeat(16e6) })).rejects.toThrow("too much for one PDF");
  });
});
