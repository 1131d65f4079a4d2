import { useState } from "react";
import IconButton from "../ui/IconButton";
import HelpModal from "./HelpModal";

/** The round "?". */
export default function HelpButton(props) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton label="Help" icon="help" onPress={() => setOpen(true)} {...props} />
      {open && <HelpModal onClose={() => setOpen(false)} />}
    </>
  );
}
