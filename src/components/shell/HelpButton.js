import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radius, space, tint } from "../../theme";
import ChooserModal from "../ui/ChooserModal";
import { Revealed } from "../ui/Dialog";
import Icon from "../ui/Icon";
import IconButton from "../ui/IconButton";
import Row from "../ui/Row";
import Text from "../ui/Text";

const CAMERA_HELP = {
  title: "Photos you can compare",
  message: "Keep these the same from one photo to the next.",
  topics: [
    {
      title: "Distance",
      summary: "About 2.5 m, the same each time",
      icon: "resize",
      color: colors.action,
      text:
        "Leave a little room above the head and below the feet. From close up, whatever is nearest the lens looks " +
        "larger and angles change. Mark both spots on the floor with tape.",
    },
    {
      title: "Camera height",
      summary: "Between hip and chest, with the phone upright",
      icon: "phone-portrait-outline",
      color: colors.success,
      text:
        "For a single joint, bring the phone to the height of that joint. Raise or lower the phone instead of tipping " +
        "it, and wait until the guide says Level. A tripod or a shelf repeats best.",
    },
    {
      title: "Square-on",
      summary: "Exactly facing, or exactly side-on",
      icon: "body",
      color: colors.caution,
      text:
        "A body that is turned a little gives different angles. Line the feet up with a floorboard or a strip of " +
        "tape, step on the spot a few times, then stand as usual and look straight ahead.",
    },
    {
      title: "Clothing",
      summary: "Close-fitting, with bare feet",
      icon: "shirt",
      color: colors.danger,
      text:
        "Loose cloth hides the hips and knees. Tie long hair clear of the ears and neck, and choose a plain, evenly " +
        "lit wall in another colour than the clothes.",
    },
  ],
};

export const APP_HELP = {
  title: "Has someone changed?",
  message: "Two visits can tell.",
  topics: [
    {
      title: "Start a visit",
      summary: "Guided photos, measured for you",
      icon: "body",
      color: colors.action,
      text:
        "Tap Visit in the Library, and choose the person and the tests. For photos that you already have, use " +
        "Import several. Any photo can also be measured by hand: open it and tap three points.",
    },
    {
      title: "Repeat it",
      summary: "Same place, same clothes",
      icon: "repeat",
      color: colors.success,
      text: "On another day, open the person under People and tap Repeat. Their last photo shows where to stand.",
    },
    {
      title: "Read the answer",
      summary: "At the top of the person’s page",
      icon: "trending-up",
      color: colors.caution,
      text:
        "The ± says how far two photos can differ by chance. A larger difference reads “Changed”, and a smaller " +
        "one “Too small to tell”. Neither says whether that is good or bad.",
    },
    {
      title: "Keep a backup",
      summary: "Records are only on this device",
      icon: "archive",
      color: colors.danger,
      text: "They are in no cloud backup. Save a copy elsewhere with Backup and restore, in Settings.",
    },
  ],
};

function HelpModal({ topics, ...dialog }) {
  const [openTitle, setOpenTitle] = useState(null);
  return (
    <ChooserModal closeLabel="Done" {...dialog}>
      {topics.map(({ title, summary, icon, color, text }) => {
        const open = title === openTitle;
        return (
          <View key={title} style={styles.card}>
            <Row
              icon={icon}
              color={color}
              title={title}
              subtitle={summary}
              aria-expanded={open}
              onPress={() => setOpenTitle(open ? null : title)}
              style={{ backgroundColor: tint(color) }}
            >
              <Icon name={open ? "chevron-up" : "chevron-down"} size={18} />
            </Row>
            {open && (
              <Revealed style={styles.text}>
                <Text>{text}</Text>
              </Revealed>
            )}
          </View>
        );
      })}
    </ChooserModal>
  );
}

/** The round "?". */
export default function HelpButton({ help = CAMERA_HELP, ...button }) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton label="Help" icon="help" onPress={() => setOpen(true)} {...button} />
      {open && <HelpModal {...help} onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.tile, backgroundColor: colors.card, overflow: "hidden" },
  text: { paddingHorizontal: space.l, paddingVertical: space.m },
});
