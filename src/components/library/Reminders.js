import { useNavigation } from "@react-navigation/native";
import { ScrollView, StyleSheet } from "react-native";
import { useApp } from "../../state/AppContext";
import useShotReminder from "../../state/capture/useShotReminder";
import { useLockReminder } from "../../state/lock/useLock";
import useStored from "../../state/useStored";
import { findMe } from "../../state/visits/me";
import { space } from "../../theme";
import { isInRound } from "../../visits/places";
import { isUnderWay } from "../../visits/plan";
import Chip from "../ui/Chip";

/** Quiet pointers to what is left undone. They keep to one row, so that the list keeps its room. */
export default function Reminders() {
  const navigation = useNavigation();
  const { data: [visit] = [] } = useStored((storage) => storage.visits.list({ unfinished: true, limit: 1 }));
  const { data: [latest] = [] } = useStored((storage) => storage.visits.list({ limit: 1 }));
  const app = useApp();
  const { data: me } = useStored(() => findMe(app));
  const { data: backupIsDue } = useStored((storage) => storage.backups.isDue());
  const unsavedShots = useShotReminder();
  const canResume = visit && isUnderWay(visit);
  const checksOwn = me && latest?.personId === me.id && latest.plan.some(isInRound);
  const lockOffer = useLockReminder();

  const reminders = [
    unsavedShots,
    visit?.photos.length > 0 && {
      label: canResume ? "Resume visit" : "Unfinished visit",
      icon: "body",
      tone: "tinted",
      onPress: () => navigation.navigate(canResume ? "Visit" : "VisitReview", { visitId: visit.id }),
    },
    checksOwn &&
      !canResume && {
        label: "Check my posture",
        icon: "body",
        tone: "tinted",
        onPress: () => navigation.navigate("SelfCheck"),
      },
    backupIsDue && {
      label: "A month of records has no backup",
      icon: "archive",
      tone: "neutral",
      onPress: () => navigation.navigate("Backup"),
    },
    lockOffer,
  ].filter(Boolean);

  if (reminders.length === 0) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {reminders.map((reminder) => (
        <Chip key={reminder.label} endIcon="chevron-forward" {...reminder} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginTop: -space.s },
  row: { gap: space.s, paddingHorizontal: space.m },
});
