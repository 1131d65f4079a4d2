import { NavigationContext } from "@react-navigation/native";
import isEqual from "lodash/isEqual";
import { use, useEffect, useState } from "react";
import { useApp } from "./AppContext";

const LOADING = { data: undefined, error: null, loading: true };

/** Calls `read` after each change. A covered screen's changes wait, and cause one call as it comes back into view. */
function followChanges(storage, navigation, read) {
  let due = false;
  function catchUp() {
    if (due) read();
    due = false;
  }
  const stops = [
    storage.subscribe(() => {
      due = true;
      if (navigation?.isFocused() ?? true) catchUp();
    }),
    navigation?.addListener("focus", catchUp),
    // A swipe back shows the screen before it has the focus.
    navigation?.addListener("transitionStart", catchUp),
  ];
  return () => stops.forEach((stop) => stop?.());
}

/**
 * The result of `query(storage)`, read again after every change to the records, so that no screen shows stale data.
 * `deps` are the plain values that the query depends on. While new ones load there is no data, unless `keepPrevious`.
 */
export default function useStored(query, deps = [], { keepPrevious } = {}) {
  const { storage } = useApp();
  const navigation = use(NavigationContext);
  const key = JSON.stringify(deps);
  const [result, setResult] = useState(LOADING);

  useEffect(() => {
    let newest = 0;
    let shown;
    async function read() {
      const turn = ++newest;
      const next = { key, data: undefined, error: null, loading: false };
      try {
        next.data = await query(storage);
      } catch (error) {
        next.error = error;
      }
      if (turn === newest && !isEqual(next, shown)) setResult((shown = next));
    }
    read();
    const stop = followChanges(storage, navigation, read);
    return () => {
      newest += 1;
      stop();
    };
    // eslint-disable-next-line react-hooks/exhaustive-deps -- `key` stands for the query.
  }, [storage, navigation, key]);

  if (result.key === key) return result;
  return keepPrevious ? { ...result, loading: true } : LOADING;
}

// About as long as a screen takes to slide in.
const OPENING_MS = 300;

/** As `useStored` with `keepPrevious`, for a `query(storage, quick)` whose quick form gives enough to open a screen on. */
export function useQuickThenWhole(query, deps) {
  const [quick, setQuick] = useState(true);
  const result = useStored((storage) => query(storage, quick), [quick, ...deps], { keepPrevious: true });
  useEffect(() => {
    const timer = result.loading ? undefined : setTimeout(() => setQuick(false), OPENING_MS);
    return () => clearTimeout(timer);
  }, [result.loading]);
  return result;
}

const NO_FILES = { uri: null, thumbnailUri: null };

/** These photos with their URIs, where they were read without: a long past has too many files to look for them all. */
export function useWithFiles(photos) {
  const ids = photos.filter(({ uri }) => uri === undefined).map(({ id }) => id);
  const { data, loading } = useStored((storage) => (ids.length > 0 ? storage.media.urisOf(ids) : {}), ids);
  if (ids.length === 0) return photos;
  return loading ? undefined : photos.map((photo) => ({ ...NO_FILES, ...photo, ...data?.[photo.id] }));
}
