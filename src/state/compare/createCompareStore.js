import { createStore } from "zustand";
import { swappedPairings, withPairing } from "../../compare/pairs";

/** What the user has set on one Compare screen. None of it is kept. */
export default function createCompareStore() {
  return createStore((set) => ({
    matching: false,
    pairings: {},
    /** The number of the highlighted line; the first pair while null. */
    selected: null,
    overlaid: false,
    /** `style` is "fade" or "wipe", and `amount` the slider's place from 0 to 1. */
    blend: { style: "fade", amount: 0.5 },
    /** The part of each photo that its pane shows, in fractions; undefined for the whole. */
    crops: {},

    toggleMatching: () => set(({ matching, overlaid }) => ({ matching: overlaid || !matching, overlaid: false })),
    select: (selected) => set({ selected }),
    choose: (leftId, pairing) => set(({ pairings }) => ({ pairings: withPairing(pairings, leftId, pairing) })),
    swap: () => set(({ pairings }) => ({ pairings: swappedPairings(pairings), selected: null })),
    setOverlaid: (overlaid) => set({ overlaid }),
    setBlend: (patch) => set(({ blend }) => ({ blend: { ...blend, ...patch } })),
    setCrop: (side, crop) => set(({ crops }) => ({ crops: { ...crops, [side]: crop } })),
  }));
}
