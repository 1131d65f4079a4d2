import { withEdit } from "../model/history";

/** A video's tracked landmarks, as one JSON document. */
export default function createTracks({ database, stamps }) {
  return {
    get: (mediaId) => database.read(async (sql) => (await sql.find("tracks", mediaId))?.track ?? null),

    save: (mediaId, track) =>
      database.write(async (sql) => {
        const { id } = await sql.require("media", mediaId);
        const before = await sql.first("SELECT id, updatedAt, history FROM tracks WHERE id = ?", [id]);
        const fresh = stamps.created(id);
        await sql.put("tracks", [{ ...(before ? withEdit(before, { updatedAt: fresh.updatedAt }) : fresh), track }]);
      }),
  };
}
