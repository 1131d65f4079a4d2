export const MEDIA_FOLDER = "media";
export const PENDING_FOLDER = "pending";
export const SHOTS_FOLDER = "shots";

export const mediaPath = (name) => `${MEDIA_FOLDER}/${name}`;
const nameIn = (path) => path.slice(path.lastIndexOf("/") + 1);
export const pendingPath = (path) => `${PENDING_FOLDER}/${nameIn(path)}`;
export const shotPath = (path) => `${SHOTS_FOLDER}/${nameIn(path)}`;

/**
 * The file columns of a "photo", "video" or "image". Names tell the record and the role, so that the files make sense
 * without the database. A video keeps the extension of its `source`, by which iOS chooses a demuxer.
 */
export function fileColumns(id, type, source) {
  const stem = mediaPath(`${id}.${type}`);
  const extension = type === "video" ? (/\.(\w{2,4})$/.exec(source)?.[1].toLowerCase() ?? "mp4") : "jpg";
  return {
    fileUri: `${stem}.${extension}`,
    thumbnailFile: `${stem}.thumb.jpg`,
    ...(type === "image" && { cleanFile: `${stem}.clean.jpg` }),
  };
}

/** The reverse, for a file's name: `role` is "thumb", "clean", or undefined for the main file. */
export function parseFileName(name) {
  const [, id, type, role] = /^([^.]+)\.(photo|video|image)(?:\.(thumb|clean))?\.\w+$/.exec(name) ?? [];
  return { name, id, type, role };
}
