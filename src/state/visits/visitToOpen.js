import { isToday } from "date-fns/isToday";
import { formatDate } from "../../utils/dates";

/** The stored visit that the camera should carry on with, if any. One from another day is not resumed unasked. */
export default async function visitToOpen({ storage, dialogs }, { visitId, personId }) {
  if (visitId) return (await storage.visits.get(visitId)) ?? undefined;
  // An unfinished visit without a name may be of somebody else.
  if (!personId) return undefined;
  const [last] = await storage.visits.list({ personId, limit: 1 });
  if (!last || last.finishedAt) return undefined;
  const resume =
    isToday(last.startedAt) ||
    (await dialogs.confirm({
      title: "Resume the last visit?",
      message: `The visit of ${formatDate(last.startedAt)} is unfinished. Its photos are kept either way.`,
      confirmLabel: "Resume",
      cancelLabel: "Start a new visit",
    }));
  return resume ? last : undefined;
}
