import useStored from "../useStored";

/** Compare is titled with the name of the person whom both sides show, if there is one. */
export default function useCompareTitle(ownerId) {
  const { data: owner } = useStored(({ people }) => (ownerId ? people.get(ownerId) : null), [ownerId]);
  return owner?.name ?? "Compare";
}
