// expo-local-authentication and expo-screen-capture, with the habits of their iOS and Android sources.
import { Platform } from "react-native";
import { sendAppTo } from "./appState";

/** `holder` is who answers the prompt: "owner", "stranger", or "fault" where the system fails. */
export const phoneLock = {};
export const resetPhoneLock = () =>
  Object.assign(phoneLock, { hasPasscode: true, holder: "owner", prompts: [], secureFlag: false, blur: null });
resetPhoneLock();

export const SecurityLevel = { NONE: 0, SECRET: 1 };
export const getEnrolledLevelAsync = async () => Number(phoneLock.hasPasscode);

const aMoment = () => new Promise((resolve) => process.nextTick(resolve));

export async function authenticateAsync({ promptMessage }) {
  const isIos = Platform.OS === "ios";
  if (!promptMessage) throw new Error("`options.promptMessage` must be a non-empty string.");
  if (!phoneLock.hasPasscode) return { success: false, error: isIos ? "passcode_not_set" : "not_enrolled" };
  if (phoneLock.holder === "fault") throw new Error("Canceled authentication due to an internal error");
  phoneLock.prompts.push(promptMessage);
  // Before Android 11, the passcode is asked for by another activity.
  sendAppTo(isIos ? "inactive" : "background");
  await aMoment();
  sendAppTo("active");
  return phoneLock.holder === "owner" ? { success: true } : { success: false, error: "user_cancel" };
}

const onlyOn = (os, change) => async (value) => {
  if (Platform.OS !== os) throw new Error(`Not to be called on ${Platform.OS}`);
  Object.assign(phoneLock, change(value));
};

export const preventScreenCaptureAsync = onlyOn("android", () => ({ secureFlag: true }));
export const allowScreenCaptureAsync = onlyOn("android", () => ({ secureFlag: false }));
export const enableAppSwitcherProtectionAsync = onlyOn("ios", (blur = 0.5) => ({ blur }));
export const disableAppSwitcherProtectionAsync = onlyOn("ios", () => ({ blur: null }));
