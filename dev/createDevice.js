import { database } from "../src/device/database";
import { ids } from "../src/device/ids";
import { files } from "./standIns/files";
import { haptics } from "./standIns/haptics";
import { images } from "./standIns/images";
import { picker } from "./standIns/picker";

/** The phone's services, with stand-ins for what a browser lacks. */
export default function createDevice() {
  return {
    database,
    files,
    haptics,
    ids,
    images,
    picker,
  };
}
