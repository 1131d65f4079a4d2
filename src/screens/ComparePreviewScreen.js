import { useState } from "react";
import ImageActions from "../components/images/ImageActions";
import ImageStage from "../components/images/ImageStage";
import StageLayout from "../components/stage/StageLayout";
import Pills from "../components/ui/Pills";
import StagePage from "../components/ui/StagePage";
import useCoverFaces from "../state/faces/useCoverFaces";
import useFlattened from "../state/flatten/useFlattened";
import useSettings from "../state/useSettings";
import useDoubtCheck from "../state/visits/useDoubtCheck";
import { takenOn } from "../utils/dates";
import { fileName } from "../utils/fileName";

const CONTENTS = [
  { value: false, label: "Photos only" },
  { value: true, label: "With details" },
];
const FRAMINGS = [
  { value: false, label: "Whole photos" },
  { value: true, label: "As zoomed" },
];

export default function ComparePreviewScreen({ route }) {
  const { items, crops } = route.params;
  const decimals = useSettings((settings) => settings.decimals);
  const [detailed, setDetailed] = useState(true);
  const [zoomed, setZoomed] = useState(false);
  const photos = [items.left.photo, items.right.photo];
  const faces = useCoverFaces(photos);
  const mayShare = useDoubtCheck();
  const drawn = useFlattened("comparison", {
    ...{ ...route.params, detailed, decimals },
    crops: zoomed ? crops : undefined,
    covers: faces.covers,
  });
  const [from, to] = photos.map((photo) => takenOn(photo) ?? "undated");

  return (
    <StagePage title="Compare Preview">
      <StageLayout stage={<ImageStage {...drawn} label="Comparison image" />}>
        {(crops?.left || crops?.right) && (
          <Pills label="Framing" options={FRAMINGS} value={zoomed} onChange={setZoomed} />
        )}
        <Pills label="Contents" options={CONTENTS} value={detailed} onChange={setDetailed} />
        <ImageActions
          image={drawn.image}
          name={fileName(["Stanceline comparison", from, "to", to], "jpg")}
          faces={faces}
          mayShare={() => !detailed || mayShare({ mediaIds: [items.left.sourceId, items.right.sourceId] })}
        />
      </StageLayout>
    </StagePage>
  );
}
