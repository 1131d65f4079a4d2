import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { radius, space, tint } from "../../theme";
import ChooserModal from "../ui/ChooserModal";
import Icon from "../ui/Icon";
import Row from "../ui/Row";
import Text from "../ui/Text";
import { HELP_TOPICS } from "./topics";

export default function HelpModal({ onClose }) {
  const [openTitle, setOpenTitle] = useState(null);
  return (
    <ChooserModal
      title="Photos you can compare"
      message="Keep these four things the same from one photo to the next."
      closeLabel="Done"
      onClose={onClose}
    >
      {HELP_TOPICS.map(({ title, summary, icon, color, text }) => {
        const open = title === openTitle;
        return (
          <View key={title} style={[styles.card, { backgroundColor: tint(color) }]}>
            <Row
              icon={icon}
              color={color}
              title={title}
              subtitle={summary}
              aria-expanded={open}
              onPress={() => setOpenTitle(open ? null : title)}
            >
              <Icon name={open ? "chevron-up" : "chevron-down"} size={18} />
            </Row>
            {open && <Text style={styles.text}>{text}</Text>}
          </View>
        );
      })}
    </ChooserModal>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.tile },
  text: { paddingHorizontal: space.l, paddingBottom: space.m },
});
