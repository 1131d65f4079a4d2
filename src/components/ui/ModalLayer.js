import { useContext, useId, useLayoutEffect } from "react";
import { Keyboard } from "react-native";
import { SetLayersContext } from "./ModalHost";

/** While mounted, shows its children in the ModalHost. `onClose` answers Android's Back and a tap outside. */
export default function ModalLayer({ onClose, onBackdrop = onClose, delay, children }) {
  const setLayers = useContext(SetLayersContext);
  const id = useId();

  // A layer makes room only for a keyboard that opens after it; one that is already up would hide its buttons.
  useLayoutEffect(() => {
    if (Keyboard.isVisible()) Keyboard.dismiss();
  }, []);

  useLayoutEffect(() => {
    setLayers((layers) => new Map(layers).set(id, { onClose, onBackdrop, delay, children }));
  }, [setLayers, id, onClose, onBackdrop, delay, children]);

  useLayoutEffect(
    () => () => setLayers((layers) => new Map([...layers].filter(([other]) => other !== id))),
    [setLayers, id],
  );

  return null;
}
