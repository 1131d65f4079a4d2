import { titleOf } from "../../measure/readings";
import useCoverFaces from "../../state/faces/useCoverFaces";
import useFlattened from "../../state/flatten/useFlattened";
import useSettings from "../../state/useSettings";
import { takenOn } from "../../utils/dates";
import { UserError } from "../../utils/errors";
import { fileName } from "../../utils/fileName";
import StageLayout from "../stage/StageLayout";
import ImageActions from "./ImageActions";
import ImageDetails from "./ImageDetails";
import ImageStage from "./ImageStage";

const MISSING = { error: new UserError("Its file is missing. Restore a backup, or delete this record.") };

export default function ImageViewer({ record }) {
  const { id, snapshot, cleanUri, label } = record;
  const decimals = useSettings((settings) => settings.decimals);
  const photo = { ...snapshot, id, uri: cleanUri };
  const faces = useCoverFaces([photo]);
  const covers = faces.covers[id];
  // The saved file never changes, so a covered copy is drawn afresh from the clean photo.
  const covered = useFlattened("measurement", covers && { photo, measurement: snapshot, decimals, covers });
  const saved = record.missing ? MISSING : { image: record };
  const shown = covers ? covered : saved;
  const name = fileName(["Stanceline", label, titleOf(snapshot), takenOn(snapshot)], "jpg");

  return (
    <StageLayout stage={<ImageStage {...shown} label="Measurement image" />}>
      <ImageDetails record={record} decimals={decimals} />
      <ImageActions image={shown.image} name={name} faces={faces} />
    </StageLayout>
  );
}
