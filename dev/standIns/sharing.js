import { simulation } from "../simulation";

export const nameOf = (uri) => decodeURIComponent(uri.split("/").pop());

export async function download(uri, mimeType) {
  // A browser would add its own extension to a file whose type it has to guess.
  const typed = new Blob([await (await fetch(uri)).blob()], { type: mimeType });
  const link = Object.assign(document.createElement("a"), { href: URL.createObjectURL(typed), download: nameOf(uri) });
  link.click();
  URL.revokeObjectURL(link.href);
}

/** The share sheet is a download. */
export const sharing = {
  isAvailable: async () => !simulation.getState().sharingUnavailable,
  share: download,
};
