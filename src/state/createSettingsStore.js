import { createStore } from "zustand";

const DEFAULTS = {
  gridShow: true,
  gridSave: false,
  guideShow: true,
  guideSave: false,
  decimals: 1,
  stickers: false,
  cameraFacing: "back",
  timerSeconds: 0,
};

/** Preferences. A change shows at once, and goes back with a message if it cannot be kept. */
export default async function createSettingsStore(storage, { showError }) {
  const stored = await storage.settings.all();
  return createStore((set, get) => ({
    ...DEFAULTS,
    ...stored,
    async update(patch) {
      const before = Object.fromEntries(Object.keys(patch).map((key) => [key, get()[key]]));
      set(patch);
      try {
        await storage.settings.update(patch);
      } catch (error) {
        set(before);
        showError("Could not save the setting", error);
      }
    },
  }));
}
