export const MEDIA_FOLDER = "media";
export const PENDING_FOLDER = "pending";

/** A file's name tells its role, so that the files make sense even without the database. */
export const SUFFIXES = { photo: ".photo.jpg", image: ".image.jpg", clean: ".clean.jpg", thumbnail: ".thumb.jpg" };

// iOS players choose a demuxer by the extension, so a video keeps its own.
export const videoSuffix = (uri) => `.video.${/\.(\w{2,4})$/.exec(uri)?.[1].toLowerCase() ?? "mp4"}`;

export const nameOf = (path) => path.slice(path.lastIndexOf("/") + 1);
export const mediaPath = (name) => `${MEDIA_FOLDER}/${name}`;
export const pendingPath = (path) => `${PENDING_FOLDER}/${nameOf(path)}`;
