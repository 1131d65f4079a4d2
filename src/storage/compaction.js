// secure_delete blanks a deleted row at once, but not the copies that SQLite left in the unused middle of a page when it
// once moved the row to another. No statement reaches those, short of VACUUM. That rewrites the whole file, holds up every
// query meanwhile and cannot be interrupted, so it waits for a moment at which nobody is likely to be waiting.

const DUE = "vacuumDue";

/** A pause this long between queries says that the user is reading, or has put the phone down. */
export const PAUSE_MS = 10000;
/** Leaves the rewrite time to end within a minute of the deletion. */
export const LATEST_MS = 45000;
const CHECK_EVERY_MS = 1000;

/** Rids the database file of what deleted rows left in it, once for any number of deletions. */
export default function createCompaction(database) {
  // The app may have stopped before its last rewrite.
  let dueSince = performance.now();
  let holds = 0;

  /** Rewrites the file now, if that is due. After a failure it is due again at the next deletion or start. */
  const run = () =>
    database
      .read(async (sql) => {
        dueSince = null;
        if (!(await sql.find("settings", DUE))) return;
        await sql.exec("VACUUM");
        await sql.remove("settings", ["id = ?", DUE]);
      })
      .catch(() => {});

  function runIfTimely() {
    if (dueSince === null) return;
    const isPause = holds === 0 && database.idleMs() >= PAUSE_MS;
    if (isPause || performance.now() - dueSince >= LATEST_MS) run();
  }

  return {
    run,

    /** Call inside the transaction that deletes. */
    async noteDue(sql) {
      await sql.put("settings", [{ id: DUE, value: true }]);
      dueSince ??= performance.now();
    },

    /** Runs it whenever the time is right, until the function that this gives is called. */
    watch() {
      const timer = setInterval(runIfTimely, CHECK_EVERY_MS);
      return () => clearInterval(timer);
    },

    /** Puts it off to the latest moment, until the function that this gives is called. */
    hold() {
      holds += 1;
      return () => void (holds -= 1);
    },
  };
}
