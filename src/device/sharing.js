import { isAvailableAsync, shareAsync } from "expo-sharing";

export const sharing = {
  isAvailable: () => isAvailableAsync(),

  /** Settles when the sheet closes, whether or not the file was sent. iOS takes the type from the file's extension. */
  share: (uri, mimeType) => shareAsync(uri, { mimeType }),
};
