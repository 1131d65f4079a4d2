import { useState } from "react";
import ImageActions from "../components/images/ImageActions";
import ImageStage from "../components/images/ImageStage";
import StageLayout from "../components/stage/StageLayout";
import Pills from "../components/ui/Pills";
import StagePage from "../components/ui/StagePage";
import { asShared, numberBeside } from "../reports/identity";
import useCoverFaces from "../state/faces/useCoverFaces";
import useFlattened from "../state/flatten/useFlattened";
import useSettings from "../state/useSettings";
import useStored from "../state/useStored";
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
  const ownerIds = photos.map(({ personId }) => personId);
  const { data: owners, error } = useStored(({ people }) => Promise.all(ownerIds.map(people.get)), [ownerIds]);
  const shared = (item, person) => ({
    ...item,
    photo: asShared(item.photo, person),
    measurements: item.measurements.map((measurement) => asShared(measurement, person)),
  });
  const drawn = useFlattened(
    "comparison",
    owners && {
      ...{ ...route.params, detailed, decimals },
      items: { left: shared(items.left, owners[0]), right: shared(items.right, owners[1]) },
      crops: zoomed ? crops : undefined,
      covers: faces.covers,
    },
  );
  const [from, to] = photos.map((photo) => takenOn(photo) ?? "undated");
  const numbers = new Set(owners?.map((person) => numberBeside(null, person)));

  return (
    <StagePage title="Compare Preview">
      <StageLayout stage={<ImageStage error={error} {...drawn} label="Comparison image" />}>
        {(crops?.left || crops?.right) && (
          <Pills label="Framing" options={FRAMINGS} value={zoomed} onChange={setZoomed} />
        )}
        <Pills label="Contents" options={CONTENTS} value={detailed} onChange={setDetailed} />
        <ImageActions
          image={drawn.image}
          name={fileName(["Stanceline comparison", ...numbers, from, "to", to], "jpg")}
          faces={faces}
          mayShare={() => !detailed || mayShare({ mediaIds: [items.left.sourceId, items.right.sourceId] })}
        />
      </StageLayout>
    </StagePage>
  );
}
