import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { captionOf } from "../../bodyTests/catalog";
import { toAnalyze } from "../../state/library/createBatchStore";
import { tally } from "../../state/library/wording";
import { colors, scaled } from "../../theme";
import counted from "../../utils/counted";
import { formatTaken } from "../../utils/dates";
import { messageFor } from "../../utils/errors";
import Thumbnail from "../people/Thumbnail";
import ActionRow from "../ui/ActionRow";
import Button from "../ui/Button";
import Card from "../ui/Card";
import Hint from "../ui/Hint";
import Page from "../ui/Page";
import Row from "../ui/Row";
import { RecordDateModal } from "./DateModal";

const PROBLEMS = {
  doubtful: { title: "Doubtful", counted: "doubtful", footer: "No angles were saved. Open one to judge it yourself." },
  nobody: { title: "Nobody found", counted: "with nobody" },
  failed: { title: "Could not analyze", counted: "failed" },
};

/** The photos whose analysis ended so, and that have not been measured by hand since. */
const photosWith = (outcome, { photos, findings }) =>
  photos.filter((photo) => photo.measurementCount === 0 && findings[photo.id]?.outcome === outcome);

const PhotoRow = ({ photo, ...row }) => <Row picture={<Thumbnail photo={photo} style={styles.thumbnail} />} {...row} />;

function detailOf(photo, { findings, names }) {
  if (photo.measurementCount > 0) return counted(photo.measurementCount, "measurement");
  if (photo.missing) return "File missing";
  if (photo.visitId) return "Analyze it in its visit";
  return findings[photo.id]?.cause ?? photo.label ?? names[photo.id];
}

function PhotoCard({ title, footer, photos, batch, children }) {
  const navigation = useNavigation();
  if (photos.length === 0) return null;
  return (
    <Card rows title={`${title} (${photos.length})`} footer={footer}>
      {children}
      {photos.map((photo) => (
        <PhotoRow
          key={photo.id}
          photo={photo}
          title={[formatTaken(photo), captionOf(photo)].filter(Boolean).join(" · ")}
          subtitle={detailOf(photo, batch)}
          onPress={() => navigation.navigate("Measure", { mediaId: photo.id })}
        />
      ))}
    </Card>
  );
}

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
      {dating && (
        <RecordDateModal
          records={dating}
          fileName={dating.length === 1 && names[dating[0].id]}
          onClose={() => setDating(null)}
        />
      )}
    </>
  );
}

/** A batch's photos, with what each still needs first. The children head the page, and `action` replaces Analyze all. */
export default function BatchPage({ batch, action, children, ...page }) {
  const navigation = useNavigation();
  const { photos, findings, refused, names, error } = batch;
  const undated = photos.filter((photo) => photo.undated);
  const withProblems = Object.keys(PROBLEMS).flatMap((outcome) => photosWith(outcome, batch));
  const anyAnalyzed = Object.values(findings).some(({ outcome }) => outcome === "measured");
  const anyCharted = photos.some((photo) => photo.measurementCount > 0 && !photo.undated);
  const owners = new Set(photos.map((photo) => photo.personId));
  const personId = owners.size === 1 && photos[0].personId;

  const analyzing = toAnalyze(photos, findings).length > 0 && {
    label: Object.keys(findings).length > 0 ? "Analyze the rest" : "Analyze all",
    onPress: batch.analyze,
  };
  const main = action || analyzing;
  const buttons = (
    <ActionRow>
      {photos.length > 0 && (
        <Button
          label="Done"
          tone={main ? "neutral" : "action"}
          onPress={() => navigation.isFocused() && navigation.goBack()}
        />
      )}
      {main && <Button {...main} busy={batch.picking} style={styles.main} />}
    </ActionRow>
  );

  return (
    <Page {...page} footer={buttons}>
      {children}
      {anyCharted && personId && (
        <Card rows>
          <Row
            icon="trending-up"
            title="See what has changed"
            onPress={() => navigation.navigate("Person", { personId }, { pop: true })}
          />
        </Card>
      )}
      {error && <Hint tone="caution">{messageFor(error)}</Hint>}
      {refused.length > 0 && (
        <Card rows title={`Not imported (${refused.length})`}>
          {refused.map(({ name, cause }, index) => (
            <Row key={index} icon="alert-circle" color={colors.danger} title={name ?? "A file"} subtitle={cause} />
          ))}
        </Card>
      )}
      {undated.length > 0 && <Undated photos={undated} names={names} />}
      {Object.entries(PROBLEMS).map(([outcome, { title, footer }]) => (
        <PhotoCard key={outcome} title={title} footer={footer} photos={photosWith(outcome, batch)} batch={batch} />
      ))}
      <PhotoCard title="Photos" photos={photos.filter((photo) => !withProblems.includes(photo))} batch={batch}>
        {anyAnalyzed && (
          <Hint style={styles.advice}>Check each view: a back taken for a front swaps left and right.</Hint>
        )}
      </PhotoCard>
    </Page>
  );
}

/** How Analyze all went, as a row of a Card. */
export function AnalysisRow({ batch }) {
  const { photos, findings } = batch;
  const measured = photos.filter((photo) => photo.measurementCount > 0);
  const counts = [
    [measured.filter((photo) => !findings[photo.id]).length, "left as measured before"],
    ...Object.entries(PROBLEMS).map(([outcome, problem]) => [photosWith(outcome, batch).length, problem.counted]),
  ];
  return (
    <Row
      icon="analytics"
      color={measured.length === photos.length ? colors.success : colors.action}
      title={`${measured.length} of ${photos.length} measured`}
      subtitle={tally(counts)}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: scaled(54), borderWidth: StyleSheet.hairlineWidth, borderColor: colors.hairline },
  main: { flexGrow: 3 },
  advice: { margin: scaled(10) },
});
