// The rendered tree as the plain views that a phone lays out, with what Jest's mocks leave out of them put back.
import { Platform, StyleSheet } from "react-native";

const FIELDS = ["AndroidTextInput", "RCTSinglelineTextInputView", "RCTMultilineTextInputView"];
const CONTROL_ROLES = ["adjustable", "button", "checkbox", "link", "radio", "switch", "tab"];
const SWITCH = Platform.OS === "ios" ? { width: 63, height: 28 } : { width: 47, height: 27 };
const EDGES = { top: "paddingTop", right: "paddingRight", bottom: "paddingBottom", left: "paddingLeft" };

const flat = (...styles) => StyleSheet.flatten(styles);

/** The nearest native views and words under an instance. The names of the components on the way go into `passed`. */
const hostsIn = (instance, passed) =>
  instance.children.flatMap((child) => {
    if (typeof (child.type ?? child) === "string") return child;
    passed?.add(child.type.name);
    return hostsIn(child, passed);
  });

/** A Text's words, as `{ words, style }` for each stretch of one style. */
const runsOf = (instance, style) =>
  hostsIn(instance).flatMap((child) =>
    typeof child === "string" ? { words: child, style } : runsOf(child, flat(style, child.props.style)),
  );

function safePadding(style, edges, insets) {
  const own = (edge) =>
    style[EDGES[edge]] ??
    style[edge === "top" || edge === "bottom" ? "paddingVertical" : "paddingHorizontal"] ??
    style.padding;
  const padded = Object.keys(EDGES).filter((edge) => edges[edge] !== "off");
  return Object.fromEntries(padded.map((edge) => [EDGES[edge], (own(edge) ?? 0) + insets[edge]]));
}

function asScroller(view) {
  const { horizontal, contentContainerStyle } = view.props;
  const flexDirection = horizontal ? "row" : "column";
  const content = { ...view.children.at(-1), style: flat({ flexDirection }, contentContainerStyle) };
  const style = { flexGrow: 1, flexShrink: 1, flexDirection, overflow: "scroll", ...view.style };
  return { ...view, style, scrolls: horizontal ? "x" : "y", children: [content] };
}

function viewOf(instance, insets, components) {
  const { type, props } = instance;
  const style = flat(props.style);
  const role = props.role ?? props.accessibilityRole;
  const view = {
    instance,
    props,
    style,
    role,
    name: props["aria-label"] ?? props.accessibilityLabel,
    isControl: CONTROL_ROLES.includes(role),
    hidden: props["aria-hidden"] || props.accessibilityElementsHidden || style.display === "none",
    children: [],
  };

  if (type === "Text") return { ...view, runs: runsOf(instance, style), mostLines: props.numberOfLines };
  if (FIELDS.includes(type)) {
    const runs = [{ words: props.text || props.placeholder || " ", style }];
    return { ...view, runs, mostLines: props.multiline ? undefined : 1, isControl: true, isField: true };
  }
  if (type.endsWith("Switch")) return { ...view, style: { ...SWITCH, ...style } };
  if (type === "ActivityIndicator") return { ...view, style: spinnerStyle(props.size, style) };
  // Neither a drawing's shapes nor a covered screen are laid out.
  if (type === "RNSVGSvgView" || (type === "RNSScreen" && view.hidden)) return view;

  view.children = hostsIn(instance, components).map((child) => viewOf(child, insets, components));
  if (type === "RNCSafeAreaView") return { ...view, style: { ...style, ...safePadding(style, props.edges, insets) } };
  return type === "RCTScrollView" ? asScroller(view) : view;
}

function spinnerStyle(size, style) {
  const side = size === "large" ? 36 : 20;
  return { minWidth: side, minHeight: side, ...style };
}

/** A screen that holds the native views under a test `instance`, and knows the names of their `components`. */
export default function viewsOf(instance, { width, height, insets }) {
  const components = new Set();
  const children = hostsIn(instance, components).map((child) => viewOf(child, insets, components));
  return { style: { width, height }, children, components };
}

/** `view` and all inside it, as far as `enters` lets the search in. */
export const viewsIn = (view, enters = () => true) =>
  enters(view) ? [view, ...view.children.flatMap((child) => viewsIn(child, enters))] : [];

export const shownIn = (view) => viewsIn(view, ({ hidden }) => !hidden);

export const wordsOf = (view) => view.runs?.map(({ words }) => words).join("");
