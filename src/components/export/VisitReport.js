import useVisitReport from "../../state/export/useVisitReport";
import useReviewActions from "../../state/visits/useReviewActions";
import { formatDate } from "../../utils/dates";
import Button from "../ui/Button";
import Card from "../ui/Card";
import Hint from "../ui/Hint";
import Page from "../ui/Page";
import Row from "../ui/Row";
import SwitchRow from "../ui/SwitchRow";
import Text from "../ui/Text";
import ReportViews from "./ReportViews";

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
