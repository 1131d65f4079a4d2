import { deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";

const NAME = "stanceline.db";

export const database = {
  /** Where expo-sqlite keeps the file, under the documents folder. */
  path: `SQLite/${NAME}`,

  async open() {
    const connection = await openDatabaseAsync(NAME);
    return {
      exec: (script) => connection.execAsync(script),
      run: (sql, params) => connection.runAsync(sql, params),
      all: (sql, params) => connection.getAllAsync(sql, params),
      close: () => connection.closeAsync(),
    };
  },

  discard: () => deleteDatabaseAsync(NAME),
};
