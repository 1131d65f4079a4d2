import { colors } from "../../theme";

export const HELP_TOPICS = [
  {
    title: "Distance",
    summary: "About 3 metres, the same each time",
    icon: "resize",
    color: colors.action,
    text:
      "Leave a little room above the head and below the feet. From close up, whatever is nearest the lens looks " +
      "larger and angles change. Mark both spots on the floor with tape.",
  },
  {
    title: "Camera height",
    summary: "At hip height, with the phone upright",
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
];
