import { NavigationContext } from "@react-navigation/native";
import { render, screen } from "@testing-library/react-native";
import { AccessibilityInfo, Platform } from "react-native";
import Hint from "./Hint";
import Text from "./Text";

const announce = AccessibilityInfo.announceForAccessibilityWithOptions;

beforeEach(() => announce.mockReset());
afterEach(() => jest.restoreAllMocks());

/** What a screen reader says as `show` is given each of `texts`. TalkBack reads changes inside a native live region. */
function heard(show, ...texts) {
  const said = [];
  announce.mockImplementation((words) => said.push(words));
  render(show(texts[0]));
  texts.slice(1).forEach((text, before) => {
    screen.rerender(show(text));
    const live = Platform.OS === "android" && screen.getByText(text).props.accessibilityLiveRegion;
    if (live && text !== texts[before]) said.push(text);
  });
  return said;
}

describe.each(["ios", "android"])("the screen reader on %s", (platform) => {
  beforeEach(() => jest.replaceProperty(Platform, "OS", platform));

  test("speaks each new hint once", () => {
    const hint = (words) => <Hint>{words}</Hint>;
    expect(heard(hint, "Tap the hip", "Tap the knee", "Tap the knee", "Drag")).toEqual(["Tap the knee", "Drag"]);
  });

  test.each([
    ["a countdown", (words) => <Text aria-live="assertive">{words}</Text>],
    ["an error", (words) => <Text role="alert">{words}</Text>],
    ["a status", (words) => <Text role="status">{words}</Text>],
    [
      "a caution",
      (words) => (
        <Hint tone="caution" icon={null}>
          {words}
        </Hint>
      ),
    ],
  ])("speaks %s from its first words on", (_, show) => {
    expect(heard(show, "3", "2", "1")).toEqual(["3", "2", "1"]);
  });

  test("leaves other words alone", () => {
    expect(heard((words) => <Text>{words}</Text>, "0:01", "0:02")).toEqual([]);
  });
});

test("VoiceOver finishes a hint before the next words, unless they are urgent", () => {
  render(
    <>
      <Text role="status">
        Knee <Text figures>{90}°</Text>
      </Text>
      <Text role="alert">No such date</Text>
    </>,
  );
  expect(announce.mock.calls).toEqual([
    ["Knee 90°", { queue: true }],
    ["No such date", { queue: false }],
  ]);
});

test("VoiceOver says nothing of a covered screen", () => {
  const covered = { isFocused: () => false };
  const hint = (words) => (
    <NavigationContext value={covered}>
      <Hint tone="caution" icon={null}>
        {words}
      </Hint>
    </NavigationContext>
  );
  expect(heard(hint, "Looking", "Nobody found")).toEqual([]);
});
