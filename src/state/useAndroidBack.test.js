import { NavigationContext } from "@react-navigation/native";
import { renderHook } from "@testing-library/react-native";
import { BackHandler, Platform } from "react-native";
import useAndroidBack from "./useAndroidBack";

const listeners = new Set();
const pressBack = () => [...listeners].reverse().some((listener) => listener());

beforeEach(() => {
  jest.replaceProperty(Platform, "OS", "android");
  jest.spyOn(BackHandler, "addEventListener").mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
});

test("a dialog keeps Back while the screen under it renders again", () => {
  const calls = [];
  const screen = renderHook((step) => useAndroidBack(() => calls.push(`screen ${step}`)), { initialProps: 1 });
  const dialog = renderHook(() => useAndroidBack(() => calls.push("dialog")));
  screen.rerender(2);
  pressBack();
  dialog.unmount();
  pressBack();
  expect(calls).toEqual(["dialog", "screen 2"]);
});

test("a covered screen lets Back pass", () => {
  const handler = jest.fn();
  const wrapper = (props) => <NavigationContext value={{ isFocused: () => false }} {...props} />;
  renderHook(() => useAndroidBack(handler), { wrapper });
  expect(pressBack()).toBe(false);
  expect(handler).not.toHaveBeenCalled();
});
