import { createStore } from "zustand";

/** The face covers of each photo by its URI, kept until the app closes so that a second export needs no redoing. */
export default function createCoverStore() {
  return createStore((set, get) => ({
    covers: {},
    /** The photos whose "Cover faces" switch is on, so that coming back to a preview does not bare a face. */
    switchedOn: [],
    /** Answers the review that is open. */
    answer: null,

    setCovers: (uri, list) => set(({ covers }) => ({ covers: { ...covers, [uri]: list } })),
    setSwitch: (uris, on) =>
      set(({ switchedOn }) => ({
        switchedOn: on ? [...switchedOn, ...uris] : switchedOn.filter((uri) => !uris.includes(uri)),
      })),
    awaitReview: () => new Promise((answer) => set({ answer })),
    endReview: (approved) => get().answer?.(approved ? get().covers : undefined),
  }));
}
