import { blamingFullDisk } from "../../storage/space";
import { SECOND_TAP_MS } from "../../utils/doubleTap";
import { UserError } from "../../utils/errors";

const MIME_TYPES = {
  csv: "text/csv",
  jpg: "image/jpeg",
  mov: "video/quicktime",
  mp4: "video/mp4",
  pdf: "application/pdf",
  zip: "application/zip",
};

const mimeTypeOf = (name) => MIME_TYPES[name.split(".").pop()] ?? "application/octet-stream";

/** The two ways in which a file leaves the app. Each takes `{ uri, name }`, shows its own messages and never throws. */
export default function createSharing({ files, sharing, photoLibrary }, dialogs) {
  // Other apps show a file by its name on disk. The copy stays until temporary files are next cleared, since the
  // receiving app may read it after the sheet has closed.
  const named = ({ uri, name }) =>
    decodeURIComponent(uri).endsWith(`/${name}`) ? uri : files.copyToTemporary(uri, name);

  const attempt = (failure, write) => dialogs.run({ failure }, () => blamingFullDisk(files, write));

  async function share(file) {
    const opened = await attempt("Could not share", async () => {
      if (!(await sharing.isAvailable())) throw new UserError("Sharing is not available on this device.");
      await sharing.share(await named(file), mimeTypeOf(file.name));
      return true;
    });
    return Boolean(opened);
  }

  async function addToPhotos(file) {
    const uri = await named(file);
    try {
      return await photoLibrary.add(uri);
    } finally {
      if (uri !== file.uri) await files.remove(uri);
    }
  }

  async function offerShare(file) {
    const wanted = await dialogs.confirm({
      icon: "images",
      title: "No permission to add photos",
      message: "Allow Stanceline to add to your photo library in the system’s settings, or share the image instead.",
      confirmLabel: "Share",
    });
    if (wanted) await share(file);
  }

  // An export can be over before the second half of a double tap arrives.
  let exported = {};

  async function exportImage(file) {
    const at = Date.now();
    if (exported.uri === file.uri && at - exported.at < SECOND_TAP_MS) return false;
    const added = await attempt("Could not export", () => addToPhotos(file));
    if (added) {
      exported = { uri: file.uri, at };
      dialogs.toast("Exported to Photos");
    }
    if (added === false) await offerShare(file);
    return Boolean(added);
  }

  // A double tap must not export twice, and Android refuses a second sheet.
  let working = false;
  const singly = (work) => async (file) => {
    if (working) return false;
    working = true;
    try {
      return await work(file);
    } finally {
      working = false;
    }
  };

  return {
    /** True once the sheet has been shown and closed. The systems do not tell whether the file was sent. */
    shareFile: singly(share),
    exportToPhotos: singly(exportImage),
  };
}
