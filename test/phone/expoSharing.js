import { Platform } from "react-native";

/** expo-sharing. Each sheet that was opened stays open until the test calls its `close`. */
export const sheets = [];

export const isAvailableAsync = async () => true;

export async function shareAsync(uri, options = {}) {
  if (Platform.OS === "android") {
    if (sheets.some(({ open }) => open)) throw new Error("Another share request is being processed now.");
    if (!uri.startsWith("file://")) throw new Error("Only local file URLs are supported");
  }
  const sheet = { uri, ...options, open: true };
  await new Promise((close) => sheets.push(Object.assign(sheet, { close })));
  sheet.open = false;
}
