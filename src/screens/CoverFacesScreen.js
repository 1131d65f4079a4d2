import { useEffect, useState } from "react";
import { useStore } from "zustand";
import CoverEditor from "../components/faces/CoverEditor";
import IconButton from "../components/ui/IconButton";
import StagePage from "../components/ui/StagePage";
import { useApp } from "../state/AppContext";
import { SEARCHING } from "../state/faces/useCoverFaces";
import useDialogs from "../state/useDialogs";
import counted from "../utils/counted";

/** Opened by useCoverFaces, which waits for its answer. */
export default function CoverFacesScreen({ navigation, route }) {
  const [photos] = useState(route.params.photos);
  const dialogs = useDialogs();
  const { drafts, setDraft, search, endReview } = useStore(useApp().stores.covers);
  const isBare = ({ id }) => drafts[id].covers.length === 0;
  const isUnsearched = ({ id }) => Boolean(drafts[id].cause);
  const [seen, setSeen] = useState([photos.find((one) => isBare(one) || isUnsearched(one)) ?? photos[0]]);
  const show = (next) => setSeen([...seen, next]);
  const photo = seen.at(-1);
  const index = photos.indexOf(photo);
  const several = photos.length > 1;

  useEffect(() => navigation.addListener("beforeRemove", () => endReview(false)), [navigation, endReview]);

  async function finish() {
    const unseen = photos.find((one) => isUnsearched(one) && !seen.includes(one));
    if (unseen) return show(unseen);
    const bare = photos.filter(isBare);
    const question = {
      icon: "eye",
      title: several ? `No cover on ${counted(bare.length, "photo")}` : "No cover on this photo",
      message: "A face without a cover can be seen in the exported file.",
      confirmLabel: "Continue without",
      cancelLabel: "Place a cover",
    };
    if (bare.length > 0 && !(await dialogs.confirm(question))) return show(bare[0]);
    endReview(true);
    return navigation.isFocused() && navigation.goBack();
  }

  const turn = (label, icon, to) => (
    <IconButton key={label} tone="dark" {...{ label, icon }} disabled={!photos[to]} onPress={() => show(photos[to])} />
  );

  return (
    <StagePage
      title="Cover faces"
      subtitle={several && `Photo ${index + 1} of ${photos.length}`}
      actions={
        several && [turn("Previous photo", "arrow-back", index - 1), turn("Next photo", "arrow-forward", index + 1)]
      }
    >
      <CoverEditor
        key={photo.id}
        photo={photo}
        draft={drafts[photo.id]}
        onChange={(covers) => setDraft(photo, covers)}
        onSearch={() => dialogs.run(SEARCHING, (work) => search(photo, work))}
        onDone={finish}
      />
    </StagePage>
  );
}
