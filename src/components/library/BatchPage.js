import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { VIEWS } from "../../measure/named/views";
import { toAnalyze } from "../../state/library/createBatchStore";
import { colors, scaled } from "../../theme";
import counted from "../../utils/counted";
import { formatTaken } from "../../utils/dates";
import { messageFor } from "../../utils/errors";
import Thumbnail from "../people/Thumbnail";
import ActionRow from "../ui/ActionRow";
import Button from "../ui/Button";
import Card from "../ui/Card";
import Chip from "../ui/Chip";
import Hint from "../ui/Hint";
import Page from "../ui/Page";
import Row from "../ui/Row";
import { RecordDateModal } from "./DateModal";

const PROBLEMS = { nobody: "Nobody found", doubtful: "Doubtful", failed: "Could not analyze" };

const PhotoRow = ({ photo, ...row }) => <Row start={<Thumbnail photo={photo} style={styles.thumbnail} />} {...row} />;

function Undated({ photos, names }) {
  const [dating, setDating] = useState(null);
  return (
    <>
      <Card rows title={`No date (${photos.length})`} footer="A photo stays out of charts until it has a date.">
        {photos.length > 1 && <Row icon="calendar" title="Set one date for all" onPress={() => setDating(photos)} />}
        {photos.map((photo) => {
          const name = photo.label ?? names[photo.id] ?? "Photo";
          return (
            <PhotoRow
              key={photo.id}
              photo={photo}
              title="Set date"
              subtitle={name}
              label={`Set date of ${name}`}
              onPress={() => setDating([photo])}
            />
          );
        })}
      </Card>
      {dating && <RecordDateModal records={dating} onClose={() => setDating(null)} />}
    </>
  );
}

/** A batch's photos, with what each still needs first. The children head the page, and `action` replaces Analyze all. */
export default function BatchPage({ batch, action, children, ...page }) {
  const navigation = useNavigation();
  const { photos, findings, refused, names, error } = batch;
  const open = (photo) => () => navigation.navigate("Measure", { mediaId: photo.id });
  const problemOf = (photo) => photo.measurementCount === 0 && PROBLEMS[findings[photo.id]?.outcome];
  const undated = photos.filter((photo) => photo.undated);
  const toCheck = photos.filter(problemOf);
  const others = photos.filter((photo) => !problemOf(photo));
  const anyAnalyzed = Object.values(findings).some(({ outcome }) => outcome === "measured");

  const analyzing = toAnalyze(photos, findings).length > 0 && {
    label: Object.keys(findings).length > 0 ? "Analyze the rest" : "Analyze all",
    onPress: () => batch.analyze(),
  };
  const main = action || analyzing;
  const footer = (
    <ActionRow>
      {photos.length > 0 && (
        <Button
          label="Done"
          tone={main ? "neutral" : "action"}
          onPress={() => navigation.isFocused() && navigation.goBack()}
        />
      )}
      {main && <Button {...main} busy={batch.busy} style={styles.main} />}
    </ActionRow>
  );

  return (
    <Page {...page} footer={footer}>
      {children}
      {error && <Hint tone="caution">{messageFor(error)}</Hint>}
      {refused.length > 0 && (
        <Card rows title={`Not imported (${refused.length})`}>
          {refused.map(({ name, cause }, index) => (
            <Row key={index} icon="alert-circle" color={colors.danger} title={name ?? "A file"} subtitle={cause} />
          ))}
        </Card>
      )}
      {undated.length > 0 && <Undated photos={undated} names={names} />}
      {toCheck.length > 0 && (
        <Card rows title={`Not measured (${toCheck.length})`} footer="Open one to analyze it or place points yourself.">
          {toCheck.map((photo) => (
            <PhotoRow
              key={photo.id}
              photo={photo}
              title={problemOf(photo)}
              subtitle={findings[photo.id].cause}
              label={`${problemOf(photo)}, ${formatTaken(photo)}`}
              onPress={open(photo)}
            />
          ))}
        </Card>
      )}
      {others.length > 0 && (
        <Card rows title={`Photos (${others.length})`}>
          {anyAnalyzed && (
            <Hint style={styles.advice}>Check each view: a back taken for a front swaps left and right.</Hint>
          )}
          {others.map((photo) => (
            <PhotoRow
              key={photo.id}
              photo={photo}
              title={formatTaken(photo)}
              subtitle={photo.measurementCount > 0 ? counted(photo.measurementCount, "measurement") : names[photo.id]}
              label={[formatTaken(photo), VIEWS[photo.view]?.title].filter(Boolean).join(", ")}
              onPress={open(photo)}
            >
              {photo.view ? <Chip tone="tinted" label={VIEWS[photo.view].title} /> : undefined}
            </PhotoRow>
          ))}
        </Card>
      )}
    </Page>
  );
}

/** How Analyze all went, as a row of a Card. */
export function AnalysisRow({ batch: { photos, findings } }) {
  const measured = photos.filter((photo) => photo.measurementCount > 0);
  const before = measured.filter((photo) => !findings[photo.id]).length;
  const all = measured.length === photos.length;
  return (
    <Row
      icon="analytics"
      color={all ? colors.success : colors.action}
      title={`${measured.length} of ${photos.length} measured`}
      subtitle={before > 0 && `${counted(before, "was", "were")} measured before, and left alone`}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: scaled(54) },
  main: { flexGrow: 3 },
  advice: { margin: scaled(10) },
});
