import { createStore } from "zustand";
import { valuesOf } from "../model/fields";
import { SETTINGS } from "../model/settings";

/** Preferences. A change shows at once, and goes back with a message if it cannot be kept. */
export default async function createSettingsStore(storage, { showError }) {
  const stored = await storage.settings.all();
  return createStore((set, get) => ({
    ...valuesOf(SETTINGS, stored),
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
