// expo-sqlite's async API on real SQLite.
import { Platform } from "react-native";
import createSqlJsDatabase from "../storage/sqlJsDatabase";

/** The database files by name. Clear it for a fresh install. */
export const databases = new Map();
const leftOpen = new WeakSet();

const released = () => Promise.reject(new Error("java.lang.NullPointerException"));

export async function openDatabaseAsync(name, { useNewConnection } = {}) {
  if (!databases.has(name)) databases.set(name, createSqlJsDatabase());
  const file = databases.get(name);
  // Android hands out the connection that was left open, and releases it when its first holder is garbage collected.
  if (Platform.OS === "android" && leftOpen.has(file) && !useNewConnection) {
    return { execAsync: released, runAsync: released, getAllAsync: released, closeAsync: released };
  }
  leftOpen.add(file);
  const { exec, run, all, close } = await file.open();
  const closeAsync = () => close().then(() => void leftOpen.delete(file));
  return { execAsync: exec, runAsync: run, getAllAsync: all, closeAsync };
}

export async function deleteDatabaseAsync(name) {
  if (!databases.delete(name)) throw new Error(`Database '${name}' not found`);
}
