import { useCallback } from "react";
import ReportPreview from "../components/export/ReportPreview";

/** Its `html` comes ready, since the curves are worked out from the open video. */
export default function MovementReportScreen({ route }) {
  const { html, subtitle, nameParts } = route.params;
  const compose = useCallback(() => html, [html]);
  return <ReportPreview title="Movement report" {...{ subtitle, compose, nameParts }} />;
}
