import { attributes } from "../overlay/markup";

/** A chart's or a swatch's marks as the inside of an <svg>, for reports. They never hold a user's text. */
export const chartMarkup = (marks) =>
  marks.map(({ tag, text = "", ...rest }) => `<${tag} ${attributes(rest)}>${text}</${tag}>`).join("");
