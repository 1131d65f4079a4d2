import { valuesOf } from "../model/fields";
import { IMAGE, PHOTO_SNAPSHOT } from "../model/records";
import { UserError } from "../utils/errors";
import { checkedFields } from "./measurements";
import { fileColumns, pendingPath } from "./paths";
import writePhoto from "./photoFile/writePhoto";
import { cleanPatch } from "./records";
import { among } from "./sql";

/** A renamed image keeps no copy of the label that it had from its photo. */
export const withOwnLabel = (image) => ({ ...image, snapshot: { ...image.snapshot, label: image.label } });

/** Measurement images: a render, a snapshot and a clean copy of the photo, none of which ever changes. */
export default function createImages({ device, database, vault, stamps }) {
  async function writeFiles(id, renderUri, photo) {
    const photoUri = await vault.uriOf(photo.fileUri);
    if (!photoUri) throw new UserError("The photo’s file is missing, so no image was saved.", { code: "missing" });
    const render = await writePhoto(device, { uri: renderUri }, fileColumns(id, "image"));
    await device.files.copy(photoUri, pendingPath(render.cleanFile));
    return { ...render, bytes: render.bytes + (await device.files.sizeOf(photoUri)) };
  }

  return {
    get: (id) => database.read(async (sql) => vault.resolve(await sql.find("images", id))),

    async add({ renderUri, photo, measurement }) {
      const id = device.ids.create();
      const snapshot = { ...checkedFields(measurement, photo), ...valuesOf(PHOTO_SNAPSHOT, photo) };
      return vault.addRecord(
        "images",
        () => writeFiles(id, renderUri, photo),
        async (sql, written) => {
          const source = await sql.find("media", photo.id);
          return {
            ...written,
            ...stamps.created(id),
            sourceMediaId: source?.id,
            sourceMeasurementId: (await sql.find("measurements", measurement.id))?.id,
            personId: source?.personId,
            label: photo.label,
            snapshot,
          };
        },
      );
    },

    update: (ids, patch) =>
      database.write(async (sql) => {
        const fields = cleanPatch(IMAGE, patch);
        const edited = (await sql.select("images", [among("id", ids)])).map((image) => stamps.edited(image, fields));
        await sql.put("images", edited.map(withOwnLabel));
      }),

    remove: (ids) => vault.remove((sql) => sql.remove("images", among("id", ids))),
  };
}
