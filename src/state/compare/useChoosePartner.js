import { titleOn } from "../../compare/comparison";
import { possiblePairs } from "../../compare/pairs";
import { shownReadings } from "../../measure/readings";
import { colors } from "../../theme";
import useDialogs from "../useDialogs";

/** Gives a function that asks which of the right photo's measurements a line's left one goes with. */
export default function useChoosePartner(store, items, decimals) {
  const dialogs = useDialogs();

  function describe(item, measurement) {
    const values = shownReadings(measurement, item.photo, decimals).map(({ valueText }) => valueText);
    return `${titleOn(item, measurement)}: ${values.join(", ")}`;
  }

  function partnerOption({ right, doubtful }, line) {
    return {
      value: { rightId: right.id },
      title: describe(items.right, right),
      subtitle: doubtful ? "Seems to be another part of the body" : "Same part of the body",
      icon: doubtful ? "warning" : "link",
      color: doubtful ? colors.caution : colors.action,
      selected: right === line.right,
    };
  }

  return async function choosePartner(line) {
    const partners = possiblePairs(items.left, items.right).filter(({ left }) => left === line.left);
    const reverse = line.pair && line.rows.length > 1 && !line.left.name;
    const options = [
      ...partners.map((pair) => partnerOption(pair, line)),
      reverse && {
        value: { rightId: line.right.id, reversed: !line.pair.reversed },
        title: "Reverse the order",
        subtitle: "Read the right line from its other end",
        icon: "swap-vertical",
      },
      line.pair && { value: { rightId: null }, title: "Do not pair", icon: "unlink", color: colors.muted },
    ].filter(Boolean);

    const message = `${describe(items.left, line.left)}. Choose its partner on the right photo.`;
    const pairing = await dialogs.choose({ title: "Change pair", message, options });
    if (pairing) store.getState().choose(line.left.id, pairing);
  };
}
