import embedPhotos from "../../reports/embedPhotos";
import { paperFor } from "../../reports/paper";
import printReport from "../../reports/printReport";
import { blamingFullDisk } from "../../storage/space";
import { fileName } from "../../utils/fileName";
import { useApp } from "../AppContext";
import useLongTask from "../backup/useLongTask";
import useFlatten from "../flatten/useFlatten";
import useSharing from "../sharing/useSharing";
import useDialogs from "../useDialogs";

/** Makes a file behind a progress dialog and hands it to the share sheet. `nameParts` are as `fileName` takes them. */
export default function useReports() {
  const { device } = useApp();
  const dialogs = useDialogs();
  const { shareFile } = useSharing();
  const flatten = useFlatten();
  const asLongTask = useLongTask();
  const paper = paperFor(device.print.region());

  const share = (format, make) =>
    asLongTask(async () => {
      const words = { busy: `Making the ${format}`, failure: `Could not make the ${format}`, cancellable: true };
      const file = await dialogs.run(words, (work) => blamingFullDisk(device.files, () => make(work)));
      if (file) await shareFile(file);
    })();

  return {
    paper,

    /** `compose({ paper, embed })` gives the report's HTML. `embed(photos, covers)` gives their data URIs. */
    sharePdf: (nameParts, compose) =>
      share("PDF", async ({ signal, onProgress }) => {
        const embed = (photos, covers) => embedPhotos(device, photos, { covers, flatten, signal, onProgress });
        const html = await compose({ paper, embed });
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
