// npm run -s snap -- PHOTO X,Y …: prints where the app's sticker snap moves each tap, in pixels, as JSON.
import path from "node:path";
import snapToSticker from "../../src/stickers/snapToSticker";
import { pixels } from "./node/pixels";

const USAGE = "Usage: npm run -s snap -- PHOTO X,Y …";

function parseTap(text) {
  const numbers = text.split(",").map((part) => (part.trim() ? Number(part) : NaN));
  if (numbers.length !== 2 || !numbers.every(Number.isFinite)) throw new Error(`"${text}" is not a tap. ${USAGE}`);
  return { x: numbers[0], y: numbers[1] };
}

async function main([file, ...texts]) {
  if (texts.length === 0) throw new Error(USAGE);
  const taps = texts.map(parseTap);
  const photo = await pixels.open(path.resolve(process.env.INIT_CWD ?? "", file));
  const stickers = taps.map((tap) => snapToSticker(photo, tap));
  photo.close();
  console.log(JSON.stringify(stickers, ["x", "y"]));
}

main(process.argv.slice(2)).catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
