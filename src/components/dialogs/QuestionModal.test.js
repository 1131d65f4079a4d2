import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { AppContext } from "../../state/AppContext";
import { SECOND_TAP_MS } from "../../utils/doubleTap";
import ModalHost from "../ui/ModalHost";
import QuestionModal from "./QuestionModal";

const APP = { device: { haptics: { light() {}, medium() {} } } };
const BUTTONS = [
  { label: "Delete", tone: "danger", value: "delete" },
  { label: "Keep", tone: "neutral", value: "keep" },
];

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("the second half of a double tap cannot give a destructive answer", () => {
  const onAnswer = jest.fn();
  render(
    <AppContext value={APP}>
      <ModalHost>
        <QuestionModal title="Delete this video?" buttons={BUTTONS} onAnswer={onAnswer} />
      </ModalHost>
    </AppContext>,
  );
  const press = (name) => fireEvent.press(screen.getByRole("button", { name }));

  press("Delete");
  press("Keep");
  act(() => jest.advanceTimersByTime(2 * SECOND_TAP_MS));
  press("Delete");
  expect(onAnswer.mock.calls).toEqual([["keep"], ["delete"]]);
});
