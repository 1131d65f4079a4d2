import { useContext, useId, useLayoutEffect } from "react";
import { SetLayersContext } from "./ModalHost";

/** While mounted, shows its children in the ModalHost. `onClose` answers Android's Back and a tap outside. */
export default function ModalLayer({ onClose, onBackdrop = onClose, delay, children }) {
  const setLayers = useContext(SetLayersContext);
  const id = useId();

  useLayoutEffect(() => {
    setLayers((layers) => new Map(layers).set(id, { onClose, onBackdrop, delay, children }));
  }, [setLayers, id, onClose, onBackdrop, delay, children]);

  useLayoutEffect(
    () => () => setLayers((layers) => new Map([...layers].filter(([other]) => other !== id))),
    [setLayers, id],
  );

  return null;
}
