// node -r @babel/register dev/cli/makeIcons.js: renders the app's icons from assets/icon/mark.svg.
import path from "node:path";
import sharp from "sharp";

const SIDE = 1024;
// Android's launchers crop an adaptive icon to its middle two thirds.
const ADAPTIVE_MARGIN = 176;
const inAssets = (file) => path.join(__dirname, "../../assets/icon", file);
const MARK = inAssets("mark.svg");

const ground = (cornerRadius) =>
  sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${SIDE}" height="${SIDE}">
<linearGradient id="night" x2="0" y2="1"><stop stop-color="#123E8F"/><stop offset="1" stop-color="#081530"/></linearGradient>
<rect width="${SIDE}" height="${SIDE}" rx="${cornerRadius}" fill="url(#night)"/></svg>`),
  );
const tile = (cornerRadius) =>
  ground(cornerRadius)
    .composite([{ input: MARK }])
    .toBuffer();

async function main() {
  const rounded = await tile(230);
  const foreground = await sharp(MARK)
    .resize(SIDE - 2 * ADAPTIVE_MARGIN)
    .extend({
      top: ADAPTIVE_MARGIN,
      bottom: ADAPTIVE_MARGIN,
      left: ADAPTIVE_MARGIN,
      right: ADAPTIVE_MARGIN,
      background: "#0000",
    })
    .toBuffer();
  const images = {
    "icon.png": sharp(await tile(0)).removeAlpha(),
    "splash.png": sharp(rounded).resize(512),
    "favicon.png": sharp(rounded).resize(48),
    "android-background.png": ground(0),
    "android-foreground.png": sharp(foreground),
    // White, with the glow cut away.
    "android-monochrome.png": sharp(foreground).linear([0, 0, 0, 2], [255, 255, 255, -160]),
  };
  for (const [file, image] of Object.entries(images)) await image.png({ compressionLevel: 9 }).toFile(inAssets(file));
}

main();
