import { useEffect, useState } from "react";
import { useHugeText } from "../../state/useTextScale";
import { SECOND_TAP_MS } from "../../utils/doubleTap";
import Button from "../ui/Button";
import Dialog from "../ui/Dialog";

export default function QuestionModal({ buttons, onAnswer, ...dialog }) {
  // A destructive answer can open right under the finger that asked, where a double tap would give it unread.
  const [armed, setArmed] = useState(false);
  useEffect(() => {
    // Counted from the first frame, since a tap can be held up as long as that frame is.
    let timer;
    const frame = requestAnimationFrame(() => (timer = setTimeout(() => setArmed(true), SECOND_TAP_MS)));
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, []);

  const answers = buttons.map(({ value, ...button }) => (
    <Button
      key={button.label}
      {...button}
      disabled={button.tone === "danger" && !armed}
      onPress={() => onAnswer(value)}
    />
  ));
  // Kept in view, three huge buttons would leave no room for the question.
  const place = useHugeText() && buttons.length > 2 ? { children: answers } : { buttons: answers };
  return <Dialog {...dialog} {...place} onClose={() => onAnswer(undefined)} />;
}
