import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from "expo-local-authentication";
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from "expo-screen-capture";
import { Platform } from "react-native";

const FULL_BLUR = 1;

/** The phone's own screen lock. */
export const lock = {
  /** A face or fingerprint never comes without one. */
  hasPasscode: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,

  /** Asks for the face, fingerprint or passcode, and gives whether it was the owner's. */
  askOwner: async (reason) => (await authenticateAsync({ promptMessage: reason, requireConfirmation: false })).success,

  /** Android has only the flag that also stops screenshots. On iOS that one may blank the app's own renders too. */
  async hideInSwitcher(hidden) {
    if (Platform.OS === "android") await (hidden ? preventScreenCaptureAsync() : allowScreenCaptureAsync());
    else await (hidden ? enableAppSwitcherProtectionAsync(FULL_BLUR) : disableAppSwitcherProtectionAsync());
  },
};
