import { captureRef } from "react-native-view-shot";
import { CAPTURE_OPTIONS } from "../../src/device/flatten";
import { files } from "./files";

const unquoted = (text) => text.replace(/["']/g, "");

async function embeddedFace(family) {
  const rules = [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules]);
  const face = rules.find((rule) => rule instanceof CSSFontFaceRule && unquoted(rule.style.fontFamily) === family);
  if (!face) return "";
  const [, url] = unquoted(face.style.getPropertyValue("src")).match(/url\((.+?)\)/);
  return `@font-face { font-family: ${family}; src: url(data:font/ttf;base64,${await files.readBase64(url)}) }`;
}

// In a browser the library draws each SVG as a separate image, which cannot see the page's fonts.
async function embedFonts(svg) {
  const families = [...svg.querySelectorAll("text")].map((text) => unquoted(getComputedStyle(text).fontFamily));
  const style = document.createElementNS(svg.namespaceURI, "style");
  style.textContent = (await Promise.all([...new Set(families)].map(embeddedFace))).join("\n");
  svg.append(style);
}

/** The phone's library and options, with a data URI in place of a file. */
export const flatten = {
  async capture(view) {
    await Promise.all([...view.querySelectorAll("svg")].map(embedFonts));
    return captureRef(view, { ...CAPTURE_OPTIONS, result: "data-uri" });
  },
  release() {},
};
