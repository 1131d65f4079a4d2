import { useNavigation } from "@react-navigation/native";
import visitReport from "../../reports/visit/visitReport";
import useCoverFaces from "../faces/useCoverFaces";
import useDoubtCheck from "../visits/useDoubtCheck";
import useMeasuring from "../visits/useMeasuring";
import useReports from "./useReports";

/** Sharing a visit's report, whose `contents` are from `readContents`. */
export default function useVisitReport(contents, decimals) {
  const { visit, person, views } = contents;
  const navigation = useNavigation();
  const mayShare = useDoubtCheck();
  const { paper, sharePdf } = useReports();
  const photos = views.map(({ photo }) => photo);
  const faces = useCoverFaces(photos);
  const analyzing = photos.some(useMeasuring(visit));

  const review = () => navigation.popTo("VisitReview", { visitId: visit.id });

  async function share() {
    if (!(await mayShare({ mediaIds: photos.map(({ id }) => id) }))) return;
    await sharePdf(["Stanceline", person?.name, "visit", new Date(visit.startedAt)], async ({ embed }) =>
      visitReport(contents, { sources: await embed(photos, faces.covers), paper, decimals }),
    );
  }

  return { paper, faces, analyzing, share, review };
}
