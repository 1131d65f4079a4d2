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
  useEffect(() => () => void store.getState().close(), [store]);

  // During a run the page stands still, since drawing it again for each photo would slow the run more and more.
  const [shown, setShown] = useState({ batch: store.getState(), photos: [] });
  const batch = useStore(store, (state) => (state.phase === "running" ? null : state));
  const ids = batch?.mediaIds;
  const { data: page, error } = useStored(() => ids && storage.library.page({ ids, limit: ids.length }), [ids]);
  const photos = error ? shown.photos : page?.items;
  if (photos && (batch !== shown.batch || photos !== shown.photos)) setShown({ batch, photos });

  const { personId } = shown.batch;
  const { data: person, loading } = useStored(() => personId && storage.people.get(personId), [personId]);
  // Their page can be opened from here, and they can be deleted or merged on it.
  const personIsGone = Boolean(personId) && !loading && !person;
  useEffect(() => {
    if (personIsGone) store.getState().setPerson(null);
  }, [personIsGone, store]);

  return { ...shown.batch, photos: shown.photos, picking: batch?.phase === "picking", person, error };
}
