import { database as phoneDatabase } from "../../src/device/database";
import { simulation } from "../simulation";

/** The real SQLite, which takes no new or changed row while the dev drawer says that storage is full. */
export const database = {
  ...phoneDatabase,

  async open() {
    const connection = await phoneDatabase.open();
    return {
      ...connection,
      async run(sql, params) {
        if (simulation.getState().storageFull && sql.startsWith("INSERT")) throw new Error("database or disk is full");
        return connection.run(sql, params);
      },
    };
  },
};
