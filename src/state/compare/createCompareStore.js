import { createStore } from "zustand";
import { titleOn } from "../../compare/comparison";
import { possiblePairs, swappedPairings, withPairing } from "../../compare/pairs";
import { spansOf } from "../../measure/kinds";
import { shownReadings } from "../../measure/readings";
import { colors } from "../../theme";
import useDialogs from "../useDialogs";

/** `selected` are the measurement ids of the lit line, and `size` is the user's factor on the overlay's scale. */
const UNTOUCHED = { pairings: {}, selected: null, size: 1 };

const keyOf = ({ left, right }) => `${left?.photo.id} ${right?.photo.id}`;

/** What the user has set for these two items. It holds for no others, and is there again when they return. */
export const workOn = (state, items) => state.work[keyOf(items)] ?? UNTOUCHED;

/** What the user has set on one Compare screen. None of it is kept. */
export default function createCompareStore({ measurementIds } = {}) {
  return createStore((set, get) => {
    const edit = (items, patchOf) =>
      set((state) => {
        const before = workOn(state, items);
        return { work: { ...state.work, [keyOf(items)]: { ...before, ...patchOf(before) } } };
      });

    return {
      matching: Boolean(measurementIds),
      /** The ids of the measurement that Compare was opened on, until the user asks for the others. */
      about: measurementIds ?? null,
      work: {},
      overlaid: false,
      /** `style` is "fade" or "wipe", and `amount` the slider's place from 0 to 1. */
      blend: { style: "fade", amount: 0.5 },
      /** The part of each photo that its pane shows, in fractions; undefined for the whole. */
      crops: {},

      toggleMatching: () => set(({ matching, overlaid }) => ({ matching: overlaid || !matching, overlaid: false })),
      showAll(items) {
        get().select(items, get().about);
        set({ about: null });
      },
      select: (items, selected) => edit(items, () => ({ selected })),
      pair: (items, leftId, pairing) =>
        edit(items, ({ pairings }) => ({ pairings: withPairing(pairings, leftId, pairing) })),
      resize: (items, size) => edit(items, () => ({ size })),
      swap(items) {
        const { pairings, selected, size } = workOn(get(), items);
        edit({ left: items.right, right: items.left }, () => ({
          pairings: swappedPairings(pairings),
          selected,
          size: 1 / size,
        }));
      },
      setOverlaid: (overlaid) => set({ overlaid }),
      setBlend: (patch) => set(({ blend }) => ({ blend: { ...blend, ...patch } })),
      setCrop: (side, crop) => set(({ crops }) => ({ crops: { ...crops, [side]: crop } })),
    };
  });
}

const PLACES = {
  samePart: "Same part of the body",
  samePlace: "Same place in the picture",
  otherSide: "Seems to be on the other side of the body",
  otherPart: "Seems to be another part of the body",
};

/** Gives a function that asks which of the right photo's measurements a line's left one goes with. */
export function useChoosePartner(store, items, decimals) {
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
    const partners = possiblePairs(items.left, items.right, line.left);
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
