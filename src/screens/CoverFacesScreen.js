import { useEffect, useState } from "react";
import { useStore } from "zustand";
import CoverEditor from "../components/faces/CoverEditor";
import IconButton from "../components/ui/IconButton";
import StagePage from "../components/ui/StagePage";
import { useApp } from "../state/AppContext";
import useDialogs from "../state/useDialogs";
import counted from "../utils/counted";

/** Opened by useCoverFaces, which waits for its answer. */
export default function CoverFacesScreen({ navigation, route }) {
  const { photos } = route.params;
  const dialogs = useDialogs();
  const { covers, setCovers, endReview } = useStore(useApp().stores.covers);
  const bare = photos.filter(({ uri }) => covers[uri].length === 0);
  const firstBare = photos.indexOf(bare[0]);
  const [index, setIndex] = useState(Math.max(0, firstBare));
  const photo = photos[index];
  const several = photos.length > 1;

  useEffect(() => navigation.addListener("beforeRemove", () => endReview(false)), [navigation, endReview]);

  async function finish() {
    const question = {
      icon: "eye",
      title: several ? `No cover on ${counted(bare.length, "photo")}` : "No cover on this photo",
      message: "A face without a cover can be seen in the exported file.",
      confirmLabel: "Continue without",
      cancelLabel: "Place a cover",
    };
    if (bare.length > 0 && !(await dialogs.confirm(question))) return setIndex(firstBare);
    endReview(true);
    return navigation.isFocused() && navigation.goBack();
  }

  const turn = (label, icon, to) => (
    <IconButton key={label} tone="dark" {...{ label, icon }} disabled={!photos[to]} onPress={() => setIndex(to)} />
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
        key={photo.uri}
        photo={photo}
        covers={covers[photo.uri]}
        onChange={(list) => setCovers(photo.uri, list)}
        onDone={finish}
      />
    </StagePage>
  );
}
