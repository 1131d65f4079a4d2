import { useStore } from "zustand";
import { useApp } from "../AppContext";
import useStored from "../useStored";

export default function useLock(select) {
  return useStore(useApp().stores.lock, select);
}

/** The Library's reminder, for a second person who came by a visit, a restore or an upgrade. */
export function useLockReminder() {
  const offer = useLock((lock) => !lock.wasOffered && lock.offer);
  const { data: isDue } = useStored(async (storage) => offer && (await storage.people.count()) > 1, [Boolean(offer)]);
  return isDue && { label: "Lock these records", icon: "lock-closed", tone: "neutral", onPress: offer };
}
