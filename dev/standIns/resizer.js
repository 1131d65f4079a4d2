import { createReader } from "exifreader/core";
import { webp } from "exifreader/formats";
import { exif } from "exifreader/groups";
import { UserError } from "../../src/utils/errors";
import { blobAt, temporaryUri } from "./files";
import createShrinker from "./pictures/createShrinker";

const shrink = createShrinker();

// EXIF orientations 1 to 8, as a clockwise turn and whether a mirroring follows it.
const ORIENTATIONS = [[0], [0, true], [180], [180, true], [90, true], [90], [270, true], [270]];

/** Chromium's decoder turns every format upright but WebP. */
async function turnLeftToDo(blob) {
  const isWebp = (await blob.slice(8, 12).text()) === "WEBP";
  const tags = isWebp ? await createReader({ formats: [webp], groups: [exif] }).load(blob) : {};
  return ORIENTATIONS[tags.exif?.Orientation?.value - 1] ?? ORIENTATIONS[0];
}

// expo-image-manipulator's web build resamples in JavaScript and encodes a full-size PNG on the way, which takes
// many seconds for a phone's photo. A canvas does the same work natively, as a phone does.
export const resizer = {
  async toJpeg(uri, { longSide, quality, background = "black" }) {
    const blob = await blobAt(uri);
    const [turnDeg, mirrored] = await turnLeftToDo(blob);
    const { jpeg, ...size } = await shrink(blob, { longSide, quality, background, turnDeg, mirrored }).catch(
      (cause) => {
        throw new UserError("This picture could not be opened.", { code: "undecodable", cause });
      },
    );
    return { uri: temporaryUri(jpeg, "photo.jpg"), ...size };
  },

  async clearCache() {},
};
