import { useEffect, useState } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import useLayoutSize from "../../state/useLayoutSize";
import { colors, PANEL_WIDTH, radius, scaled, SHORT_SCREEN, space, TARGET, textScales } from "../../theme";
import Glass from "./Glass";
import Icon from "./Icon";
import TextScaleLimit from "./TextScaleLimit";
import Touchable from "./Touchable";

/**
 * The frosted panel that floats at the foot of its parent and slides away to an edge tab.
 * `onCover` is told how many points of the parent's height it hides, so that a photo can open above it.
 */
export default function ToolPanel({ onCover, gap = space.l, children }) {
  const { width, height: windowHeight } = useWindowDimensions();
  const [hidden, setHidden] = useState(false);
  const [size, onLayout] = useLayoutSize();

  useEffect(() => {
    if (size) onCover?.(hidden ? 0 : size.height + gap);
  }, [onCover, hidden, size, gap]);

  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(hidden ? width : 0, { duration: 240 }) }],
  }));

  return (
    <View style={[styles.dock, { paddingBottom: gap }]}>
      <Touchable label={hidden ? "Show panel" : "Hide panel"} onPress={() => setHidden(!hidden)} style={styles.target}>
        <View style={styles.tab}>
          <Icon name={hidden ? "chevron-back" : "chevron-forward"} size={16} />
        </View>
      </Touchable>
      <Animated.View aria-hidden={hidden} inert={hidden} style={[styles.slider, slide]}>
        <Glass onLayout={onLayout}>
          <ScrollView
            persistentScrollbar
            bounces={false}
            style={{ maxHeight: windowHeight / 2 }}
            contentContainerStyle={styles.rows}
          >
            <TextScaleLimit most={windowHeight < SHORT_SCREEN ? textScales.table : textScales.reading}>
              {children}
            </TextScaleLimit>
          </ScrollView>
        </Glass>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: { position: "absolute", left: 0, right: 0, bottom: 0, pointerEvents: "box-none" },
  slider: { width: "100%", maxWidth: PANEL_WIDTH, alignSelf: "center", paddingHorizontal: space.s },
  rows: { padding: scaled(10), gap: space.s },
  target: { width: TARGET, height: TARGET, alignSelf: "flex-end", alignItems: "flex-end" },
  tab: {
    width: scaled(24),
    height: scaled(38),
    alignItems: "center",
    justifyContent: "center",
    borderTopLeftRadius: radius.field,
    borderBottomLeftRadius: radius.field,
    backgroundColor: colors.glass,
  },
});
