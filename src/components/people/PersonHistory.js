import { useNavigation } from "@react-navigation/native";
import { useMemo, useState } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { summaryCharts, thenAndNow } from "../../change/progressCharts";
import { summaryOf } from "../../change/summary";
import { withOutlineNote } from "../../measure/disclaimer";
import { useApp } from "../../state/AppContext";
import useChangeLinks from "../../state/change/useChangeLinks";
import usePersonActions from "../../state/people/usePersonActions";
import useSettings from "../../state/useSettings";
import { colors, radius, scaled, space, TARGET } from "../../theme";
import counted from "../../utils/counted";
import { formatDate, formatTaken } from "../../utils/dates";
import formatClock from "../../video/formatClock";
import { isViewInDoubt } from "../../visits/doubts";
import Summary from "../change/Summary";
import ThenAndNowLink from "../compare/ThenAndNowLink";
import Button from "../ui/Button";
import Card from "../ui/Card";
import EmptyState from "../ui/EmptyState";
import Icon from "../ui/Icon";
import Pills from "../ui/Pills";
import Row from "../ui/Row";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";
import ProgressCard from "./ProgressCard";
import Thumbnail from "./Thumbnail";
import UnsortedCard from "./UnsortedCard";
import VisitCard from "./VisitCard";

const TABS = [
  { value: "charts", label: "Charts" },
  { value: "visits", label: "Visits" },
  { value: "videos", label: "Videos" },
];
const BAND_NOTE = "The band is how far a value moves between photos of one posture. Tap a point to open it.";

function NoCharts({ personId }) {
  const navigation = useNavigation();
  const { clientId } = useApp();
  const message = clientId
    ? "Your measurements will be here after your first visit."
    : "Start a visit to take the first values, or import photos that you already have.";
  return (
    <EmptyState icon="analytics" title="Nothing to chart yet" message={message}>
      {!clientId && (
        <Button
          tone="neutral"
          icon="albums"
          label="Import several"
          onPress={() => navigation.navigate("ImportSeveral", { personId })}
        />
      )}
    </EmptyState>
  );
}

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

/** The first and latest photo of each test and view in the charts, one tap from Compare. */
function FirstAndLatest({ charts }) {
  const { compare } = useChangeLinks();
  const pairs = thenAndNow(charts).filter(({ first, latest }) => first.photo.id !== latest.photo.id);
  if (pairs.length === 0) return null;
  return (
    <Card rows title="First and latest photos">
      {pairs.map(({ key, title, first: { photo: first }, latest: { photo: latest } }) => (
        <Row
          key={key}
          label={`Compare first and latest: ${title}`}
          title={title}
          subtitle={`${formatTaken(first)}\n${formatTaken(latest)}`}
          start={
            <View style={styles.photos}>
              <Thumbnail photo={first} style={styles.photo} />
              <Thumbnail photo={latest} style={styles.photo} />
            </View>
          }
          onPress={() => compare(first, latest)}
        />
      ))}
    </Card>
  );
}

function VideoCard({ video }) {
  const navigation = useNavigation();
  const title = video.label ?? "Video";
  return (
    <Card rows>
      <Row
        label={`${title}, ${formatTaken(video)}`}
        title={title}
        subtitle={`${formatTaken(video)} · ${formatClock(video.durationMs ?? 0)}`}
        start={<Thumbnail photo={video} style={styles.photo} />}
        onPress={() => navigation.navigate("VideoViewer", { mediaId: video.id })}
      />
    </Card>
  );
}

/** A person's summary, over the charts of its lines, their visits or their videos. */
export default function PersonHistory({ person, history, measured, undated, visits, videos }) {
  const { clientId } = useApp();
  const decimals = useSettings((settings) => settings.decimals);
  const [chosenTab, setTab] = useState(null);
  const tabs = TABS.filter(({ value }) => ({ charts: history, visits, videos })[value].length > 0);
  const tab = (tabs.find(({ value }) => value === chosenTab) ?? tabs[0] ?? TABS[0]).value;
  const [since, setSince] = useState("sinceFirst");
  const [showsAll, setShowsAll] = useState(false);
  const { pins, consentAt } = person;
  const allCharts = useMemo(() => {
    const summary = summaryOf(history, { pins, since, decimals });
    return summary ? summaryCharts(summary) : [];
  }, [history, pins, since, decimals]);
  const charts = showsAll ? allCharts : allCharts.filter(({ leading }) => leading);

  const lists = {
    charts: { data: charts, renderItem: ({ item }) => <ProgressCard chart={item} since={since} /> },
    visits: { data: visits, renderItem: ({ item }) => <VisitCard visit={item} /> },
    videos: { data: videos, renderItem: ({ item }) => <VideoCard video={item} /> },
  };
  const header = (
    <View style={styles.stack}>
      <Summary history={history} person={person} onSince={setSince} />
      <ThenAndNowLink personId={person.id} history={history} />
      {!clientId && (
        <>
          <UnsortedCard measured={measured} />
          <Waiting person={person} undated={undated} visits={visits} />
          {person.note ? <Note person={person} /> : null}
        </>
      )}
      {consentAt && <Text variant="caption" style={styles.aside}>{`Consent given on ${formatDate(consentAt)}`}</Text>}
      {tabs.length > 1 && <Pills label="Show" options={tabs} value={tab} onChange={setTab} />}
    </View>
  );
  const footer = tab === "charts" && charts.length > 0 && (
    <View style={styles.stack}>
      <Text variant="caption" style={styles.aside}>
        {withOutlineNote(
          BAND_NOTE,
          charts.map(({ lines }) => lines[0].values[0]),
        )}
      </Text>
      {charts.length < allCharts.length && (
        <Button
          tone="neutral"
          size="compact"
          label={`Show all ${allCharts.length} charts`}
          onPress={() => setShowsAll(true)}
        />
      )}
      <FirstAndLatest charts={charts} />
    </View>
  );
  return (
    <FlatList
      testID="history"
      {...lists[tab]}
      initialNumToRender={2}
      maxToRenderPerBatch={tab === "charts" ? 2 : 10}
      // The usual 21 screens of visits would keep rendering under a review that is opened at once.
      windowSize={tab === "charts" ? undefined : 5}
      ListHeaderComponent={header}
      ListFooterComponent={footer || null}
      ListEmptyComponent={<NoCharts personId={person.id} />}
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
  photos: { flexDirection: "row", gap: space.xs },
  photo: { width: scaled(48) },
});
