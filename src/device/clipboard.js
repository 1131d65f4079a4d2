import { setStringAsync } from "expo-clipboard";

export const clipboard = {
  /** Never reads, so no system asks for permission. */
  async copy(text) {
    if (!(await setStringAsync(text))) throw new Error("The clipboard did not take the text");
  },
};
