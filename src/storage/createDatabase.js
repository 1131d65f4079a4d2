import { Mutex } from "async-mutex";
import { explainIfDamaged } from "./health";
import { explainIfFull } from "./space";
import { createSql } from "./sql";

/** Takes turns on the one connection, so that no query lands inside another caller's transaction. */
export default function createDatabase(connection, files) {
  const sql = createSql(connection);
  const turn = new Mutex();
  const listeners = new Set();
  let idleSince = performance.now();

  const inTurn = (work) =>
    turn
      .runExclusive(work)
      .finally(() => (idleSince = performance.now()))
      .catch(async (error) => {
        throw await explainIfDamaged(explainIfFull(error), files);
      });

  async function transaction(work) {
    try {
      await connection.exec("BEGIN IMMEDIATE");
      const result = await work(sql);
      await connection.exec("COMMIT");
      return result;
    } catch (error) {
      // After some errors SQLite has rolled back by itself, and refuses to do it again.
      await connection.exec("ROLLBACK").catch(() => {});
      throw error;
    }
  }

  return {
    read: (work) => inTurn(() => work(sql)),

    /**
     * Runs `work` in a transaction. `afterwards` runs on commit and on rollback, before anyone else reads. Listeners
     * are given the `change`, where a write can say how little it touches.
     */
    async write(work, { afterwards, change = {} } = {}) {
      const result = await inTurn(() => transaction(work).finally(() => afterwards?.(sql)));
      for (const listener of [...listeners]) listener(change);
      return result;
    },

    /** How long ago the last query ended. */
    idleMs: () => (turn.isLocked() ? 0 : performance.now() - idleSince),

    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },

    close: () => turn.runExclusive(() => connection.close()),
  };
}
