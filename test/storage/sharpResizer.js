import sharp from "sharp";
import { UserError } from "../../src/utils/errors";

/** The `images` service in Node. */
export default function createSharpResizer(files) {
  return {
    async toJpeg(uri, { longSide, quality, background = "black" }) {
      const { data, info } = await sharp(Buffer.from(await files.read(uri)))
        .autoOrient()
        .flatten({ background })
        .resize(longSide, longSide, { fit: "inside", withoutEnlargement: true })
        .jpeg({ quality: Math.round(quality * 100) })
        .toBuffer({ resolveWithObject: true })
        .catch((cause) => {
          throw new UserError("This picture could not be opened.", { code: "undecodable", cause });
        });
      return { uri: await files.writeTemporary("photo.jpg", data), width: info.width, height: info.height };
    },

    async clearCache() {},
  };
}
