import { sum } from "d3-array";
import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import useVisitReport from "../../state/export/useVisitReport";
import useTextScale from "../../state/useTextScale";
import useReviewActions from "../../state/visits/useReviewActions";
import { colors, radius, space, textScales } from "../../theme";
import counted from "../../utils/counted";
import { formatDate } from "../../utils/dates";
import Covers from "../faces/Covers";
import Button from "../ui/Button";
import Card from "../ui/Card";
import Hint from "../ui/Hint";
import Page from "../ui/Page";
import Row from "../ui/Row";
import SwitchRow from "../ui/SwitchRow";
import Text from "../ui/Text";

/** The photos that go into a report, each whole, under the face `covers` that they will have there. */
function ReportViews({ views, covers }) {
  const width = useTextScale() > textScales.bar ? "50%" : "25%";
  return (
    <View style={styles.views}>
      {views.map(({ title, photo, annotations }) => (
        <View key={photo.id} style={[styles.view, { width }]}>
          <View style={[styles.picture, { aspectRatio: photo.width / photo.height }]}>
            <Image
              accessibilityLabel=""
              source={photo.thumbnailUri}
              cachePolicy="none"
              style={StyleSheet.absoluteFill}
            />
            <Covers covers={covers[photo.id]} photo={photo} />
          </View>
          <Text variant="small" centered color={colors.ink}>
            {title}
          </Text>
          <Text variant="small" centered color={colors.muted}>
            {counted(
              sum(annotations, ({ valueCount }) => valueCount),
              "angle",
            )}
          </Text>
        </View>
      ))}
    </View>
  );
}

function summaryOf({ person, answers }) {
  if (answers.length > 0)
    return answers.map(({ since, headline }) => `Since ${formatDate(since)}: ${headline}.`).join("\n");
  return person
    ? "Changes and trend charts appear once the same angles are measured at another visit."
    : "Assign the visit to a person to follow its angles over time.";
}

export default function VisitReport({ contents, decimals }) {
  const { visit, person, views, cautions } = contents;
  const { paper, faces, analyzing, share, review } = useVisitReport(contents, decimals);
  const { editNote } = useReviewActions({ visit });

  return (
    <Page
      title="Visit report"
      subtitle={[formatDate(visit.startedAt), person?.name].filter(Boolean).join(" · ")}
      footer={
        <>
          {analyzing && <Hint>Waiting for the last photos to be analyzed.</Hint>}
          <Button label="Share PDF" icon="share-outline" busy={analyzing} onPress={share} />
        </>
      }
    >
      {cautions.length > 0 && (
        <Card title="Still to check" footer="The report says so too.">
          {cautions.map((caution) => (
            <Hint key={caution} tone="caution">
              {caution}
            </Hint>
          ))}
          <Button size="compact" tone="neutral" label="Check in the review" onPress={review} />
        </Card>
      )}
      <Card title="In the report" footer={`One or two ${paper.name} pages.`}>
        <ReportViews views={views} covers={faces.covers} />
        <Text>{summaryOf(contents)}</Text>
      </Card>
      <Card rows>
        <SwitchRow
          icon="eye-off"
          title="Cover faces"
          subtitle={faces.caution}
          value={faces.on}
          onChange={faces.toggle}
        />
        <Row icon="create" title={visit.note ? "Note" : "Add note"} subtitle={visit.note} onPress={editNote} />
      </Card>
    </Page>
  );
}

const styles = StyleSheet.create({
  views: { flexDirection: "row", flexWrap: "wrap", alignItems: "flex-end", margin: -space.xs / 2 },
  view: { padding: space.xs / 2 },
  picture: { marginBottom: space.xs, borderRadius: radius.hint, overflow: "hidden", backgroundColor: colors.fill },
});
