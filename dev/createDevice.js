import { clipboard } from "../src/device/clipboard";
import { ids } from "../src/device/ids";
import { player } from "../src/device/player";
import { camera } from "./standIns/camera";
import { cipher } from "./standIns/cipher";
import { database } from "./standIns/database";
import { documents } from "./standIns/documents";
import { files } from "./standIns/files";
import { flatten } from "./standIns/flatten";
import { frames } from "./standIns/frames";
import { haptics } from "./standIns/haptics";
import { resizer } from "./standIns/resizer";
import { lock } from "./standIns/lock";
import { motion } from "./standIns/motion";
import { openSettings } from "./standIns/openSettings";
import { photoLibrary } from "./standIns/photoLibrary";
import { picker } from "./standIns/picker";
import { Preview } from "./standIns/Preview";
import { print } from "./standIns/print";
import { screen } from "./standIns/screen";
import { sharing } from "./standIns/sharing";
import { pixels } from "./standIns/pixels";
import { pose } from "./standIns/pose";
import { sounds } from "./standIns/sounds";
import { speech } from "./standIns/speech";

/** The phone's services, with stand-ins for what a browser lacks. */
export default function createDevice() {
  return {
    camera,
    cipher,
    clipboard,
    database,
    documents,
    files,
    flatten,
    frames,
    haptics,
    ids,
    resizer,
    lock,
    motion,
    openSettings,
    photoLibrary,
    picker,
    player,
    Preview,
    print,
    screen,
    sharing,
    pixels,
    pose,
    sounds,
    speech,
  };
}
