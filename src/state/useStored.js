import { useEffect, useState } from "react";
import { useApp } from "./AppContext";

const LOADING = { data: undefined, error: null, loading: true };

/**
 * The result of `query(storage)`, read again after every change to the records, so that no screen shows stale data.
 * `deps` are the plain values that the query depends on. While new ones load there is no data, unless `keepPrevious`.
 */
export default function useStored(query, deps = [], { keepPrevious } = {}) {
  const { storage } = useApp();
  const key = JSON.stringify(deps);
  const [result, setResult] = useState(LOADING);

  useEffect(() => {
    let newest = 0;
    async function read() {
      const turn = ++newest;
      const settle = (data, error) => turn === newest && setResult({ key, data, error, loading: false });
      try {
        settle(await query(storage), null);
      } catch (error) {
        settle(undefined, error);
      }
    }
    read();
    const unsubscribe = storage.subscribe(read);
    return () => {
      newest += 1;
      unsubscribe();
    };
    // eslint-disable-next-line react-hooks/exhaustive-deps -- `key` stands for the query.
  }, [storage, key]);

  if (result.key === key) return result;
  return keepPrevious ? { ...result, loading: true } : LOADING;
}
