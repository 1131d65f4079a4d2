import { useEffect, useRef } from "react";
import { AccessibilityInfo } from "react-native";

/** Stands in for a live region, which iOS lacks: speaks `words` when they change, and with `atOnce` as they appear. */
export default function Announcement({ words, atOnce }) {
  const spoken = useRef(atOnce ? null : words);
  useEffect(() => {
    if (words && words !== spoken.current) AccessibilityInfo.announceForAccessibility(words);
    spoken.current = words;
  }, [words]);
  return null;
}
