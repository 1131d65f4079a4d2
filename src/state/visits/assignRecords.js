import { group } from "d3-array";
import counted from "../../utils/counted";

const wholeVisitQuestion = (others) => ({
  icon: "body",
  title: "Assign the whole visit?",
  message: `A visit is of one person. Assigning all of it takes ${counted(others, "more photo")} along.`,
  buttons: [
    { label: "Assign the whole visit", value: "visit" },
    { label: "Take out of the visit", tone: "neutral", value: "photos" },
    { label: "Cancel", tone: "plain" },
  ],
});

/** Those of the records that are to leave their visits, or null if the user backed out. */
async function photosToTakeOut({ storage, dialogs }, records, personId) {
  const moving = records.filter((record) => record.visitId && record.personId && record.personId !== personId);
  const split = [];
  let others = 0;
  for (const [visitId, chosen] of group(moving, (record) => record.visitId)) {
    const unchosen = ((await storage.visits.get(visitId))?.photos.length ?? 0) - chosen.length;
    if (unchosen <= 0) continue;
    split.push(...chosen);
    others += unchosen;
  }
  const answer = others > 0 ? await dialogs.ask(wholeVisitQuestion(others)) : "visit";
  return { visit: [], photos: split }[answer] ?? null;
}

/**
 * Gives records to a person, or to nobody, through `update(records, patch)`, and says whether that was done. A visit
 * goes along with its photos, after a question where that would take others of them from somebody.
 */
export default async function assignRecords({ storage, dialogs, update }, records, personId) {
  const failure = "Could not assign";
  const leaving = await dialogs.run({ failure }, () => photosToTakeOut({ storage, dialogs }, records, personId));
  async function assign() {
    if (leaving.length > 0) await update(leaving, { personId, visitId: null });
    await update(records, { personId });
    return true;
  }
  return Boolean(leaving && (await dialogs.run({ busy: "Assigning", failure }, assign)));
}
