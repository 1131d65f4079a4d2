import { useNavigation } from "@react-navigation/native";
import { colors } from "../../theme";
import counted from "../../utils/counted";
import { formatTaken } from "../../utils/dates";
import { doubtText, problemsOf } from "../../visits/doubts";
import { placeOf, placeTitle } from "../../visits/places";
import { useApp } from "../AppContext";
import useDialogs from "../useDialogs";

const MOST_LISTED = 3;

const lineAbout = (one) =>
  `${one.photo.view ? placeTitle(placeOf(one.photo)) : "Photo"}, ${formatTaken(one.photo)}: ${doubtText(problemsOf(one)[0])}`;

/**
 * Gives `mayShare({ mediaIds })` or `mayShare({ measurementIds })`, which brings up any unanswered doubt about those
 * photos. It is false if the user backs out, or goes to answer them.
 */
export default function useDoubtCheck() {
  const { storage } = useApp();
  const dialogs = useDialogs();
  const navigation = useNavigation();

  return async function mayShare(chosen) {
    const doubted = await dialogs.run({ failure: "Could not read the photos" }, () =>
      storage.visits.photosInDoubt(chosen),
    );
    if (!doubted?.length) return Boolean(doubted);
    const answer = await dialogs.ask({
      icon: "alert-circle",
      color: colors.caution,
      title: `Check ${counted(doubted.length, "photo")} first?`,
      message: doubted.slice(0, MOST_LISTED).map(lineAbout).join("\n\n"),
      buttons: [
        { label: "Check now", value: "check" },
        { label: "Share anyway", tone: "neutral", value: "share" },
      ],
    });
    const [{ photo }] = doubted;
    if (answer === "check" && photo.visitId)
      navigation.navigate("VisitReview", { visitId: photo.visitId }, { pop: true });
    else if (answer === "check") navigation.navigate("Measure", { mediaId: photo.id }, { pop: true });
    return answer === "share";
  };
}
