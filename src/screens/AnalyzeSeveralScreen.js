import { useEffect } from "react";
import BatchPage, { AnalysisRow } from "../components/library/BatchPage";
import Card from "../components/ui/Card";
import useBatch from "../state/library/useBatch";

/** Analyzes the photos whose `mediaIds` were selected in the Library. */
export default function AnalyzeSeveralScreen({ route }) {
  const batch = useBatch(route.params);
  const { analyze } = batch;
  useEffect(() => void analyze(), [analyze]);

  return (
    <BatchPage title="Analyze photos" batch={batch}>
      {batch.photos.length > 0 && (
        <Card rows>
          <AnalysisRow batch={batch} />
        </Card>
      )}
    </BatchPage>
  );
}
