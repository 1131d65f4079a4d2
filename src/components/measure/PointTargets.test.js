import { fireEvent, render, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { makeMutable } from "react-native-reanimated";
import { createStore } from "zustand";
import { AppContext } from "../../state/AppContext";
import createDialogStore from "../../state/createDialogStore";
import createMeasureStore from "../../state/measure/createMeasureStore";
import { MeasureContext } from "../../state/measure/useMeasure";
import { StageContext } from "../stage/StageContext";
import PointTargets, { Announcer } from "./PointTargets";

test("a screen reader moves a point by one pixel and hears the new angle", () => {
  const photo = { id: "photo", width: 200, height: 200 };
  const points = [
    [0, 0],
    [0, 0.5],
    [0.5, 0.5],
  ].map(([x, y]) => ({ x, y, source: "manual" }));
  const app = { device: {}, stores: { dialogs: createDialogStore(), settings: createStore(() => ({ decimals: 1 })) } };
  const store = createMeasureStore(app, { photo, measurements: [{ id: "a", kind: "angle", points }] });
  const settled = { x: 0, y: 0, width: 200, height: 200 };
  const stage = { settled, box: makeMutable(settled), drag: makeMutable(null) };
  const announce = jest.spyOn(AccessibilityInfo, "announceForAccessibilityWithOptions");
  render(
    <AppContext value={app}>
      <MeasureContext value={store}>
        <StageContext value={stage}>
          <PointTargets />
        </StageContext>
        <Announcer />
      </MeasureContext>
    </AppContext>,
  );
  expect(announce).toHaveBeenLastCalledWith(expect.stringMatching(/^Angle, 90\.0°/), { queue: true });

  const point = screen.getByRole("button", { name: "Point 1" });
  const { name } = point.props.accessibilityActions.find(({ label }) => label === "Move right");
  fireEvent(point, "accessibilityAction", { nativeEvent: { actionName: name } });
  expect(announce).toHaveBeenLastCalledWith(expect.stringMatching(/^Angle, 89\.4°/), { queue: true });
  expect(point).toBeSelected();
});
