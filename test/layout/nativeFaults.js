// What React Native's own views reject or draw differently, where a browser and Jest let it pass.
import { Platform, StyleSheet } from "react-native";
import STYLE_KEYS from "react-native/Libraries/Components/View/ReactNativeStyleAttributes";

const styleOf = (view) => StyleSheet.flatten(view.props.style) ?? {};
const given = (object) => Object.entries(object ?? {}).filter(([, value]) => value !== undefined);

const RULES = {
  "has text outside a Text": ({ type, children }) =>
    type !== "Text" && children?.some((child) => typeof child === "string"),
  "has a style that only browsers know": (view) => given(styleOf(view)).some(([key]) => !(key in STYLE_KEYS)),
  "has a state that is not a boolean, which crashes Android": ({ props }) =>
    given(props.accessibilityState).some(([, state]) => typeof state !== "boolean" && state !== "mixed"),
  "has a value that is not an integer, which crashes": ({ props }) =>
    ["min", "max", "now"].some((part) => !Number.isInteger(props[`aria-value${part}`] ?? 0)),
  "has a path that crashes Android's parser": ({ props }) => /NaN|Infinity|undefined|null/.test(props.d ?? ""),
  "does not say that it is enabled, so Android never enables it again": ({ props }) =>
    props.role === "button" && props.accessibilityState?.disabled === undefined,
  "is a slider that VoiceOver cannot adjust": ({ props }) => props.role === "slider",
  "has no background, so on Android a gesture under it gets the touch too": (view) =>
    Platform.OS === "android" && view.props.role === "button" && !styleOf(view).backgroundColor,
  "sinks behind its parent's siblings": (view, parent) =>
    styleOf(view).zIndex < 0 && styleOf(parent).isolation !== "isolate",
};

/** The faults in a rendered tree, as `screen.toJSON()` gives it. */
export default function nativeFaults(tree, parent) {
  return [tree]
    .flat()
    .filter((view) => view?.type)
    .flatMap((view) => {
      const name = view.props.accessibilityLabel ?? view.props["aria-label"] ?? view.type;
      const own = Object.keys(RULES).filter((fault) => RULES[fault](view, parent));
      return [...own.map((fault) => `${name} ${fault}`), ...nativeFaults(view.children, view)];
    });
}
