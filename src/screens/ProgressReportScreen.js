import { useCallback, useMemo } from "react";
import ReportPreview, { NoReport } from "../components/export/ReportPreview";
import { SETTINGS } from "../model/settings";
import { sharedName } from "../reports/identity";
import progressReport, { progressOf } from "../reports/progressReport";
import { useApp } from "../state/AppContext";
import usePerson from "../state/people/usePerson";
import useDialogs from "../state/useDialogs";
import useSettings from "../state/useSettings";
import useStored, { useWithFiles } from "../state/useStored";

const TITLE = "Progress report";

function ProgressReport({ person, history, photos }) {
  const { people } = useApp().storage;
  const dialogs = useDialogs();
  const decimals = useSettings((settings) => settings.decimals);
  const clinician = useSettings((settings) => settings.clinician);
  const remember = useSettings((settings) => settings.update);
  const progress = useMemo(
    () => progressOf({ person, history, photos }, decimals),
    [person, history, photos, decimals],
  );
  const compose = useCallback(
    (page) => progressReport(progress, { ...page, decimals, clinician }),
    [progress, decimals, clinician],
  );
  const pictured = useWithFiles(progress.pictured.map(({ photo }) => photo));
  if (!pictured) return <NoReport title={TITLE} loading />;

  const editNote = () =>
    dialogs.prompt({
      ...{ title: "Note for the report", label: "Note", multiline: true, value: person.reportNote },
      save: (reportNote) => people.update(person.id, { reportNote }),
    });
  const editClinician = () =>
    dialogs.prompt({
      ...{ title: "Clinician", label: "Name and clinic", value: clinician, maxLength: SETTINGS.clinician.max },
      message: "This line ends every progress report.",
      save: (line) => remember({ clinician: line || null }),
    });

  return (
    <ReportPreview
      title={TITLE}
      subtitle={person.name}
      {...{ compose, person }}
      photos={pictured}
      mediaIds={progress.mediaIds}
      nameParts={["Stanceline", sharedName(person), "progress", new Date()]}
      edits={[
        { label: "Note", icon: "create-outline", onPress: editNote },
        { label: "Clinician", icon: "medkit-outline", onPress: editClinician },
      ]}
    />
  );
}

export default function ProgressReportScreen({ route }) {
  const { personId } = route.params;
  const { person, contents, history, error } = usePerson(personId);
  const isPictured = history.some((values) => values.some(({ sources }) => sources.length > 0));
  const limit = isPictured ? 0 : (contents?.photoCount ?? 0);
  const photos = useStored((storage) => storage.library.page({ personId, limit }), [personId, limit]);
  if (person && photos.data) return <ProgressReport person={person} history={history} photos={photos.data.items} />;
  return (
    <NoReport
      title={TITLE}
      loading={person !== null}
      error={error ?? photos.error}
      message="This person has been deleted."
    />
  );
}
