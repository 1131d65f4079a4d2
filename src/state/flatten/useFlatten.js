import { useApp } from "../AppContext";

export default function useFlatten() {
  return useApp().stores.flatten.getState().flatten;
}
