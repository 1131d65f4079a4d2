// Writes the phone check's pictures and clip. They are text, because Android gives a bundled picture no file.
// Needs ffmpeg. Run with: node -r @babel/register dev/cli/makeSpecimens.js
import { execFileSync } from "node:child_process";
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { range } from "d3-array";
import sharp from "sharp";
import { CARD, CLIP, FIGURE } from "../check/specimens";
import { drawFigure } from "../figure";

const box = (x, y, width, color) => `<rect x="${x}" y="${y}" width="${width}" height="0.5" fill="rgb(${color})"/>`;

function picture({ width, height }, top) {
  const boxes = [...top, box(0.5, 0.5, 0.5, CARD.colors.blue), box(0, 0.5, 0.5, CARD.colors.white)];
  const frame = `width="${width}" height="${height}" viewBox="0 0 1 1" preserveAspectRatio="none"`;
  return sharp(Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" ${frame}>${boxes.join("")}</svg>`));
}

async function clip() {
  const folder = mkdtempSync(path.join(tmpdir(), "stanceline-"));
  const ffmpeg = (words) => execFileSync("ffmpeg", `-v error ${words}`.split(" "), { cwd: folder });
  for (const frame of range(CLIP.frames)) {
    const bar = (bit) => box(bit / CLIP.bits, 0, 1 / CLIP.bits, Array(3).fill(255 * ((frame >> bit) & 1)));
    await picture(CLIP, range(CLIP.bits).map(bar)).toFile(path.join(folder, `${frame}.png`));
  }
  const quickening = `setpts='N+min(N,${CLIP.frames / 2})'`;
  ffmpeg(
    `-framerate 30 -i %d.png -vf transpose=cclock,${quickening} -vsync vfr -pix_fmt yuv420p -c:v libx264 -sc_threshold 0 sideways.mp4`,
  );
  ffmpeg("-i sideways.mp4 -c copy -metadata:s:v rotate=270 -movflags faststart clip.mp4");
  const bytes = readFileSync(path.join(folder, "clip.mp4"));
  rmSync(folder, { recursive: true });
  return bytes;
}

const scene = (options) =>
  sharp(Buffer.from(drawFigure(options).svg))
    .jpeg()
    .toBuffer();

async function main() {
  const card = picture(CARD, [box(0, 0, 0.5, CARD.colors.red), box(0.5, 0, 0.5, CARD.colors.yellow)]);
  const files = {
    "card.jpg": await card.jpeg({ quality: 90 }).toBuffer(),
    "figure.jpg": await scene(FIGURE),
    "room.jpg": await scene({ ...FIGURE, person: false }),
    "clip.mp4": await clip(),
  };
  const encoded = Object.entries(files).map(([name, bytes]) => [name, bytes.toString("base64")]);
  writeFileSync(
    path.join(__dirname, "../check/specimens.json"),
    `${JSON.stringify(Object.fromEntries(encoded), null, 2)}\n`,
  );
}

main();
