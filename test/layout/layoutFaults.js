import { range } from "d3-array";
import { Platform } from "react-native";
import layOut from "./layOut";
import { shownIn, wordsOf } from "./viewsOf";

// Rounding to pixels moves an edge by less than this.
const SLACK = 1.5;
const LEAST_TO_SCROLL_IN = 44;
// On Android, where 160 dpi is one pixel a point, the maker and the display size setting choose the density.
const DPIS = range(240, 641, 10);
const CAN_WRAP = "may wrap through rounding, in a row that scrolls";
const LENGTHS = { x: "width", y: "height" };

const sizeOf = ({ width, height }) => `${Math.round(width)}×${Math.round(height)}`;
const nameOf = (view) => `“${shownIn(view).find(({ name }) => name)?.name}”`;

/** Each control that is shown, as the path of views from it up to the screen. */
function pathsToControls(view, above = []) {
  if (view.hidden) return [];
  const path = [view, ...above];
  return [...(view.isControl ? [path] : []), ...view.children.flatMap((child) => pathsToControls(child, path))];
}

/** How far a negative margin or offset takes a view outside its parent on purpose. */
const overhangOf = ({ style }) =>
  -Math.min(0, ...Object.keys(style).map((key) => (/^(margin|top|right|bottom|left)/.test(key) && +style[key]) || 0));

/** Whether a finger can get to a control along one axis. Once it is inside a scroller, the scroller must be in reach. */
function reachFault([control, ...ancestors], axis, boxes, visible) {
  const length = LENGTHS[axis];
  let box = boxes.get(control);
  let overhang = overhangOf(control);
  const beyond = (outer) => Math.max(outer[axis] - box[axis], box[axis] + box[length] - outer[axis] - outer[length]);

  for (const ancestor of ancestors) {
    const isScreen = ancestor === ancestors.at(-1);
    const outer = isScreen ? visible : boxes.get(ancestor);
    if (ancestor.scrolls === axis) {
      if (outer[length] + SLACK < Math.min(box[length], LEAST_TO_SCROLL_IN)) return `scrolls in only ${sizeOf(outer)}`;
      box = outer;
    } else if (beyond(outer) > SLACK + (isScreen ? 0 : overhang)) {
      return `is ${Math.round(beyond(outer))} points outside ${isScreen ? "the screen" : "its parent"}`;
    }
    overhang += overhangOf(ancestor);
  }
  return null;
}

function controlFaults(root, boxes, { scale, keyboard = 0 }) {
  const inBrowser = layOut(root, { scale, likeCss: true });

  return pathsToControls(root).flatMap((path) => {
    const [box, other] = [boxes.get(path[0]), inBrowser.get(path[0])];
    // Other controls come back when the keyboard is put away.
    const neededWhileTyping = path.some(({ isField, role }) => isField || role === "dialog");
    const visible = { ...boxes.get(root), height: root.style.height - (neededWhileTyping ? keyboard : 0) };
    const differs = ["width", "height"].some((length) => Math.abs(box[length] - other[length]) > SLACK);
    const fault =
      (!(box.width >= 1 && box.height >= 1) && `has no size: ${sizeOf(box)}`) ||
      reachFault(path, "x", boxes, visible) ||
      reachFault(path, "y", boxes, visible) ||
      (path[1].style.flexWrap === "wrap" && path.some(({ scrolls }) => scrolls === "x") && CAN_WRAP) ||
      (differs && `is ${sizeOf(box)} on a phone, but ${sizeOf(other)} by the rules of CSS`);
    return fault ? `${nameOf(path[0])} ${fault}` : [];
  });
}

// Trying every density is slow, so a row is tried again only if its words or its width are new.
const soundRows = new Set();

/** A row that is just as wide as its children can lose the last of them to a second line, through rounding alone. */
function roundingFaults(root, boxes) {
  const keyOf = (row) => [boxes.get(row).width, ...shownIn(row).map(wordsOf)].join();
  function wraps(row, laidOut) {
    const [first, last] = [row.children[0], row.children.at(-1)].map((child) => laidOut.get(child));
    return last.y >= first.y + first.height - SLACK;
  }
  const rows = shownIn(root).filter(
    (view) =>
      view.style.flexWrap === "wrap" &&
      view.children.some(({ isControl }) => isControl) &&
      !wraps(view, boxes) &&
      !soundRows.has(keyOf(view)),
  );
  if (rows.length === 0) return [];

  // A wider screen takes in a row that only just fitted.
  const wider = { ...root, style: { ...root.style, width: root.style.width + 4 } };
  const layouts = DPIS.map((dpi) => layOut(wider, { scale: dpi / 160 }));
  return rows.flatMap((row) => {
    const failing = DPIS.filter((_, index) => wraps(row, layouts[index]));
    if (failing.length > 0) return `${nameOf(row)} wraps at ${failing.join(", ")} dpi`;
    soundRows.add(keyOf(row));
    return [];
  });
}

/** What is wrong with the `boxes` of `root` at `scale` pixels a point, above a `keyboard` of that height. */
export default function layoutFaults({ root, boxes }, display) {
  return [...controlFaults(root, boxes, display), ...(Platform.OS === "android" ? roundingFaults(root, boxes) : [])];
}
