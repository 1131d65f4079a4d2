import { getLocales } from "expo-localization";
import { printToFileAsync } from "expo-print";

export const print = {
  /** The region in the phone's settings, such as "US", or null. */
  region: () => getLocales()[0].regionCode,

  /** What that region writes before decimals: "." or ",". */
  decimalSeparator: () => getLocales()[0].decimalSeparator,

  /** Prints a document on paper of that size in points, and gives the URI of the temporary file. */
  async toFile(html, { width, height }) {
    // Android's web view would otherwise enlarge the text by the system's font scale.
    const { uri } = await printToFileAsync({ html, width, height, textZoom: 100 });
    // iOS resolves, with no address, when it has drawn nothing.
    if (!uri) throw new Error("The PDF was not written");
    return uri;
  },
};
