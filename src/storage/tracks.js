/** A video's tracked landmarks, as one JSON document. */
export default function createTracks({ database, stamps }) {
  return {
    get: (mediaId) => database.read(async (sql) => (await sql.find("tracks", mediaId))?.track ?? null),

    save: (mediaId, track) =>
      database.write(async (sql) => {
        const { id } = await sql.require("media", mediaId);
        await sql.put("tracks", [{ ...stamps.created(id), track }]);
      }),
  };
}
