/** @jest-environment ./test/layout/environment.js */
import { render, screen } from "@testing-library/react-native";
import { ScrollView, View } from "react-native";
import Pills from "../../src/components/ui/Pills";
import Text from "../../src/components/ui/Text";
import { AppContext } from "../../src/state/AppContext";
import { SMALL_PHONE } from "./displays";
import layOut from "./layOut";
import layoutFaults from "./layoutFaults";
import viewsOf from "./viewsOf";

const APP = { device: {} };
const ROW = { flexDirection: "row", alignItems: "center" };
const BLENDS = ["Fade", "Wipe"].map((label) => ({ label, value: label }));

const Control = ({ name = "Save", ...style }) => (
  <View role="button" aria-label={name} style={{ height: 44, ...style }} />
);

function onPhone(element) {
  render(<AppContext value={APP}>{element}</AppContext>);
  return viewsOf(screen.UNSAFE_root, SMALL_PHONE);
}

function faultsOf(element, keyboard) {
  const root = onPhone(element);
  return layoutFaults({ root, boxes: layOut(root, { scale: 2 }) }, { scale: 2, keyboard });
}

test("pills that take a slider's room are found, and fitted ones leave it", () => {
  const row = (fitted) => (
    <View style={ROW}>
      <Pills fitted={fitted} options={BLENDS} />
      <Control name="Slider" flex={1} />
    </View>
  );
  expect(faultsOf(row(false))).toEqual([
    expect.stringMatching(/^“Fade” is 1\d\d×\d+ on a phone, but \d\d×\d+ by the rules of CSS$/),
    expect.stringMatching(/^“Wipe” is 1\d\d×\d+ on a phone/),
    "“Slider” has no size: 0×44",
  ]);
  expect(faultsOf(row(true))).toEqual([]);
});

test("a control is out of reach beyond its parent, the screen or the keyboard, unless it scrolls into view", () => {
  const lower = (marginTop) => <Control marginTop={marginTop} />;
  expect(faultsOf(<View style={{ height: 30 }}>{lower(0)}</View>)).toEqual(["“Save” is 14 points outside its parent"]);
  expect(faultsOf(lower(544))).toEqual(["“Save” is 20 points outside the screen"]);
  expect(faultsOf(<View role="dialog">{lower(300)}</View>, 254)).toEqual(["“Save” is 30 points outside the screen"]);
  expect(faultsOf(<ScrollView>{lower(900)}</ScrollView>)).toEqual([]);
  expect(faultsOf(<ScrollView style={{ maxHeight: 20 }}>{lower(0)}</ScrollView>)).toEqual([
    "“Save” scrolls in only 320×20",
  ]);
  const tooWide = <Control width={330} />;
  expect(faultsOf(<ScrollView>{tooWide}</ScrollView>)).toEqual(["“Save” is 10 points outside its parent"]);
});

test("a row that rounding can wrap is found", () => {
  const scrolling = (oneRow) => (
    <ScrollView horizontal>
      <Pills oneRow={oneRow} options={BLENDS} />
    </ScrollView>
  );
  expect(faultsOf(scrolling(false))).toContain("“Wipe” may wrap through rounding, in a row that scrolls");
  expect(faultsOf(scrolling(true))).toEqual([]);

  const padded = (
    <View style={ROW}>
      <Pills fitted oneRow={false} label="Blend" options={BLENDS} style={{ paddingLeft: 40 }} />
    </View>
  );
  expect(faultsOf(padded)).toEqual([expect.stringMatching(/^“Blend” wraps at \d+.* dpi$/)]);
});

test("words take the room that Inter gives them, and wrap", () => {
  function sizeOf(words) {
    const root = onPhone(<Text style={{ alignSelf: "flex-start", fontSize: 15, lineHeight: 20 }}>{words}</Text>);
    const { width, height } = layOut(root, { scale: 1 }).get(root.children[0]);
    return [width, height];
  }
  expect(sizeOf("WWWW")[0]).toBeGreaterThan(3 * sizeOf("iiii")[0]);
  expect(sizeOf("Knee flexion ".repeat(4))).toEqual([320, 40]);
  expect(sizeOf("W".repeat(50))).toEqual([320, 60]);
});
