import { typeInto } from "../phone/textInput";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";
import layOut from "./layOut";
import layoutFaults from "./layoutFaults";
import nativeFaults from "./nativeFaults";
import viewsOf, { shownIn, viewsIn, wordsOf } from "./viewsOf";

const PATIENCE_MS = 10000;
const MOST_PASSES = 20;

const matches = (wanted, words) => (wanted.test ? words !== undefined && wanted.test(words) : words === wanted);
const isEnabled = ({ props }) => !props.accessibilityState?.disabled;

/**
 * Plays a phone of this `display` under the rendered app: it lays the views out, tells them so, and finds them by their
 * accessible names. Whatever it shows before each touch and at each `see` is checked; `seen` gains the names of its components.
 */
export default function createPhone({ width, height, scale, insets, keyboard }, seen) {
  const faults = new Map();
  const told = new WeakMap();
  let lastStep = "at the start";

  /** The calls that are due, since a native view reports a size or a picture only when it is new. */
  function newsFor(view, boxes) {
    const { onLayout, onContentSizeChange, onDisplay, source } = view.props;
    const { left: x, top: y, width, height } = boxes.get(view);
    const content = view.scrolls && boxes.get(view.children[0]);
    const reports = [
      onLayout && [
        [x, y, width, height],
        () => onLayout({ nativeEvent: { layout: { x, y, width, height } }, persist() {} }),
      ],
      onContentSizeChange && [
        [content.width, content.height],
        () => onContentSizeChange(content.width, content.height),
      ],
      onDisplay && [[source], () => onDisplay()],
    ].filter(Boolean);
    const known = told.get(view.instance) ?? [];
    const facts = reports.map(([fact]) => JSON.stringify(fact));
    told.set(view.instance, facts);
    return reports.filter((_, index) => !known.includes(facts[index])).map(([, tell]) => tell);
  }

  async function settle() {
    for (let pass = 0; pass < MOST_PASSES; pass++) {
      const root = viewsOf(screen.UNSAFE_root, { width, height, insets });
      const boxes = layOut(root, { scale });
      const news = root.children.flatMap((top) => viewsIn(top)).flatMap((view) => newsFor(view, boxes));
      if (news.length === 0) return { root, boxes };
      await act(async () => news.forEach((tell) => tell()));
    }
    throw new Error(`The layout never comes to rest ${lastStep}.`);
  }

  const note = (found, when) => found.forEach((fault) => faults.has(fault) || faults.set(fault, `${fault}, ${when}`));

  function moveKeyboard(motion) {
    const event = { endCoordinates: { screenX: 0, screenY: height - keyboard, width, height: keyboard } };
    return act(async () =>
      ["Will", "Did"].forEach((when) => DeviceEventEmitter.emit(`keyboard${when}${motion}`, event)),
    );
  }

  async function find(description, isIt) {
    for (const started = Date.now(); ; await act(() => new Promise((resume) => setTimeout(resume, 25)))) {
      const { root, boxes } = await settle();
      const found = shownIn(root).find(isIt);
      if (found) {
        note([...layoutFaults({ root, boxes }, { scale }), ...nativeFaults(screen.toJSON())], lastStep);
        root.components.forEach((name) => seen.add(name));
        return { root, found };
      }
      if (Date.now() - started > PATIENCE_MS) {
        const shown = new Set(shownIn(root).flatMap((view) => view.name ?? wordsOf(view) ?? []));
        throw new Error(`There is no ${description} ${lastStep}. The screen shows: ${[...shown].join(" | ")}`);
      }
    }
  }

  async function operate(name, action) {
    const { found } = await find(name, (view) => view.isControl && isEnabled(view) && matches(name, view.name));
    lastStep = `after “${found.name}”`;
    await action(found.instance);
  }

  const touch = (event) => (control) => act(async () => void fireEvent(control, event));

  const tap = (control) => touch(control.props.onAccessibilityTap ? "accessibilityTap" : "press")(control);

  async function typeAndCheck({ instance, name }, ...texts) {
    const written = await typeInto(instance, ...texts);
    if (written.length > 0) note([`“${name}” has its text written back while typing`], lastStep);
  }

  return {
    faults: () => [...faults.values()],

    /** Waits for these words or this name. Each field beside them is also typed in, with the keyboard up. */
    async see(wanted) {
      const { root } = await find(wanted, (view) => matches(wanted, view.name) || matches(wanted, wordsOf(view)));
      const fields = shownIn(root).filter(({ isField }) => isField);
      if (fields.length === 0) return;
      await moveKeyboard("Show");
      note(layoutFaults(await settle(), { scale, keyboard }), `with the keyboard up ${lastStep}`);
      for (const field of fields) await typeAndCheck(field, `${field.props.text}1`, field.props.text);
      await moveKeyboard("Hide");
    },

    async press(...names) {
      for (const name of names) await operate(name, tap);
    },

    /** One of the actions that a control offers to screen readers, by its words. */
    perform: (name, words) =>
      operate(name, (control) => {
        const { name: actionName } = control.props.accessibilityActions.find(({ label }) => label === words);
        return act(async () => void fireEvent(control, "accessibilityAction", { nativeEvent: { actionName } }));
      }),

    hold: (name) => operate(name, touch("longPress")),

    type: (name, text) => operate(name, (instance) => typeAndCheck({ instance, name }, text)),
  };
}
