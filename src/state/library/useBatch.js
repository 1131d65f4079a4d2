import { useEffect, useState } from "react";
import { useStore } from "zustand";
import { useApp } from "../AppContext";
import useDialogs from "../useDialogs";
import useStored from "../useStored";
import createBatchStore from "./createBatchStore";
import useImport from "./useImport";

/** A batch's state and actions, with its `person` and its `photos` as they are stored now. */
export default function useBatch(start) {
  const { device, storage } = useApp();
  const dialogs = useDialogs();
  const importer = useImport();
  const [store] = useState(() => createBatchStore({ device, storage, dialogs, importer }, start));
  const batch = useStore(store);
  const { personId, mediaIds, close } = batch;
  useEffect(() => () => void close(), [close]);

  // Reading the list again after each photo would slow a run down more and more.
  const [shown, setShown] = useState([]);
  const ids = batch.busy ? null : mediaIds;
  const { data: page, error } = useStored(() => ids && storage.library.page({ ids, limit: ids.length }), [ids]);
  if (page && page.items !== shown) setShown(page.items);

  const { data: person } = useStored(() => personId && storage.people.get(personId), [personId]);
  return { ...batch, person, photos: shown, error };
}
