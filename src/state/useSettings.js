import { useStore } from "zustand";
import { useApp } from "./AppContext";

export default function useSettings(selector) {
  return useStore(useApp().stores.settings, selector);
}
