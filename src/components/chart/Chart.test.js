import { fireEvent, render, screen } from "@testing-library/react-native";
import { AppContext } from "../../state/AppContext";
import Chart from "./Chart";

test("a phone's touch near a dot presses its point, and one far from any does nothing", () => {
  const points = [1, 15].map((day) => ({ x: new Date(2026, 0, day).getTime(), value: 10, plusMinus: 2, day }));
  const onPressPoint = jest.fn();
  render(
    <AppContext value={{ device: {} }}>
      <Chart
        label="Knee"
        height={130}
        series={[{ color: "#3B82F6", points }]}
        labelOf={({ day }) => `Day ${day}`}
        onPressPoint={onPressPoint}
      />
    </AppContext>,
  );
  fireEvent(screen.root, "layout", { nativeEvent: { layout: { width: 300 } } });
  const touch = (locationX) =>
    fireEvent.press(screen.getByTestId("plot", { includeHiddenElements: true }), {
      nativeEvent: { locationX, locationY: 60 },
    });

  touch(160);
  touch(270);
  fireEvent.press(screen.getByRole("button", { name: "Day 1" }));
  expect(onPressPoint.mock.calls).toEqual([[points[1]], [points[0]]]);
});
