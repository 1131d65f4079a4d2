import { database as phoneDatabase } from "../../src/device/database";
import { simulation } from "../simulation";

// Settings still fit, since a deletion writes one and must work on a full phone.
const SAVES_RECORD = /^INSERT INTO (?!settings )/;

let handedOver;

/** A page that is reloaded in the middle of a statement keeps SQLite's files locked for some seconds more. */
function previousPageGone() {
  const worker = new Worker(new URL("./releaseWorker", window.location.href));
  return new Promise((resolve) => (worker.onmessage = worker.onerror = resolve)).finally(() => worker.terminate());
}

/** The real SQLite, which takes no new or changed record while the dev drawer says that storage is full. */
export const database = {
  ...phoneDatabase,

  async open() {
    await (handedOver ??= previousPageGone());
    const connection = await phoneDatabase.open();
    return {
      ...connection,
      async run(sql, params) {
        if (simulation.getState().storageFull && SAVES_RECORD.test(sql)) throw new Error("database or disk is full");
        return connection.run(sql, params);
      },
    };
  },
};
