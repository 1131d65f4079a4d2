import { paperFor } from "../../reports/paper";
import printReport from "../../reports/printReport";
import { fileName } from "../../utils/fileName";
import { useApp } from "../AppContext";
import useLongTask from "../backup/useLongTask";
import useCoverFaces from "../faces/useCoverFaces";
import useSharing from "../sharing/useSharing";
import useDialogs from "../useDialogs";

// About 170 dots an inch at the largest size that a page shows a photo.
const PICTURE = { longSide: 1200, quality: 0.8 };

/** Makes a file behind a progress dialog and hands it to the share sheet. `nameParts` are as `fileName` takes them. */
export default function useReports() {
  const { device } = useApp();
  const dialogs = useDialogs();
  const { shareFile } = useSharing();
  const { coveredJpeg } = useCoverFaces();
  const asLongTask = useLongTask();
  const paper = paperFor(device.print.region());

  const share = (format, make) =>
    asLongTask(async () => {
      const words = { busy: `Making the ${format}`, failure: `Could not make the ${format}`, cancellable: true };
      const file = await dialogs.run(words, make);
      if (file) await shareFile(file);
    })();

  /** A photo as a data URI, since iOS prints no local files; null if its file is lost. */
  async function embed(photo, covers) {
    if (!photo.uri) return null;
    const covered = covers?.[photo.uri]?.length > 0;
    const { uri } = await (covered ? coveredJpeg(photo, covers, PICTURE) : device.images.toJpeg(photo.uri, PICTURE));
    try {
      return `data:image/jpeg;base64,${await device.files.readBase64(uri)}`;
    } finally {
      await device.files.remove(uri);
    }
  }

  return {
    paper,

    /** `compose({ paper, embed, signal, onProgress })` gives the report's HTML. */
    sharePdf: (nameParts, compose) =>
      share("PDF", async ({ signal, onProgress }) => {
        const html = await compose({ paper, embed, signal, onProgress });
        onProgress(undefined, "Laying out the pages");
        return printReport(device, { html, paper, nameParts, signal });
      }),

    /** `compose({ signal, onProgress })` gives the file's text. */
    shareCsv: (nameParts, compose) =>
      share("CSV", async (work) => {
        const name = fileName(nameParts, "csv");
        return { uri: await device.files.writeTemporary(name, await compose(work)), name };
      }),
  };
}
