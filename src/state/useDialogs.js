import { useApp } from "./AppContext";

export default function useDialogs() {
  return useApp().stores.dialogs.getState().actions;
}
