import { deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";

const named = (name) => ({
  /** The same service on another file. */
  named,

  /** Where expo-sqlite keeps the file, under the documents folder. */
  path: `SQLite/${name}`,

  async open() {
    // Android can start the app again in a living process. A shared connection would die with its first holder.
    const connection = await openDatabaseAsync(name, { useNewConnection: true });
    return {
      exec: (script) => connection.execAsync(script),
      run: (sql, params) => connection.runAsync(sql, params),
      all: (sql, params) => connection.getAllAsync(sql, params),
      close: () => connection.closeAsync(),
    };
  },

  discard: () => deleteDatabaseAsync(name),
});

export const database = named("stanceline.db");
