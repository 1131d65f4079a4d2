import { titleOn } from "../../compare/comparison";
import { possiblePairs } from "../../compare/pairs";
import { spansOf } from "../../measure/kinds";
import { shownReadings } from "../../measure/readings";
import { colors } from "../../theme";
import useDialogs from "../useDialogs";

const PLACES = {
  samePart: "Same part of the body",
  samePlace: "Same place in the picture",
  otherSide: "Seems to be on the other side of the body",
  otherPart: "Seems to be another part of the body",
};

/** Gives a function that asks which of the right photo's measurements a line's left one goes with. */
export default function useChoosePartner(store, items, decimals) {
  const dialogs = useDialogs();

  function describe(item, measurement) {
    const values = shownReadings(measurement, item.photo, decimals).map(({ valueText }) => valueText);
    return `${titleOn(item, measurement)}: ${values.join(", ")}`;
  }

  function partnerOption({ right, place, doubtful }, line) {
    return {
      value: { rightId: right.id },
      title: describe(items.right, right),
      subtitle: PLACES[place],
      icon: doubtful ? "warning" : "link",
      color: doubtful ? colors.caution : colors.action,
      selected: right === line.right,
    };
  }

  return async function choosePartner(line) {
    const partners = possiblePairs(items.left, items.right).filter(({ left }) => left === line.left);
    const reverse = line.pair && spansOf(line.left).length > 1 && !line.left.name;
    const options = [
      ...partners.map((pair) => partnerOption(pair, line)),
      reverse && {
        value: { rightId: line.right.id, reversed: !line.pair.reversed },
        title: "Reverse the order",
        subtitle: "Read the right photo’s line from its other end",
        icon: "swap-vertical",
      },
      line.pair && { value: { rightId: null }, title: "Do not pair", icon: "unlink", color: colors.muted },
    ].filter(Boolean);

    const message = `${describe(items.left, line.left)}. Choose its partner on the right photo.`;
    const pairing = await dialogs.choose({ title: "Change pair", message, options });
    if (pairing) store.getState().pair(items, line.left.id, pairing);
  };
}
