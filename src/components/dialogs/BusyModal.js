import { ActivityIndicator } from "react-native";
import { colors } from "../../theme";
import Button from "../ui/Button";
import Dialog from "../ui/Dialog";
import ProgressBar from "../ui/ProgressBar";

// Touches are held back at once, but work that ends sooner than this shows no card.
const QUIET_MS = 250;

export default function BusyModal({ title, message, progress, onCancel }) {
  return (
    <Dialog
      title={title}
      message={message}
      delay={QUIET_MS}
      onClose={onCancel}
      onBackdrop={null}
      buttons={onCancel && <Button label="Cancel" tone="neutral" onPress={onCancel} />}
    >
      {progress === undefined ? (
        <ActivityIndicator aria-label={title} size="large" color={colors.action} />
      ) : (
        <ProgressBar label={title} value={progress} />
      )}
    </Dialog>
  );
}
