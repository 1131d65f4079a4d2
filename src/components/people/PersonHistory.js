import { useNavigation } from "@react-navigation/native";
import { useMemo, useState } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { answerOf } from "../../change/answer";
import { hasTwoChanges, latestChanges } from "../../change/history";
import { progressCharts } from "../../change/progressCharts";
import usePersonActions from "../../state/people/usePersonActions";
import useSettings from "../../state/useSettings";
import { colors, radius, space, TARGET } from "../../theme";
import counted from "../../utils/counted";
import { formatDate } from "../../utils/dates";
import { isViewInDoubt } from "../../visits/doubts";
import AnalyzeAgainCard from "../change/AnalyzeAgainCard";
import Answer from "../change/Answer";
import Button from "../ui/Button";
import Card from "../ui/Card";
import EmptyState from "../ui/EmptyState";
import Icon from "../ui/Icon";
import Pills from "../ui/Pills";
import Row from "../ui/Row";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";
import ProgressCard from "./ProgressCard";
import ThenAndNow from "./ThenAndNow";
import VisitCard from "./VisitCard";

const TABS = [
  { value: "progress", label: "Progress" },
  { value: "visits", label: "Visits" },
];
const PLANE_TABS = [
  { value: "frontal", label: "Front and back" },
  { value: "sagittal", label: "Side" },
];
const EMPTY = {
  progress: {
    icon: "analytics",
    title: "Nothing to chart yet",
    message: "Start a visit, or use Analyze posture on one of their photos. Each named measurement gets a chart here.",
  },
  visits: {
    icon: "body",
    title: "No visits yet",
    message: "A visit guides you through four photos and measures them as you go.",
  },
};

function Note({ person }) {
  const [, noteOption] = usePersonActions().textOptions(person);
  return (
    <Touchable
      label={`Note: ${person.note}`}
      accessibilityHint="Edits the note"
      onPress={noteOption.value}
      style={styles.note}
    >
      <Text numberOfLines={3} style={styles.words}>
        {person.note}
      </Text>
      <Icon name="pencil" size={16} color={colors.muted} />
    </Touchable>
  );
}

/** The photos that count for nothing until a question about them is answered. */
function Waiting({ person, undated, visits }) {
  const navigation = useNavigation();
  const doubted = visits.filter(({ photos }) => photos.some(isViewInDoubt));
  if (undated + doubted.length === 0) return null;
  return (
    <Card rows>
      {undated > 0 && (
        <Row
          icon="calendar"
          color={colors.caution}
          title={`${counted(undated, "photo")} waiting for a date`}
          subtitle="Left out of the charts until then"
          onPress={() => navigation.popTo("Library", { personId: person.id, undated: true })}
        />
      )}
      {doubted.map(({ id, startedAt }) => (
        <Row
          key={id}
          icon="help-circle"
          color={colors.caution}
          title={`Check a view of ${formatDate(startedAt)}`}
          subtitle="Left out of the charts until then"
          onPress={() => navigation.navigate("VisitReview", { visitId: id })}
        />
      ))}
    </Card>
  );
}

/** Whether the person has changed, `since` the first values or the previous ones. */
function Summary({ history, since, onSince }) {
  const decimals = useSettings((settings) => settings.decimals);
  const latest = history.map((values) => latestChanges(values, decimals));
  const answer = answerOf(latest.map((one) => one[since]));
  if (answer) return <Answer answer={answer} since={since} onSince={latest.some(hasTwoChanges) && onSince} />;
  return (
    <Card rows>
      <Row icon="flag" title="Nothing to compare yet" subtitle="A follow-up will show what has changed." />
    </Card>
  );
}

/** A person's note over either their progress, with the charts of one plane at a time, or their visits. */
export default function PersonHistory({ person, history, undated, visits }) {
  const navigation = useNavigation();
  const [tab, setTab] = useState("progress");
  const [since, setSince] = useState("sinceFirst");
  const [plane, setPlane] = useState("frontal");
  const charts = useMemo(() => progressCharts(history), [history]);
  const hasBothPlanes = new Set(charts.map((chart) => chart.plane)).size > 1;
  const shown = hasBothPlanes ? charts.filter((chart) => chart.plane === plane) : charts;
  const charting = tab === "progress";

  const header = (
    <View style={styles.stack}>
      {person.note ? <Note person={person} /> : null}
      <Pills label="Show" options={TABS} value={tab} onChange={setTab} />
      {charting && charts.length > 0 && <Summary history={history} since={since} onSince={setSince} />}
      {charting && <AnalyzeAgainCard history={history} />}
      {charting && <Waiting person={person} undated={undated} visits={visits} />}
      {charting && hasBothPlanes && <Pills label="Seen from" options={PLANE_TABS} value={plane} onChange={setPlane} />}
      {charting && <ThenAndNow charts={shown} />}
      {charting && charts.length > 0 && (
        <Text variant="caption" style={styles.aside}>
          The band is how far a value moves between photos of one posture. Tap a point to open its photo.
        </Text>
      )}
    </View>
  );
  return (
    <FlatList
      testID="history"
      data={charting ? shown : visits}
      renderItem={({ item }) => (charting ? <ProgressCard chart={item} since={since} /> : <VisitCard visit={item} />)}
      initialNumToRender={2}
      maxToRenderPerBatch={2}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <EmptyState {...EMPTY[tab]}>
          {charting && (
            <Button
              tone="neutral"
              icon="albums"
              label="Import several"
              onPress={() => navigation.navigate("ImportSeveral", { personId: person.id })}
            />
          )}
        </EmptyState>
      }
      contentContainerStyle={[styles.stack, styles.content]}
    />
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.m },
  content: { flexGrow: 1, padding: space.l, paddingTop: space.xs },
  aside: { paddingHorizontal: space.l },
  note: {
    minHeight: TARGET,
    flexDirection: "row",
    alignItems: "center",
    gap: space.m,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
    borderRadius: radius.tile,
    backgroundColor: colors.card,
  },
  words: { flex: 1 },
});
