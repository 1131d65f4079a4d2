export default function createSettings({ database }) {
  return {
    /** Only the keys that were saved; defaults belong to the caller. */
    all: () =>
      database.read(async (sql) =>
        Object.fromEntries((await sql.select("settings")).map(({ id, value }) => [id, value])),
      ),

    update(patch) {
      const rows = Object.entries(patch).map(([id, value]) => ({ id, value }));
      return database.write((sql) => sql.put("settings", rows));
    },
  };
}
