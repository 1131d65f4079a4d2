import attempt from "lodash/attempt";
import initSqlJs from "sql.js";

let loading;

/** The `database` service on real SQLite in memory. Its file outlives a connection, as on a phone. */
export default function createSqlJsDatabase(fileBytes, load = initSqlJs) {
  let live = null;

  // An open transaction is lost, as in a crash. sql.js cannot export a file that it could not read.
  function disconnect() {
    attempt(() => live.exec("ROLLBACK"));
    attempt(() => (fileBytes = live.export()));
    live?.close();
    live = null;
    return fileBytes;
  }

  return {
    path: "SQLite/test.db",

    async open() {
      const { Database } = await (loading ??= load());
      const connection = new Database(disconnect()?.slice());
      live = connection;
      return {
        exec: async (script) => void connection.exec(script),
        run: async (sql, params) => void connection.run(sql, params),
        async all(sql, params) {
          const rows = [];
          connection.each(sql, params, (row) => rows.push(row));
          return rows;
        },
        close: async () => void disconnect(),
      };
    },

    async discard() {
      disconnect();
      fileBytes = undefined;
    },

    /** Ends the connection and gives the database file. */
    takeFile: disconnect,

    replaceFile(bytes) {
      disconnect();
      fileBytes = bytes;
    },
  };
}
