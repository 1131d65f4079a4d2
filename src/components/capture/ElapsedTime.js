import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { colors, space, TARGET } from "../../theme";
import { formatDuration } from "../../video/formatClock";
import Icon from "../ui/Icon";
import Text from "../ui/Text";

export default function ElapsedTime({ since }) {
  const [seconds, setSeconds] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => setSeconds(Math.floor((Date.now() - since) / 1000)), 200);
    return () => clearInterval(timer);
  }, [since]);

  return (
    <View style={styles.capsule}>
      <Icon name="ellipse" size={12} color={colors.danger} />
      <Text role="timer" variant="title" color={colors.white} figures>
        {formatDuration(seconds * 1000)}
      </Text>
      <Icon name="mic-off" size={16} color={colors.mutedOnBlack} />
    </View>
  );
}

const styles = StyleSheet.create({
  capsule: {
    minHeight: TARGET,
    flexDirection: "row",
    alignItems: "center",
    gap: space.s,
    paddingHorizontal: space.l,
    borderRadius: TARGET / 2,
    backgroundColor: colors.toast,
  },
});
