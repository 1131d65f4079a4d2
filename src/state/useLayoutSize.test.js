import { act, renderHook } from "@testing-library/react-native";
import useLayoutSize from "./useLayoutSize";

test("a size stays the same object while its view only moves or is covered", () => {
  const { result } = renderHook(useLayoutSize);
  const report = (layout) => {
    act(() => result.current[1]({ nativeEvent: { layout } }));
    return result.current[0];
  };

  expect(report({ x: 0, y: 0, width: 0, height: 0 })).toBeNull();
  const size = report({ x: 0, y: 0, width: 390, height: 500 });
  expect(size).toEqual({ width: 390, height: 500 });
  expect(report({ x: 0, y: 40, width: 390, height: 500 })).toBe(size);
  expect(report({ x: 0, y: 0, width: 0, height: 0 })).toBe(size);
  expect(report({ x: 0, y: 0, width: 390, height: 0 })).toEqual({ width: 390, height: 0 });
});
