import { useHugeText } from "../../state/useTextScale";
import Button from "../ui/Button";
import Dialog from "../ui/Dialog";

export default function QuestionModal({ buttons, onAnswer, ...dialog }) {
  const answers = buttons.map(({ value, ...button }) => (
    <Button key={button.label} {...button} onPress={() => onAnswer(value)} />
  ));
  // Kept in view, three huge buttons would leave no room for the question.
  const place = useHugeText() && buttons.length > 2 ? { children: answers } : { buttons: answers };
  return <Dialog {...dialog} {...place} onClose={() => onAnswer(undefined)} />;
}
