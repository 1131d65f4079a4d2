import { files } from "./files";

const unquoted = (text) => text.replace(/["']/g, "");
const faceRule = (family, url) => `@font-face { font-family: "${family}"; src: url(${url}) }`;

async function holdFace({ style }) {
  const [, url] = unquoted(style.getPropertyValue("src")).match(/url\((.+?)\)/);
  return [unquoted(style.getPropertyValue("font-family")), URL.createObjectURL(await (await fetch(url)).blob())];
}

let holding = null;

/** Keeps the page's fonts in memory, as a phone has them installed, so that flattening works with the network off. */
export function holdFonts() {
  if (holding) return holding;
  const rules = [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules]);
  holding = Promise.all(rules.filter((rule) => rule instanceof CSSFontFaceRule).map(holdFace));
  holding.catch(() => (holding = null));
  return holding;
}

function addStyle(element, rules) {
  const style = document.createElementNS(element.namespaceURI, "style");
  style.textContent = rules.join("\n");
  element.append(style);
}

/** The library draws a copy of the page, and each SVG as a separate image. Neither can see the page's own fonts. */
export async function lendFonts(view) {
  const held = new Map(await holdFonts());
  const embedded = async (family) =>
    faceRule(family, `data:font/ttf;base64,${await files.readBase64(held.get(family))}`);

  addStyle(
    view,
    [...held].map((face) => faceRule(...face)),
  );
  for (const svg of view.querySelectorAll("svg")) {
    const used = [...svg.querySelectorAll("text")].map((text) => unquoted(getComputedStyle(text).fontFamily));
    addStyle(svg, await Promise.all([...held.keys()].filter((family) => used.includes(family)).map(embedded)));
  }
  await Promise.all([...held.keys()].map((family) => document.fonts.load(`1em "${family}"`)));
}
