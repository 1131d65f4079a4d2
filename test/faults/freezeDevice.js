import { createTestDevice } from "../createTestStorage";
import createMemoryFiles from "../storage/memoryFiles";
import createSqlJsDatabase from "../storage/sqlJsDatabase";

/** Cuts a test device's power. Gives a function that makes a new device from what was on its disk at that moment. */
export default function freezeDevice({ files, database }) {
  const entries = [...files.disk.entries];
  const databaseFile = database.takeFile();
  return () =>
    createTestDevice({ files: createMemoryFiles(new Map(entries)), database: createSqlJsDatabase(databaseFile) });
}
