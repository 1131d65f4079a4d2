import { useState } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { previewWidthOf } from "../../reports/paper";
import { useApp } from "../../state/AppContext";
import useReports, { useComposed } from "../../state/export/useReports";
import useDoubtCheck from "../../state/visits/useDoubtCheck";
import { colors, space } from "../../theme";
import RecordNumberModal from "../people/RecordNumberModal";
import ActionRow from "../ui/ActionRow";
import Button from "../ui/Button";
import EmptyState from "../ui/EmptyState";
import ErrorState from "../ui/ErrorState";
import Hint from "../ui/Hint";
import Page from "../ui/Page";
import ProgressBar from "../ui/ProgressBar";
import Text from "../ui/Text";

const NO_PHOTOS = [];
const UNSHOWN = "The phone could not draw it, perhaps for lack of memory. It can still be shared.";

/** A report's screen while there is none: `loading`, an `error`, or else the `message` that says why. */
export function NoReport({ title, loading, error, message }) {
  return (
    <Page title={title} scroll={false}>
      {error && <ErrorState title="Could not read the records" error={error} />}
      {!error && !loading && <EmptyState icon="document-text-outline" title="Nothing to report" message={message} />}
    </Page>
  );
}

function Pages({ html, error, progress, retry, paper }) {
  const { Preview } = useApp().device;
  const [unshown, setUnshown] = useState(null);
  if (error || (html && html === unshown)) {
    return (
      <ErrorState title="Could not show the report" {...(error ? { error } : { message: UNSHOWN })}>
        <Button label="Try again" onPress={error ? retry : () => setUnshown(null)} />
      </ErrorState>
    );
  }
  if (html)
    return <Preview label="Preview" html={html} width={previewWidthOf(paper)} onFail={() => setUnshown(html)} />;
  return (
    <View style={styles.waiting}>
      <ActivityIndicator aria-label="Preparing the report" size="large" color={colors.action} />
      {progress && <ProgressBar label="Pictures" value={progress.done} />}
      <Text variant="caption" centered>
        {progress?.message}
      </Text>
    </View>
  );
}

/**
 * The very pages that Share PDF prints, over what can be changed about them.
 *
 * - `compose({ sources, paper })` gives the HTML, where `sources` are those of `photos`. It must be memoized
 * - `mediaIds`: the photos whose doubts are brought up before sharing; `nameParts`: as `fileName` takes them
 * - `person`: whose record number can be set; `edits`: further Button props; `waiting`: why it cannot be shared yet
 */
export default function ReportPreview({ compose, photos = NO_PHOTOS, mediaIds, nameParts, person, ...rest }) {
  const { edits = [], waiting, ...header } = rest;
  const { clientId } = useApp();
  const mayShare = useDoubtCheck();
  const { sharePdf } = useReports();
  const { faces, ...composed } = useComposed(compose, photos);
  const [numbering, setNumbering] = useState(false);

  const share = async () => (!mediaIds || (await mayShare({ mediaIds }))) && sharePdf(nameParts, composed.html);
  const cover = {
    ...{ role: "switch", "aria-checked": faces.on, label: "Cover faces", onPress: faces.toggle },
    ...(faces.on ? { icon: "checkmark-circle", tone: "success" } : { icon: "eye-off-outline" }),
  };
  const number = { label: "Record number", icon: "id-card-outline", onPress: () => setNumbering(true) };
  const options = [faces.possible && cover, ...(clientId ? [] : [...edits, person && number])].filter(Boolean);

  const footer = (
    <>
      {faces.caution && <Hint tone="caution">{faces.caution}</Hint>}
      {waiting && <Hint>{waiting}</Hint>}
      {options.length > 0 && (
        <ActionRow>
          {options.map((option) => (
            <Button key={option.label} size="stacked" tone="neutral" {...option} />
          ))}
        </ActionRow>
      )}
      <Button label="Share PDF" icon="share-outline" disabled={!composed.html || Boolean(waiting)} onPress={share} />
    </>
  );
  return (
    <Page wide scroll={false} footer={footer} {...header}>
      <Pages {...composed} />
      {numbering && <RecordNumberModal person={person} onClose={() => setNumbering(false)} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  waiting: { flex: 1, justifyContent: "center", gap: space.m, padding: 2 * space.xxl },
});
