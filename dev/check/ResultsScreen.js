import { ActivityIndicator, Platform, StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import Button from "../../src/components/ui/Button";
import Card from "../../src/components/ui/Card";
import IconButton from "../../src/components/ui/IconButton";
import IconTile from "../../src/components/ui/IconTile";
import Page from "../../src/components/ui/Page";
import Row from "../../src/components/ui/Row";
import Text from "../../src/components/ui/Text";
import useSharing from "../../src/state/sharing/useSharing";
import { useApp } from "../../src/state/AppContext";
import useDialogs from "../../src/state/useDialogs";
import { colors } from "../../src/theme";
import { fileName } from "../../src/utils/fileName";
import automaticChecks from "./automaticChecks";
import handChecks from "./handChecks";

const CHECKS = [...automaticChecks, ...handChecks];
const STATUSES = {
  passed: { word: "Pass", icon: "checkmark", color: colors.success },
  failed: { word: "Fail", icon: "close", color: colors.dangerText },
  skipped: { word: "Skipped", icon: "remove", color: colors.caution },
};

const timeText = (ms) => (ms < 1000 ? `${ms} ms` : `${(ms / 1000).toFixed(1)} s`);

function summaryOf(results) {
  const count = (wanted) => CHECKS.filter(({ title }) => results[title]?.status === wanted).length;
  const failed = count("failed");
  return `${count("passed")} of ${CHECKS.length} passed${failed > 0 ? `, ${failed} failed` : ""}`;
}

function asText(results) {
  const lines = CHECKS.map(({ title }) => {
    const { status, ms, detail } = results[title] ?? {};
    return status ? `${title}: ${STATUSES[status].word}, ${timeText(ms)}. ${detail}` : `${title}: not run`;
  });
  return [`Stanceline phone check, ${Platform.OS} ${Platform.Version}`, summaryOf(results), "", ...lines, ""].join(
    "\n",
  );
}

function CheckRow({ check, result = {}, ...rest }) {
  const {
    word,
    icon = check.icon ?? "ellipse-outline",
    color = check.icon ? colors.action : colors.muted,
  } = STATUSES[result.status] ?? {};
  const start = (
    <IconTile size={34} icon={icon} color={color}>
      {result.status === "running" ? <ActivityIndicator aria-label="Running" color={colors.muted} /> : null}
    </IconTile>
  );
  return (
    <Row testID={check.title} start={start} title={check.title} subtitle={result.detail ?? check.about} {...rest}>
      {word && (
        <View style={styles.verdict}>
          <Text variant="label" color={color}>
            {word}
          </Text>
          <Text variant="caption" figures>
            {timeText(result.ms)}
          </Text>
        </View>
      )}
    </Row>
  );
}

export default function ResultsScreen({ navigation, store }) {
  const { files } = useApp().device;
  const { run } = useDialogs();
  const { shareFile } = useSharing();
  const { results, busy, runAutomatic, runByHand } = useStore(store);
  const hasRun = automaticChecks.some(({ title }) => results[title]);

  const share = () =>
    run({ failure: "Could not share" }, async () => {
      const name = fileName(["Stanceline phone check", new Date()], "txt");
      await shareFile({ uri: await files.writeTemporary(name, asText(results)), name });
    });

  return (
    <Page
      back={false}
      title="Phone check"
      subtitle={summaryOf(results)}
      actions={<IconButton label="Share results" icon="share-outline" disabled={busy} onPress={share} />}
      footer={
        <Button label={hasRun && !busy ? "Run again" : "Run checks"} icon="play" busy={busy} onPress={runAutomatic} />
      }
    >
      <Card rows title="Automatic" footer="The check has its own files and database. It never opens your records.">
        {automaticChecks.map((check) => (
          <CheckRow key={check.title} check={check} result={results[check.title]} />
        ))}
      </Card>
      <Card rows title="By hand" footer="Tap each in turn. You need a door frame.">
        {handChecks.map((check) => (
          <CheckRow
            key={check.title}
            check={check}
            result={results[check.title]}
            disabled={busy}
            onPress={() => runByHand(check, navigation)}
          />
        ))}
      </Card>
    </Page>
  );
}

const styles = StyleSheet.create({ verdict: { alignItems: "flex-end" } });
