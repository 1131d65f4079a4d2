import { useNavigation } from "@react-navigation/native";
import visitReport from "../../reports/visit/visitReport";
import useCoverFaces from "../faces/useCoverFaces";
import useDialogs from "../useDialogs";
import useMeasuring from "../visits/useMeasuring";
import useReports from "./useReports";

/** Sharing a visit's report, whose `contents` are from `readContents`. */
export default function useVisitReport(contents, decimals) {
  const { visit, person, views, cautions } = contents;
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const { paper, sharePdf } = useReports();
  const photos = views.map(({ photo }) => photo);
  const faces = useCoverFaces(photos);
  const analyzing = photos.some(useMeasuring(visit));

  const review = () => navigation.popTo("VisitReview", { visitId: visit.id });

  const askAboutDoubts = () =>
    dialogs.ask({
      icon: "help-circle",
      title: "Share before checking?",
      message: cautions.join("\n"),
      buttons: [
        { label: "Check first", value: "check" },
        { label: "Share with this warning", tone: "neutral", value: "share" },
      ],
    });

  async function share() {
    const answer = cautions.length > 0 ? await askAboutDoubts() : "share";
    if (answer === "check") review();
    if (answer !== "share") return;
    await sharePdf(["Stanceline", person?.name, "visit", new Date(visit.startedAt)], async ({ embed }) =>
      visitReport(contents, { sources: await embed(photos, faces.covers), paper, decimals }),
    );
  }

  return { paper, faces, analyzing, share, review };
}
