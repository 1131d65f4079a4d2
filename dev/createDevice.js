import { database } from "../src/device/database";
import { ids } from "../src/device/ids";
import { player } from "../src/device/player";
import { files } from "./standIns/files";
import { flatten } from "./standIns/flatten";
import { frames } from "./standIns/frames";
import { haptics } from "./standIns/haptics";
import { images } from "./standIns/images";
import { photoLibrary } from "./standIns/photoLibrary";
import { picker } from "./standIns/picker";
import { sharing } from "./standIns/sharing";
import { pixels } from "./standIns/pixels";
import { pose } from "./standIns/pose";

/** The phone's services, with stand-ins for what a browser lacks. */
export default function createDevice() {
  return {
    database,
    files,
    flatten,
    frames,
    haptics,
    ids,
    images,
    photoLibrary,
    picker,
    player,
    sharing,
    pixels,
    pose,
  };
}
