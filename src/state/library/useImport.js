import { useNavigation } from "@react-navigation/native";
import { useEffect, useMemo } from "react";
import { useApp } from "../AppContext";
import useDialogs from "../useDialogs";
import createImporter from "./createImporter";

/** `importMedia({ fields, photosOnly, open })` picks a file, stores it and opens it. It gives the record, if any. */
export default function useImport() {
  const { device, storage } = useApp();
  const dialogs = useDialogs();
  const navigation = useNavigation();
  const importer = useMemo(
    () => createImporter({ device, storage, dialogs, navigation }),
    [device, storage, dialogs, navigation],
  );

  useEffect(() => void importer.finishInterrupted(), [importer]);

  return { importMedia: importer.importMedia };
}
