import { useRef } from "react";
import { useApp } from "../AppContext";

/** Wraps work that can take minutes: it runs once at a time, and the phone stays awake for it. */
export default function useLongTask() {
  const { screen } = useApp().device;
  const running = useRef(false);

  return (work) => async () => {
    if (running.current) return;
    running.current = true;
    const letSleep = screen.keepAwake();
    try {
      await work();
    } finally {
      running.current = false;
      letSleep();
    }
  };
}
