import { useMemo, useRef, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { viewTitleOf } from "../../compare/table";
import { annotationsOf } from "../../overlay/annotations";
import useSettings from "../../state/useSettings";
import { PANEL_WIDTH, scaled, space } from "../../theme";
import { formatTaken } from "../../utils/dates";
import Legend from "../stage/Legend";
import PhotoStage from "../stage/PhotoStage";
import StageOverlay from "../stage/StageOverlay";
import EmptyState from "../ui/EmptyState";
import StagePage from "../ui/StagePage";
import { Disclaimer } from "./Workspace";

/**
 * Measure with nothing to edit: as a client sees it, or with a `problem` in place of the photo. The angles are still
 * listed then, since they do not need the file.
 */
export default function ShownPhoto({ photo, measurements, selectedId, problem }) {
  const { width, height } = useWindowDimensions();
  const decimals = useSettings((settings) => settings.decimals);
  const [chosenId, choose] = useState(selectedId);
  const chosen = measurements?.find(({ id }) => id === chosenId) ?? measurements?.[0];
  const entries = useMemo(() => annotationsOf(measurements ?? [], chosen?.id), [measurements, chosen]);
  const overlay = useRef(null);
  const wide = width > height;
  const [title = "Photo", ...details] = photo
    ? [photo.label, !photo.undated && formatTaken(photo), viewTitleOf({ photo, measurements })].filter(Boolean)
    : [];

  return (
    <StagePage title={title} subtitle={details.join(" · ")} footer={<Disclaimer />}>
      <View style={[styles.parts, wide && styles.beside]}>
        {problem ? (
          <EmptyState onBlack icon="image-outline" {...problem} />
        ) : (
          <PhotoStage photo={photo} onTap={(place) => choose(overlay.current.measurementAt(place) ?? chosenId)}>
            <StageOverlay
              ref={overlay}
              {...{ entries, photo, decimals }}
              pointNumbers={!chosen?.name}
              quietLabels={false}
            />
          </PhotoStage>
        )}
        {chosen && (
          <Legend
            {...{ entries, photo, decimals }}
            onSelect={problem ? undefined : choose}
            style={wide ? styles.side : styles.under}
          />
        )}
      </View>
    </StagePage>
  );
}

const styles = StyleSheet.create({
  parts: { flex: 1, gap: space.s, padding: space.s, paddingTop: 0 },
  beside: { flexDirection: "row" },
  under: { width: "100%", maxWidth: PANEL_WIDTH, maxHeight: "34%", alignSelf: "center" },
  side: { width: scaled(344) },
});
