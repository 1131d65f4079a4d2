import Button from "../ui/Button";
import Dialog from "../ui/Dialog";

export default function QuestionModal({ buttons, onAnswer, ...dialog }) {
  return (
    <Dialog
      {...dialog}
      onClose={() => onAnswer(undefined)}
      buttons={buttons.map(({ value, ...button }) => (
        <Button key={button.label} {...button} onPress={() => onAnswer(value)} />
      ))}
    />
  );
}
