import { useState } from "react";
import BatchPage, { AnalysisRow } from "../components/library/BatchPage";
import PersonPickerModal from "../components/people/PersonPickerModal";
import Card from "../components/ui/Card";
import Row from "../components/ui/Row";
import { MOST_AT_ONCE } from "../state/library/createImporter";
import useBatch from "../state/library/useBatch";
import useRecordActions from "../state/library/useRecordActions";
import { tally } from "../state/library/wording";
import useDialogs from "../state/useDialogs";
import { colors } from "../theme";
import counted from "../utils/counted";

const STEPS = [
  {
    icon: "images",
    title: `Choose up to ${MOST_AT_ONCE} photos`,
    subtitle: "They are copied, without their location.",
  },
  { icon: "calendar", title: "Each keeps its own date", subtitle: "Any without one are listed for you to date." },
  { icon: "analytics", title: "Analyze them in one go", subtitle: "Their angles join the person’s charts." },
];

/** Takes a `personId`, or the picked files that are `waiting` after Android closed the app. */
export default function ImportSeveralScreen({ route }) {
  const batch = useBatch(route.params);
  const { person, photos, waiting, imported, repeats, refused, findings } = batch;
  const { assign } = useRecordActions();
  const dialogs = useDialogs();
  const [choosingPerson, setChoosingPerson] = useState(false);
  const begun = imported + repeats + refused.length > 0;

  // Someone who is going on to the next person's photos must not hand over the last one's unawares.
  const mayMoveTo = (chosen) =>
    !person ||
    dialogs.confirm({
      icon: "person",
      title: `Move ${counted(photos.length, "photo")}?`,
      message:
        `The photos listed here leave ${person.name}${chosen ? ` and go to ${chosen.name}` : ""}. ` +
        "To import someone else’s instead, tap Done and start again.",
      confirmLabel: "Move",
    });

  async function choosePerson(chosen) {
    setChoosingPerson(false);
    const personId = chosen?.id ?? null;
    if (personId === batch.personId) return;
    if (photos.length === 0 || ((await mayMoveTo(chosen)) && (await assign(photos, personId))))
      batch.setPerson(personId);
  }

  const action =
    waiting.length > 0
      ? {
          label: begun ? "Import the rest" : `Import ${counted(waiting.length, "photo")}`,
          onPress: batch.importWaiting,
        }
      : photos.length === 0 && { label: "Choose photos", icon: "images", onPress: batch.choose };

  return (
    <BatchPage title="Import several" batch={batch} action={action}>
      <Card rows>
        <Row
          icon="person"
          title={person?.name ?? "Choose a person"}
          subtitle={person ? "The photos are filed under this person" : "Without one, the photos are not charted"}
          onPress={() => setChoosingPerson(true)}
        />
        {begun && (
          <Row
            icon={imported > 0 ? "checkmark-circle" : "information-circle"}
            color={imported > 0 ? colors.success : colors.muted}
            title={`${counted(imported, "photo")} imported`}
            subtitle={tally([
              [photos.filter((photo) => photo.undated).length, "without a date"],
              [repeats, "in the Library already"],
              [refused.length, "not imported"],
            ])}
          />
        )}
        {waiting.length > 0 && (
          <Row
            icon="pause-circle"
            color={colors.muted}
            title={`${counted(waiting.length, "photo")} waiting`}
            subtitle="Not imported yet"
          />
        )}
        {Object.keys(findings).length > 0 && <AnalysisRow batch={batch} />}
        {!action && <Row icon="add" title="Choose more photos" onPress={batch.choose} />}
      </Card>
      {!begun && waiting.length === 0 && (
        <Card rows title="What happens next">
          {STEPS.map((step) => (
            <Row key={step.icon} color={colors.muted} {...step} />
          ))}
        </Card>
      )}
      {choosingPerson && (
        <PersonPickerModal
          noneLabel={person ? "Nobody" : undefined}
          selectedId={person?.id}
          onChoose={choosePerson}
          onClose={() => setChoosingPerson(false)}
        />
      )}
    </BatchPage>
  );
}
