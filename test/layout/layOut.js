import camelCase from "lodash/camelCase";
import upperFirst from "lodash/upperFirst";
import measureText from "./measureText";

const { default: Yoga, ...yoga } = globalThis.yoga;
const { Align, Display, Edge, Errata, FlexDirection, Gutter, Justify, MeasureMode, Overflow, PositionType, Wrap } =
  yoga;

const NUMBERS = [
  ...["width", "height", "minWidth", "minHeight", "maxWidth", "maxHeight", "aspectRatio"],
  ...["flex", "flexGrow", "flexShrink", "flexBasis"],
];
const KEYWORDS = {
  alignContent: Align,
  alignItems: Align,
  alignSelf: Align,
  display: Display,
  flexDirection: FlexDirection,
  flexWrap: { ...Wrap, Nowrap: Wrap.NoWrap },
  justifyContent: Justify,
  overflow: Overflow,
};
const SIDES = ["Top", "Right", "Bottom", "Left", "Start", "End"];

const constant = (word) => upperFirst(camelCase(word));
const setter = (key) => `set${upperFirst(key)}`;

/** How each style that affects layout is given to a Yoga node. */
const SETTERS = Object.fromEntries([
  ...NUMBERS.map((key) => [key, (node, value) => node[setter(key)](value)]),
  ...Object.keys(KEYWORDS).map((key) => [key, (node, word) => node[setter(key)](KEYWORDS[key][constant(word)])]),
  ...SIDES.map((side) => [side.toLowerCase(), (node, value) => node.setPosition(Edge[side], value)]),
  ...["", "Horizontal", "Vertical", ...SIDES].flatMap((side) => [
    [`margin${side}`, (node, value) => node.setMargin(Edge[side || "All"], value)],
    [`padding${side}`, (node, value) => node.setPadding(Edge[side || "All"], value)],
    [`border${side}Width`, (node, value) => node.setBorder(Edge[side || "All"], value)],
  ]),
  ["position", (node, word) => node.setPositionType(PositionType[constant(word)])],
  ["inset", (node, value) => node.setPosition(Edge.All, value)],
  ["gap", (node, value) => node.setGap(Gutter.All, value)],
  ["rowGap", (node, value) => node.setGap(Gutter.Row, value)],
  ["columnGap", (node, value) => node.setGap(Gutter.Column, value)],
]);

function nodeOf(view, config, scale) {
  const node = Yoga.Node.create(config);
  for (const [key, value] of Object.entries(view.style)) {
    if (value !== undefined && value !== null) SETTERS[key]?.(node, value);
  }
  if (view.runs) {
    node.setMeasureFunc((room, mode) => measureText(view, mode === MeasureMode.Undefined ? Infinity : room, scale));
  }
  view.children.forEach((child, index) => node.insertChild(nodeOf(child, config, scale), index));
  return node;
}

/**
 * Lays out `root` at `scale` pixels a point. Like React Native it keeps all of Yoga's errata, unless it is to be
 * `likeCss`. Gives a Map from each view to `{ x, y, width, height }` on the screen, and `left` and `top` in its parent.
 */
export default function layOut(root, { scale, likeCss }) {
  const config = Yoga.Config.create();
  config.setErrata(likeCss ? Errata.None : Errata.All);
  config.setPointScaleFactor(scale);
  const rootNode = nodeOf(root, config, scale);
  rootNode.calculateLayout();

  const boxes = new Map();
  function read(view, node, parent) {
    const { left, top, width, height } = node.getComputedLayout();
    const box = { x: parent.x + left, y: parent.y + top, left, top, width, height };
    boxes.set(view, box);
    view.children.forEach((child, index) => read(child, node.getChild(index), box));
  }
  read(root, rootNode, { x: 0, y: 0 });

  rootNode.freeRecursive();
  config.free();
  return boxes;
}
