import { deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";

const NAME = "stanceline.db";

export const database = {
  /** Where expo-sqlite keeps the file, under the documents folder. */
  path: `SQLite/${NAME}`,

  async open() {
    // Android can start the app again in a living process. A shared connection would die with its first holder.
    const connection = await openDatabaseAsync(NAME, { useNewConnection: true });
    return {
      exec: (script) => connection.execAsync(script),
      run: (sql, params) => connection.runAsync(sql, params),
      all: (sql, params) => connection.getAllAsync(sql, params),
      close: () => connection.closeAsync(),
    };
  },

  discard: () => deleteDatabaseAsync(NAME),
};
