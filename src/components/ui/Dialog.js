import { createContext, useContext, useRef } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useHugeText } from "../../state/useTextScale";
import { scaled, space } from "../../theme";
import Glass from "./Glass";
import IconTile from "./IconTile";
import { ModalLayer } from "./ModalHost";
import Text from "./Text";
import { TextRoom } from "./TextScaleLimit";

const WIDEST = scaled(440);

const RevealContext = createContext(null);

/** Scrolls its dialog until it shows, since a keyboard or large text can leave new words out of sight. */
export function Revealed(props) {
  const reveal = useContext(RevealContext);
  const view = useRef(null);
  return <View ref={view} onLayout={() => view.current && reveal?.(view.current)} {...props} />;
}

function Scroller({ style, children }) {
  const scroller = useRef(null);
  const content = useRef(null);
  const shown = useRef({ top: 0, height: 0 });

  const reveal = (view) =>
    view.measureLayout(content.current, (left, top, width, height) => {
      const leastScroll = top + height + space.s - shown.current.height;
      scroller.current?.scrollTo({ y: Math.min(top, Math.max(shown.current.top, leastScroll)), animated: false });
    });

  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      bounces={false}
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) => (shown.current.height = nativeEvent.layout.height)}
      onScroll={({ nativeEvent }) => (shown.current.top = nativeEvent.contentOffset.y)}
      scrollEventThrottle={50}
    >
      <View ref={content} collapsable={false} style={style}>
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}

function DialogCard({ icon, color, title, message, buttons, wide, corner, children }) {
  // Huge words get the margins' room, or long ones would break in two.
  const huge = useHugeText();
  const sides = { paddingHorizontal: huge ? space.m : space.l };
  return (
    <View style={[styles.place, !huge && styles.inset]}>
      <Glass
        role="dialog"
        aria-modal
        aria-label={title}
        corner={corner}
        style={[styles.card, (wide || huge) && styles.wide]}
      >
        <Scroller style={[styles.content, sides]}>
          <View style={[styles.heading, !huge && styles.inset]}>
            {icon && !huge && <IconTile round icon={icon} color={color} />}
            <Text role="heading" aria-level={2} variant="title" centered style={styles.words}>
              {title}
            </Text>
            {message ? (
              <Text centered style={styles.words}>
                {message}
              </Text>
            ) : null}
          </View>
          {children}
        </Scroller>
        {buttons && <View style={[styles.buttons, sides]}>{buttons}</View>}
      </Glass>
    </View>
  );
}

/** A glass card over the app. The children scroll when tall; `buttons` stay in view under them. */
export default function Dialog({ visible = true, onClose, onBackdrop, delay, ...card }) {
  if (!visible) return null;
  return (
    <ModalLayer onClose={onClose} onBackdrop={onBackdrop} delay={delay}>
      <TextRoom widest={WIDEST}>
        <DialogCard {...card} />
      </TextRoom>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  place: { flex: 1, alignItems: "center", justifyContent: "center", pointerEvents: "box-none" },
  inset: { paddingHorizontal: space.s },
  card: { width: "100%", maxWidth: scaled(340), flexShrink: 1, paddingTop: space.m, paddingBottom: space.l },
  wide: { maxWidth: WIDEST },
  content: { paddingTop: space.m, paddingBottom: space.s, gap: space.s },
  heading: { alignItems: "center", gap: space.s, paddingBottom: space.s },
  words: { maxWidth: "100%" },
  buttons: { paddingTop: scaled(10), gap: space.s },
});
