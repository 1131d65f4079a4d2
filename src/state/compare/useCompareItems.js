import { endOfDay } from "date-fns/endOfDay";
import { startOfDay } from "date-fns/startOfDay";
import { useMemo } from "react";
import { countedValues } from "../../change/values";
import { countedOn } from "../../compare/differences";
import { canMatch } from "../../compare/pairs";
import { valuesOf } from "../../model/fields";
import { PHOTO_SETTINGS, PHOTO_SNAPSHOT } from "../../model/records";
import { isViewInDoubt } from "../../visits/doubts";
import useStored from "../useStored";
import useDetections from "./useDetections";

/** The values of a photo's visit, or of its person's day, that it has gone into. */
async function readCounted(storage, { id, visitId, personId, capturedAt }) {
  if (!visitId && !personId) return [];
  const occasion = visitId ? { visitId } : { personId, since: startOfDay(capturedAt), until: endOfDay(capturedAt) };
  return countedOn({ id }, countedValues(await storage.measurements.withPhotos({ ...occasion, uris: false })));
}

// A measurement image is compared as its clean photo and its snapshot, so that its lines can be lit or left out.
async function readItem(storage, slot) {
  const isImage = slot?.type === "image";
  const record = slot && (await (isImage ? storage.images : storage.media).get(slot.id));
  if (!record) return null;
  const { id, label, personId, visitId, view, snapshot } = record;
  // Both sides need one unit, whichever an image was saved in.
  const settings = valuesOf(PHOTO_SETTINGS, await storage.settings.all());
  const photo = { ...valuesOf(PHOTO_SNAPSHOT, snapshot ?? record), ...settings, id, label, personId, visitId, view };
  const source = isImage ? await storage.media.get(record.sourceMediaId) : record;
  const origin = { sourceId: source?.id ?? id, viewInDoubt: Boolean(source) && isViewInDoubt(source) };
  if (isImage) return { ...origin, photo: { ...photo, uri: record.cleanUri }, measurements: [{ ...snapshot, id }] };
  return {
    ...origin,
    photo: { ...photo, uri: record.uri },
    measurements: await storage.measurements.forMedia(id),
    counted: await readCounted(storage, record),
  };
}

const hasUnnamedPair = ([left, right]) =>
  left.measurements.some((one) => !one.name && right.measurements.some((other) => canMatch(one, other)));

/**
 * The items (or null) in two slots of `{ id, type }`. Their `landmarks` follow where they are needed: to tell which
 * body part an unnamed measurement is on, or because the photos are to be `aligned`. Their `detection` may be
 * `running`, or have failed for a `cause`, after which it can `retry`. While `loading`, they are still the earlier ones.
 */
export default function useCompareItems(slots, aligned) {
  const { data, error, loading } = useStored(
    (storage) => Promise.all([slots.left, slots.right].map((slot) => readItem(storage, slot))),
    [slots.left, slots.right],
    { keepPrevious: true },
  );
  const uris = data?.every(Boolean) && (aligned || hasUnnamedPair(data)) ? data.map(({ photo }) => photo.uri) : [];
  const { detections, detecting, retry } = useDetections(uris.map((uri) => ({ uri })));

  const items = useMemo(() => {
    if (!data) return null;
    const [left, right] = data.map((item) => {
      const { landmarks, cause } = detections[item?.photo.uri] ?? {};
      return item && { ...item, landmarks, cause };
    });
    return { left, right };
  }, [data, detections]);

  const cause = uris.map((uri) => detections[uri]?.cause).find(Boolean);
  return { items, error, loading, detection: { running: detecting, cause, retry } };
}
