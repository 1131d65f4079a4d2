import { html } from "../html";

export const BRACKETS_NOTE = "A change in brackets is within the two values’ ±.";

export default function changeText(text, withinPlusMinus) {
  return withinPlusMinus ? html`<span class="muted">(${text})</span>` : html`<b class="changed">${text}</b>`;
}
