import { useStore } from "zustand";
import visitReport from "../../reports/visit/visitReport";
import { useApp } from "../AppContext";
import useCoverFaces from "../faces/useCoverFaces";
import useReports from "./useReports";

/** Sharing a visit's report, whose `contents` are from `readContents`. */
export default function useVisitReport(contents, decimals) {
  const { visit, person, views } = contents;
  const { paper, sharePdf } = useReports();
  const photos = views.filter(({ pictured }) => pictured).map(({ photo }) => photo);
  const faces = useCoverFaces(photos);
  const analyzing = useStore(useApp().stores.analysis, ({ findings }) =>
    photos.some(({ id }) => findings[id]?.pending),
  );

  const share = () =>
    sharePdf(["Stanceline", person?.name, "visit", new Date(visit.startedAt)], async ({ embed }) =>
      visitReport(contents, { sources: await embed(photos, faces.covers), paper, decimals }),
    );

  return { paper, faces, analyzing, share };
}
