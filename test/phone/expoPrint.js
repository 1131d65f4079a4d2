import { Platform } from "react-native";
import { cacheFile } from "./expoFileSystem";

const ANDROID_DOCUMENT_BYTES = (20 * 2 ** 20 * 3) / 4;

/** expo-print. `printer.outcome` is "done", "nothing" (iOS drew no data) or a promise that holds the answer back. */
export const printer = { jobs: [], outcome: "done" };

export async function printToFileAsync({ html = "", width = 612, height = 792, textZoom }) {
  const android = Platform.OS === "android";
  if (android && ![width, height].every(Number.isInteger)) throw new Error("Cannot cast 'Double' for field 'width'");
  // The system's font scale, as on a phone that is set to large text.
  printer.jobs.push({ html, width, height, textZoom: android ? (textZoom ?? 130) : 100 });
  const dropped = android && Buffer.byteLength(html) > ANDROID_DOCUMENT_BYTES;
  if ((await printer.outcome) === "nothing") return {};
  return {
    uri: cacheFile("Print", "pdf", dropped ? "%PDF blank" : "%PDF report"),
    numberOfPages: 1,
  };
}
