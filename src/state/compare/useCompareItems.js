import { useMemo } from "react";
import { canMatch } from "../../compare/pairs";
import { valuesOf } from "../../model/fields";
import { PHOTO_SNAPSHOT } from "../../model/records";
import useStored from "../useStored";
import usePoses from "./usePoses";

const photoOf = (source, { id, label, personId }, uri) => ({
  ...valuesOf(PHOTO_SNAPSHOT, source),
  ...{ id, label, personId, uri },
});

// A measurement image is compared as its clean photo and its snapshot, so that its lines can be lit or left out.
async function readItem(storage, slot) {
  const isImage = slot?.type === "image";
  const record = slot && (await (isImage ? storage.images : storage.media).get(slot.id));
  if (!record) return null;
  const { id, personId, snapshot } = record;
  return isImage
    ? { personId, photo: photoOf(snapshot, record, record.cleanUri), measurements: [{ ...snapshot, id }] }
    : { personId, photo: photoOf(record, record, record.uri), measurements: await storage.measurements.forMedia(id) };
}

const hasUnnamedPair = ([left, right]) =>
  left.measurements.some((one) => !one.name && right.measurements.some((other) => canMatch(one, other)));

/**
 * The items (or null) in two slots of `{ id, type }`. Their `landmarks` follow where they are needed: to tell which
 * body part an unnamed measurement is on, or because the photos are to be `aligned`.
 */
export default function useCompareItems(slots, aligned) {
  const { data, error } = useStored(
    (storage) => Promise.all([slots.left, slots.right].map((slot) => readItem(storage, slot))),
    [slots.left, slots.right],
    { keepPrevious: true },
  );
  const needsPoses = data?.every(Boolean) && (aligned || hasUnnamedPair(data));
  const { poses, ...detection } = usePoses(needsPoses ? data.map(({ photo }) => photo.uri) : []);

  const items = useMemo(() => {
    if (!data) return null;
    const [left, right] = data.map((item) => item && { ...item, landmarks: poses[item.photo.uri] });
    return { left, right };
  }, [data, poses]);

  return { items, error, ...detection };
}
