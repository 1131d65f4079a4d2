import { useState } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { PRECISION_NOTE } from "../../measure/precision";
import { space } from "../../theme";
import EmptyState from "../ui/EmptyState";
import Pills from "../ui/Pills";
import Text from "../ui/Text";
import LargestChanges from "./LargestChanges";
import PersonNote from "./PersonNote";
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

/** A person's note over either their progress charts, one plane at a time, or their visits. */
export default function PersonHistory({ person, charts, visits }) {
  const [tab, setTab] = useState("progress");
  const [plane, setPlane] = useState("frontal");
  const hasBothPlanes = new Set(charts.map((chart) => chart.plane)).size > 1;
  const shown = hasBothPlanes ? charts.filter((chart) => chart.plane === plane) : charts;
  const charting = tab === "progress";

  const aside = (text) =>
    charting && shown.length > 0 ? (
      <Text variant="caption" style={styles.aside}>
        {text}
      </Text>
    ) : null;
  const header = (
    <View style={styles.stack}>
      <PersonNote person={person} />
      <Pills label="Show" options={TABS} value={tab} onChange={setTab} />
      {charting && <LargestChanges charts={charts} />}
      {charting && hasBothPlanes && <Pills label="Seen from" options={PLANE_TABS} value={plane} onChange={setPlane} />}
      {charting && <ThenAndNow charts={shown} />}
      {aside("Tap a point to open its photo.")}
    </View>
  );
  return (
    <FlatList
      testID="history"
      data={charting ? shown : visits}
      renderItem={({ item }) => (charting ? <ProgressCard chart={item} /> : <VisitCard visit={item} />)}
      initialNumToRender={2}
      maxToRenderPerBatch={2}
      ListHeaderComponent={header}
      ListFooterComponent={aside(PRECISION_NOTE)}
      ListEmptyComponent={<EmptyState {...EMPTY[tab]} />}
      contentContainerStyle={[styles.stack, styles.content]}
    />
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.m },
  content: { flexGrow: 1, padding: space.l, paddingTop: space.xs },
  aside: { paddingHorizontal: space.xs },
});
