// Runs once as iOS and once as Android.
import launch, { errors, PATIENT } from "./phone/launch";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { Keyboard } from "react-native";
import PhotoStage from "../src/components/stage/PhotoStage";
import { SECOND_TAP_MS } from "../src/utils/doubleTap";
import { plainJpeg, rightAngleOn } from "./createTestStorage";
import { gallery } from "./phone/expoImagePicker";

const find = (text) => screen.findAllByText(text, {}, PATIENT);
const findButton = (name) => screen.findByRole("button", { name }, PATIENT);
const press = async (name) => fireEvent.press(await findButton(name));

// Jest lays nothing out, and a stage draws only once it knows its size.
function layOut() {
  const nativeEvent = { layout: { x: 0, y: 0, width: 390, height: 300 } };
  const views = screen.UNSAFE_root.findAll((node) => node.type === "View" && node.props.onLayout);
  return act(async () => views.forEach((view) => view.props.onLayout({ nativeEvent, persist() {} })));
}

test("a photo is imported and measured, and its angle is there after a restart", async () => {
  await launch();
  await find("No records yet");
  gallery.choices = [{ bytes: await plainJpeg() }];
  await press("Import");
  await findButton("Detect pose");
  await layOut();
  // An earlier tap would pass for the tail of the one that opened the photo.
  await act(() => new Promise((resume) => setTimeout(resume, SECOND_TAP_MS)));
  for (const { x, y } of rightAngleOn({}).points) {
    const tap = { x, y, at: { x: x * 300, y: y * 400 }, box: { x: 0, y: 0, width: 300, height: 400 } };
    await act(async () => screen.UNSAFE_getByType(PhotoStage).props.onTap(tap));
  }
  await press("Save measurement");
  await find(/saved$/);
  screen.unmount();

  await launch();
  await press(/^Photo, .* 1 measurement$/);
  await findButton("Detect pose");
  await layOut();
  expect(await screen.findByTestId("reading")).toHaveTextContent(/^90\.0°/);
}, 180000);

test("a dialog puts away a keyboard that is already up", async () => {
  const { stores } = await launch();
  jest.spyOn(Keyboard, "isVisible").mockReturnValueOnce(true);
  const dismiss = jest.spyOn(Keyboard, "dismiss");
  await act(async () => void stores.dialogs.getState().actions.alert({ title: "Over a search" }));
  expect(dismiss).toHaveBeenCalledTimes(1);
});

test("a screen that crashes offers the way back", async () => {
  const { navigation } = await launch();
  // Measure cannot render without its parameters.
  await act(async () => navigation.navigate("Measure"));
  await press("Back to Library");
  await find("No records yet");
  expect(errors.splice(0)).toHaveLength(1);
});
