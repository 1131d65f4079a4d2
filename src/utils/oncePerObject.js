import memoize from "lodash/memoize";

/** Remembers what `work` gives for its first argument, an object that never changes, for as long as that lives. */
export default function oncePerObject(work) {
  return Object.assign(memoize(work), { cache: new WeakMap() });
}
