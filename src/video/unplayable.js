import { UserError } from "../utils/errors";

// Frames are extracted into files, so a full phone fails in the same way as a bad video.
const ROOM_FOR_A_FRAME = 10 * 1024 * 1024;
const CODECS = [
  [/^(hvc1|hev1)/, "HEVC"],
  [/^dv[ah]/, "Dolby Vision"],
  [/^av01/, "AV1"],
  [/^vp09/, "VP9"],
  [/^ap(c|4)/, "ProRes"],
  [/^mp4v/, "MPEG-4 Part 2"],
];
const CONVERT = "Convert it to an H.264 MP4 and try again.";

function reason({ size, index, freeBytes }) {
  if (!size) return "This video file is empty.";
  if (index?.damaged) return "This video is damaged or was only partly copied. Get it again from where it came from.";
  if (index && !index.codec) return "This file has sound but no picture.";
  if (freeBytes < ROOM_FOR_A_FRAME) return "Storage is full. Free some space and try again.";
  if (!index) return `This file is not in a video format that this device can play. ${CONVERT}`;
  const [, codec] = CODECS.find(([pattern]) => pattern.test(index.codec)) ?? [];
  if (codec) return `This video is stored as ${codec}, which this device cannot play. ${CONVERT}`;
  return `This device cannot decode the video: it may be damaged, or too large a picture. ${CONVERT}`;
}

/** The error for a video that the phone would not open or read, worded from what the file says of itself. */
export default function unplayable(facts, cause) {
  return new UserError(reason(facts), { code: "unplayable", cause });
}
