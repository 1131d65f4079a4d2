import { throwIfCancelled, UserError } from "../utils/errors";
import { fileName } from "../utils/fileName";
import withDeadline from "../utils/withDeadline";

// Android's web view drops a document that is over 20 MiB once it is encoded as base64.
export const MOST_CHARACTERS = 14e6;
// If the system ends the web view that prints, no answer ever comes.
export const PRINT_LIMIT_MS = 180000;

/** Prints a document to `{ uri, name }`. Printing cannot be stopped, so a file that comes too late is deleted. */
export default async function printReport({ print, files }, { html, paper, nameParts, signal }) {
  throwIfCancelled(signal);
  if (html.length > MOST_CHARACTERS) throw new UserError("This is too much for one PDF. Try again with fewer pages.");
  const printing = print.toFile(html, paper);
  const onLate = () => Promise.reject(new UserError("The PDF took too long to make. Try again with fewer pages."));

  try {
    const printed = await withDeadline(printing, { ms: PRINT_LIMIT_MS, onLate, signal });
    const name = fileName(nameParts, printed.split(".").pop());
    return { uri: await files.copyToTemporary(printed, name), name };
  } finally {
    printing.then(files.remove).catch(() => {});
  }
}
