import { radius } from "../../theme";
import Button from "./Button";
import Dialog from "./Dialog";

/** A wide dialog for a list of ChooserCards or other rich content. */
export default function ChooserModal({ closeLabel = "Cancel", onClose, ...rest }) {
  const close = <Button label={closeLabel} tone="neutral" onPress={() => onClose()} />;
  return <Dialog wide corner={radius.chooser} onClose={onClose} buttons={close} {...rest} />;
}
