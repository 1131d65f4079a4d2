import { useMemo } from "react";
import { useApp } from "../AppContext";
import useDialogs from "../useDialogs";
import createSharing from "./createSharing";

/** `{ shareFile, exportToPhotos }` */
export default function useSharing() {
  const { device } = useApp();
  const dialogs = useDialogs();
  return useMemo(() => createSharing(device, dialogs), [device, dialogs]);
}
