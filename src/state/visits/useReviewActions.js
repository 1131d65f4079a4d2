import { useNavigation } from "@react-navigation/native";
import { useApp } from "../AppContext";
import useDialogs from "../useDialogs";

/** What the buttons of a visit's review do. */
export default function useReviewActions({ visit, slots }) {
  const { storage, stores } = useApp();
  const dialogs = useDialogs();
  const navigation = useNavigation();
  const visitId = visit.id;

  const hasHandWork = (view) =>
    slots
      .flatMap((slot) => (slot.view === view ? slot.measurements : []))
      .some(({ points }) => points.some(({ source }) => source === "manual"));

  const confirmRetake = () =>
    dialogs.confirm({
      title: "Retake this view?",
      message: "The new photo replaces this one, along with the points that you placed on it.",
      confirmLabel: "Retake",
      danger: true,
    });

  return {
    adjust: ({ photo }, measurementId) => navigation.navigate("Measure", { mediaId: photo.id, measurementId }),
    place: ({ photo, toPlace }) => navigation.navigate("Measure", { mediaId: photo.id, place: toPlace }),
    analyze: ({ photo }) => stores.analysis.getState().analyze(photo),
    openReport: () => navigation.navigate("VisitReport", { visitId }),
    resume: () => navigation.navigate("Visit", { visitId }),

    async take({ view }) {
      if (!hasHandWork(view) || (await confirmRetake())) navigation.navigate("Visit", { visitId, view });
    },

    assign: (person) =>
      dialogs.run({ failure: "Could not assign the visit" }, () =>
        storage.visits.update(visitId, { personId: person?.id ?? null }),
      ),

    changeDate: (capturedAt) => storage.media.update(visit.photos[0].id, { capturedAt }),

    editNote: () =>
      dialogs.prompt({
        title: "Visit note",
        label: "Note",
        value: visit.note ?? "",
        multiline: true,
        save: (note) => storage.visits.update(visitId, { note }),
      }),

    async remove() {
      const confirmed = await dialogs.confirm({
        title: "Delete this visit?",
        message: "The visit and its note go. Its photos and their measurements stay in the Library.",
        confirmLabel: "Delete",
        danger: true,
      });
      if (!confirmed) return;
      await dialogs.run({ failure: "Could not delete the visit" }, async () => {
        await storage.visits.remove(visitId);
        navigation.goBack();
      });
    },
  };
}
