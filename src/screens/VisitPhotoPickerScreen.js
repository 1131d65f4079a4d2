import { useRef } from "react";
import RecordPicker from "../components/library/RecordPicker";
import { useApp } from "../state/AppContext";
import useDialogs from "../state/useDialogs";
import addToVisit from "../state/visits/addToVisit";
import { placePhrase } from "../visits/places";

const TYPES = ["photo"];

/** Fills one `place` of a visit with a photo from the Library. */
export default function VisitPhotoPickerScreen({ navigation, route }) {
  const { visitId, place } = route.params;
  const app = useApp();
  const dialogs = useDialogs();
  const adding = useRef(false);

  async function add({ id }) {
    const [visit, photo] = [await app.storage.visits.get(visitId), await app.storage.media.get(id)];
    const added = await addToVisit(app, { visit, place, photo, source: "library" });
    if (added.again) return;
    if (navigation.isFocused()) navigation.popTo("VisitReview", { visitId: added.visitId ?? visitId });
    await added.analyzed;
  }

  async function choose(record) {
    if (adding.current) return;
    adding.current = true;
    await dialogs.run({ failure: "Could not add the photo" }, () => add(record));
    adding.current = false;
  }

  return <RecordPicker title={`Photo ${placePhrase(place)}`} types={TYPES} onChoose={choose} />;
}
