// expo-sqlite's async API on real SQLite, which is the same on iOS and Android.
import createSqlJsDatabase from "../storage/sqlJsDatabase";

/** The database files by name. Clear it for a fresh install. */
export const databases = new Map();

export async function openDatabaseAsync(name) {
  if (!databases.has(name)) databases.set(name, createSqlJsDatabase());
  const { exec, run, all, close } = await databases.get(name).open();
  return { execAsync: exec, runAsync: run, getAllAsync: all, closeAsync: close };
}

export async function deleteDatabaseAsync(name) {
  if (!databases.delete(name)) throw new Error(`Database '${name}' not found`);
}
