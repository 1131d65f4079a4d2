// The regions for which Unicode CLDR gives US Letter.
const LETTER_REGIONS = ["BZ", "CA", "CL", "CO", "CR", "GT", "MX", "NI", "PA", "PH", "PR", "SV", "US", "VE"];

/** Sizes are in points, as the print service takes them. */
export const A4 = { name: "A4", width: 595, height: 842 };
export const LETTER = { name: "Letter", width: 612, height: 792 };

export const paperFor = (regionCode) => (LETTER_REGIONS.includes(regionCode) ? LETTER : A4);

export const MARGIN = { side: 48, top: 40, bottom: 28 };
export const MASTHEAD_HEIGHT = 40;
export const FOOTER_HEIGHT = 44;
/** The space between the blocks of a page. */
export const GAP = 16;
export const STRIP_GAP = 8;

// A page as tall as the paper can spill a blank one through rounding.
const SPARE_HEIGHT = 8;
const toPixels = (points) => Math.floor((points * 96) / 72);

/** In CSS pixels, a page with a little of the ground around it. */
export const previewWidthOf = (paper) => toPixels(paper.width) + 2 * GAP;

/** The CSS pixels that a page has for its content, between the masthead and the footer. */
export const roomOn = (paper) => ({
  width: toPixels(paper.width) - 2 * MARGIN.side,
  height: toPixels(paper.height) - SPARE_HEIGHT - MARGIN.top - MARGIN.bottom - MASTHEAD_HEIGHT - FOOTER_HEIGHT,
});
