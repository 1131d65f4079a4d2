import { useNavigation } from "@react-navigation/native";
import { useEffect, useMemo } from "react";
import { useApp } from "../AppContext";
import useDialogs from "../useDialogs";
import createImporter from "./createImporter";

export default function useImport() {
  const { device, storage } = useApp();
  const dialogs = useDialogs();
  const navigation = useNavigation();
  const importer = useMemo(
    () => createImporter({ device, storage, dialogs, navigation }),
    [device, storage, dialogs, navigation],
  );

  useEffect(() => void importer.finishInterrupted(), [importer]);

  return importer;
}
