import { useNavigation } from "@react-navigation/native";
import { namingsOf } from "../../bodyTests/catalog";
import { TESTS } from "../../bodyTests/table";
import { namedMeasurement } from "../../measure/named/catalog";
import { VIEWS } from "../../measure/named/views";
import { colors } from "../../theme";
import { placeHeading, PLACES, ROUND, seenFrom } from "../../visits/places";
import { openPlaces } from "../../visits/plan";
import { useApp } from "../AppContext";
import useImport from "../library/useImport";
import { noteOption } from "../textOptions";
import useDialogs from "../useDialogs";
import addToVisit from "./addToVisit";

/** What to ask for where nothing was detected. Of a posture's long list, the user chooses. */
function toPlaceByHand(place) {
  const { view, ...trial } = PLACES[place];
  if (!trial.test || TESTS[trial.test].posture) return [];
  return namingsOf(trial, view).map(namedMeasurement);
}

/** What the buttons of a visit's review do. Most take one of its `places`, as `readReview` gives them. */
export default function useReviewActions({ visit }) {
  const { storage, stores } = useApp();
  const dialogs = useDialogs();
  const navigation = useNavigation();
  const { importMedia } = useImport();
  const analysis = stores.analysis.getState();
  const visitId = visit.id;
  const attempt = (failure, task) => dialogs.run({ failure }, task);

  const adjust = ({ photo }, measurementId) => navigation.navigate("Measure", { mediaId: photo.id, measurementId });
  const placePoints = ({ photo }, place) => navigation.navigate("Measure", { mediaId: photo.id, place });
  const take = ({ place }) => navigation.navigate("Visit", { visitId, place });
  const chooseFromLibrary = ({ place }) => navigation.navigate("VisitPhotoPicker", { visitId, place });

  function answer(one, reply) {
    if (reply.action === "retake") return take(one);
    if (reply.action === "place") return placePoints(one, toPlaceByHand(one.place));
    return attempt("Could not measure the photo", () => analysis.answer(one.photo, reply));
  }

  const importPhoto = ({ place }) =>
    attempt("Could not add the photo", async () => {
      const fields = { personId: visit.personId, view: PLACES[place].view };
      const photo = await importMedia({ fields, photosOnly: true, open: false });
      const added = photo && (await addToVisit({ storage, stores }, { visit, place, photo, source: "import" }));
      if (!added?.visitId) return;
      navigation.setParams({ visitId: added.visitId });
      await added.analyzed;
    });

  async function correctView(one) {
    const options = ROUND.flatMap((view) => {
      const [{ title, facing }, value] = [VIEWS[view], seenFrom(one.place, view)];
      return value ? { icon: "body", title, subtitle: facing, value, selected: value === one.place } : [];
    });
    const place = await dialogs.choose({ title: "Which view is this?", options });
    if (place) await answer(one, { action: "confirm", place });
  }

  const takeOut = ({ photo }) =>
    attempt("Could not remove the photo", async () => {
      if (visit.photos.length === 1 && !visit.note) navigation.goBack();
      await storage.media.update(photo.id, { visitId: null });
      dialogs.toast("The photo stays in the Library");
    });

  return {
    ...{ adjust, placePoints, take, importPhoto, chooseFromLibrary, answer },
    analyze: (one) => answer(one, { action: "analyze" }),
    openReport: () => navigation.navigate("VisitReport", { visitId }),
    resume: () => navigation.navigate("Visit", { visitId }),
    changeTests: () => navigation.navigate("NewVisit", { visitId }),
    openPerson: () => navigation.navigate("Person", { personId: visit.personId }, { pop: true }),
    finish: () => attempt("Could not finish the visit", () => storage.visits.skip(visitId, openPlaces(visit))),

    async openMenu(one) {
      const action = await dialogs.choose({
        title: placeHeading(one.place),
        options: [
          { icon: "images", title: "Import another photo", value: importPhoto },
          { icon: "albums", title: "Use a Library photo", value: chooseFromLibrary },
          { icon: "sync", title: "Correct the view", value: correctView },
          { icon: "remove-circle", title: "Remove from the visit", color: colors.danger, value: takeOut },
        ],
      });
      await action?.(one);
    },

    assign: (person) =>
      attempt("Could not assign the visit", () => storage.visits.update(visitId, { personId: person?.id ?? null })),

    changeDate: (startedAt) => storage.visits.update(visitId, { startedAt }),

    editNote: noteOption(dialogs, {
      title: "Visit note",
      value: visit.note,
      save: (note) => storage.visits.update(visitId, { note }),
    }).value,

    async remove() {
      const confirmed = await dialogs.confirm({
        title: "Delete this visit?",
        message: "The visit and its note go. Its photos and their measurements stay in the Library.",
        confirmLabel: "Delete",
        danger: true,
      });
      if (!confirmed) return;
      await attempt("Could not delete the visit", async () => {
        await storage.visits.remove(visitId);
        navigation.goBack();
      });
    },
  };
}
