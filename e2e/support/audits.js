import { AxeBuilder } from "@axe-core/playwright";
import { near, pixelsOf } from "./pictures";

// Each audit gives the faults of the screen in front, in words.

export async function seriousViolations(page) {
  // Its only frame is a report's paper, so axe needs no second page to join the results of frames.
  const axe = new AxeBuilder({ page })
    .setLegacyMode()
    .include("#root")
    .options({ resultTypes: ["violations"], iframes: false });
  const { violations } = await axe.analyze();
  return violations
    .filter(({ impact }) => ["serious", "critical"].includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html}`));
}

export const smallTargets = (page) =>
  page
    .locator("#root")
    .locator("[role=button], [role=switch], [role=checkbox], [role=slider], [role=link], input, textarea")
    .evaluateAll((controls) =>
      controls
        .filter((one) => one.checkVisibility() && !one.closest("[inert]"))
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < 44)
        .map(({ ariaLabel, offsetWidth, offsetHeight }) => `${ariaLabel} is ${offsetWidth}×${offsetHeight}`),
    );

/** Words that are cut off, split over two lines or outside their button. The user's `ownTexts` may end in "…". */
export const clippedWords = (page, ownTexts) =>
  page.evaluate((mayBeShortened) => {
    const AXES = [
      ["overflowX", "left", "right", 1],
      // A line's box is a little taller than its letters.
      ["overflowY", "top", "bottom", 3],
    ];
    function isCut(word, element, [overflow, start, end, slack]) {
      for (let frame = element; frame !== document.body; frame = frame.parentElement) {
        const how = getComputedStyle(frame)[overflow];
        if (how === "auto" || how === "scroll") return false;
        const box = frame.getBoundingClientRect();
        const bounds = how !== "visible" || frame.role === "button";
        if (bounds && (word[start] < box[start] - slack || word[end] > box[end] + slack)) return true;
      }
      return false;
    }

    const faults = new Set();
    const texts = document.createTreeWalker(document.getElementById("root"), NodeFilter.SHOW_TEXT);
    while (texts.nextNode()) {
      const { data, parentElement } = texts.currentNode;
      if (!parentElement.checkVisibility() || parentElement.closest("svg, [inert], [data-testid=announcement]"))
        continue;
      if (mayBeShortened.some((own) => data.includes(own))) continue;
      for (const { 0: word, index } of data.matchAll(/\S*\/\S*|[\p{L}\d.°]+/gu)) {
        // An address is longer than any line.
        if (word.includes("/")) continue;
        const range = new Range();
        range.setStart(texts.currentNode, index);
        range.setEnd(texts.currentNode, index + word.length);
        const lines = new Set([...range.getClientRects()].map(({ top }) => Math.round(top)));
        const cut = AXES.some((axis) => isCut(range.getBoundingClientRect(), parentElement, axis));
        if (cut || lines.size > 1) faults.add(`${cut ? "cut" : `split at ${word}`}: ${data.slice(0, 60)}`);
      }
    }
    return [...faults];
  }, ownTexts);

function luminance(color) {
  const [r, g, b] = color.map((part) => (part <= 10 ? part / 3294.6 : ((part / 255 + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast(...colors) {
  const [darker, lighter] = colors.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

function listTexts(elements) {
  const hasWords = ({ nodeType, data }) => nodeType === Node.TEXT_NODE && /[\p{L}\d]/u.test(data);
  function shownPart(element) {
    let { left, top, right, bottom } = element.getBoundingClientRect();
    for (let frame = element; frame; frame = frame.parentElement) {
      if (getComputedStyle(frame).overflow === "visible") continue;
      const box = frame.getBoundingClientRect();
      [left, top] = [Math.max(left, box.left), Math.max(top, box.top)];
      [right, bottom] = [Math.min(right, box.right), Math.min(bottom, box.bottom)];
    }
    return { left, top, right, bottom };
  }
  return elements
    .filter((one) => [...one.childNodes].some(hasWords) && one.checkVisibility() && !one.closest("[inert]"))
    .map((one) => ({
      words: one.textContent,
      color: getComputedStyle(one)[one instanceof SVGElement ? "fill" : "color"].match(/\d+/g).slice(0, 3).map(Number),
      ...shownPart(one),
    }));
}

/**
 * Each visible text's least contrast with the pixels behind it, which axe cannot tell over a photo or through glass.
 * Letters painted magenta show where they are uncovered and not dimmed, and letters left out show their ground.
 */
export async function contrasts(page) {
  const painted = async (color) =>
    pixelsOf(await page.screenshot({ style: `#root * { color: ${color} !important } #root text { fill: ${color} }` }));
  const texts = await page.locator("#root *").evaluateAll(listTexts);
  const shown = await pixelsOf(await page.screenshot());
  const [letters, ground] = [await painted("magenta"), await painted("transparent")];
  return texts.flatMap(({ words, color, left, top, right, bottom }) => {
    let ratio = Infinity;
    for (let y = top; y < bottom; y += 1) {
      for (let x = left; x < right; x += 1) {
        const [r, g, b] = letters.at(x, y);
        // Another text's letters may lie where this one is covered.
        const isOwnLetter = Math.min(r, b) - g > 200 && near(color, 56)(shown.at(x, y));
        if (isOwnLetter) ratio = Math.min(ratio, contrast(color, ground.at(x, y)));
      }
    }
    return ratio < Infinity ? { words, ratio } : [];
  });
}
