import { formatDate } from "../../utils/dates";
import fitText from "../fitText";
import { html } from "../html";
import { CAPTION_HEIGHT, facts } from "../parts";

// The blocks that a reader sees before any photo. Each gives `{ markup, height }`.

export const CAUTION_PADDING = 8;
const NOTHING = { markup: null, height: 0 };

/** Whether the person has changed. */
export function answersBlock(answers) {
  if (answers.length === 0) return NOTHING;
  const pairs = answers.map(({ since, headline }) => [`Since ${formatDate(since)}`, headline]);
  return { markup: html`<div class="answers">${facts(pairs)}</div>`, height: CAPTION_HEIGHT + 20 };
}

/** The doubts that nobody had answered when the report was made. */
export function cautionsBlock(cautions, width) {
  if (cautions.length === 0) return NOTHING;
  const room = { width: width - 2 * CAUTION_PADDING, height: 170, sizes: [10, 8] };
  const { text, size, height } = fitText(cautions.join("\n"), room);
  return {
    markup: html`<div class="cautions">
      <h2>Still to check</h2>
      <p class="fitted" style="font-size: ${size}px">${text}</p>
    </div>`,
    height: CAPTION_HEIGHT + height + 2 * CAUTION_PADDING,
  };
}
