import { useStore } from "zustand";
import { useApp } from "../../state/AppContext";
import LengthModal from "../lengths/LengthModal";
import HeightModal from "../people/HeightModal";
import TypedReadingModal from "../typed/TypedReadingModal";
import PasswordModal from "../backup/PasswordModal";
import BusyModal from "./BusyModal";
import OptionsModal from "./OptionsModal";
import PromptModal from "./PromptModal";
import QuestionModal from "./QuestionModal";

const MODALS = {
  question: QuestionModal,
  options: OptionsModal,
  prompt: PromptModal,
  height: HeightModal,
  length: LengthModal,
  busy: BusyModal,
  typed: TypedReadingModal,
  password: PasswordModal,
};

/** Draws what the dialog store has been asked to show. */
export default function OpenDialogs() {
  const open = useStore(useApp().stores.dialogs, (state) => state.open);
  return open.map(({ id, kind, props }) => {
    const Modal = MODALS[kind];
    return <Modal key={id} {...props} />;
  });
}
