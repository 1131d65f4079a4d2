import { haptics } from "./standIns/haptics";

/** The phone's services, with stand-ins for what a browser lacks. */
export default function createDevice() {
  return {
    haptics,
  };
}
