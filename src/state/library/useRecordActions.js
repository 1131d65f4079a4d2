import { useApp } from "../AppContext";
import { noteOption, renameOption } from "../textOptions";
import useDialogs from "../useDialogs";
import assignRecords from "../visits/assignRecords";
import { deletionQuestion } from "./wording";

/** What can be done to photos, videos and measurement images alike. A list holds records of one `type`. */
export default function useRecordActions() {
  const { storage } = useApp();
  const dialogs = useDialogs();
  const tableOf = ([{ type }]) => (type === "image" ? storage.images : storage.media);
  const idsOf = (records) => records.map((record) => record.id);
  const update = (records, patch) => tableOf(records).update(idsOf(records), patch);

  // A list catches up as it comes back into view, so a photo pressed at once can carry an old count.
  async function recounted(records) {
    if (records.length > 1) return records;
    const measurements = await storage.measurements.forMedia(records[0].id).catch(() => null);
    return measurements ? [{ ...records[0], measurementCount: measurements.length }] : records;
  }

  return {
    update,

    /** The menu options Rename and Add note. */
    textOptions: (record) => [
      renameOption(dialogs, { value: record.label, save: (label) => update([record], { label }) }),
      noteOption(dialogs, { value: record.note, save: (note) => update([record], { note }) }),
    ],

    assign: (records, personId) => assignRecords({ storage, dialogs, update }, records, personId),

    /** Asks first. Gives whether the records were deleted. */
    async remove(records) {
      if (!(await dialogs.confirm(deletionQuestion(await recounted(records))))) return false;
      const remove = () =>
        tableOf(records)
          .remove(idsOf(records))
          .then(() => true);
      return Boolean(await dialogs.run({ busy: "Deleting", failure: "Could not delete" }, remove));
    },
  };
}
