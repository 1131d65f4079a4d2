import { useEffect, useEffectEvent, useMemo, useState } from "react";
import embedPhotos from "../../reports/embedPhotos";
import { paperFor } from "../../reports/paper";
import printReport from "../../reports/printReport";
import { blamingFullDisk } from "../../storage/space";
import { fileName } from "../../utils/fileName";
import { useApp } from "../AppContext";
import useLongTask from "../backup/useLongTask";
import useCoverFaces from "../faces/useCoverFaces";
import useFlatten from "../flatten/useFlatten";
import useSharing from "../sharing/useSharing";
import useDialogs from "../useDialogs";

/**
 * A report's `html` from `compose({ sources, paper })`, once its photos are embedded under their approved covers; until
 * then its `progress` or `error`. There is none while the photos or covers are newer than what was embedded.
 */
export function useComposed(compose, photos) {
  const { device } = useApp();
  const flatten = useFlatten();
  const faces = useCoverFaces(photos);
  const paper = paperFor(device.print.region());
  const [attempt, setAttempt] = useState(0);
  const [embedded, setEmbedded] = useState({});
  const key = JSON.stringify([photos.map(({ uri }) => uri), faces.covers, attempt]);
  const embed = useEffectEvent((work) => embedPhotos(device, photos, { covers: faces.covers, flatten, ...work }));

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const tell = (state) => signal.aborted || setEmbedded({ key, ...state });
    const onProgress = (done, message) => tell({ progress: { done, message } });
    blamingFullDisk(device.files, () => embed({ signal, onProgress }))
      .then(
        (sources) => tell({ sources }),
        (error) => tell({ error }),
      )
      .finally(device.screen.keepAwake());
    return () => controller.abort();
  }, [device, key]);

  const { sources, progress, error } = embedded.key === key ? embedded : {};
  const html = useMemo(() => sources && compose({ sources, paper }), [compose, sources, paper]);
  return { html, progress, error, paper, faces, retry: () => setAttempt(attempt + 1) };
}

/** Makes a file behind a progress dialog and hands it to the share sheet. `nameParts` are as `fileName` takes them. */
export default function useReports() {
  const { device } = useApp();
  const dialogs = useDialogs();
  const { shareFile } = useSharing();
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

    sharePdf: (nameParts, html) =>
      share("PDF", ({ signal, onProgress }) => {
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
