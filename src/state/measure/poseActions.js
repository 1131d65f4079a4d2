import { detectedPoint } from "../../body/landmarks";
import { isDetectable } from "../../measure/named/catalog";
import { fillSelected, follow, poseOf, propose, withoutProposals, withView } from "./fromPose";
import { NOTICES } from "./notices";
import { isSaved, selected } from "./selectors";
import { add, change, hasRoom, selectedOf, withSelection } from "./sheet";

/** What detected landmarks do to the work in progress. */
export default function poseActions({ get, set, create, blank, show, commit }) {
  const proposed = (sheet, found) => propose(sheet, poseOf(sheet, found, get().photo), get().photo, create);

  function fillNamed() {
    const { sheet, found, photo } = get();
    const { name, view } = selected(get());
    if (found.length === 0 || !isDetectable(name)) return;
    const viewed = { ...sheet, chosenView: view };
    const pose = poseOf(viewed, found, photo);
    const filled = fillSelected(viewed, pose, photo);
    if (filled === viewed) set({ notice: NOTICES.unsure });
    else commit(filled, { notice: pose.detectedView === view ? null : NOTICES.otherView });
  }

  /** What has been picked so far goes over to the newly chosen person, so that no angle spans two people. */
  function moveSelectedTo(found) {
    const { sheet, found: before, photo, saved } = get();
    const { id, points } = selectedOf(follow(sheet, { before, after: found, photo, saved }));
    if (isSaved(get(), selectedOf(sheet))) show(add(sheet, blank()), { found, picking: true });
    else commit(change(sheet, id, { points }), { found, picking: true });
  }

  return {
    fillNamed,

    /** Offers the landmarks for picking, or fills a named measurement with them. */
    offer(found, { anotherPerson } = {}) {
      if (anotherPerson) return moveSelectedTo(found);
      const current = selected(get());
      const open = hasRoom(current) && !isSaved(get(), current);
      show(open ? get().sheet : add(get().sheet, blank()), { found, picking: true });
      if (!open || !current.name) return;
      if (isDetectable(current.name)) fillNamed();
      else set({ notice: NOTICES.bony });
    },

    analyze(found, { anotherPerson } = {}) {
      const { sheet } = get();
      commit(proposed(anotherPerson ? { ...withoutProposals(sheet), chosenView: null } : sheet, found), {
        found,
        picking: false,
      });
    },

    correctView: (view) => commit(proposed(withView(get().sheet, view, get().found, get().photo), get().found)),

    hideLandmarks: () => set({ picking: false }),

    /** Lets the refined landmarks settle in, also in the history, so that Undo never brings the rough ones back. */
    refine(refined) {
      const { sheet, past, future, found: quick, photo, saved } = get();
      function settle(before) {
        const followed = follow(before, { before: quick, after: refined, photo, saved });
        if (!before.analysis) return followed;
        const next = withSelection(proposed(followed, refined), blank);
        return refined.length > 0 ? next : { ...next, analysis: null };
      }
      const settled = settle(sheet);
      const patch = { found: refined, past: past.map(settle), future: future.map(settle) };
      if (settled.selectedId === sheet.selectedId) set({ sheet: settled, ...patch });
      else show(settled, patch);
    },

    pick(landmark) {
      const { sheet, found, photo, actions } = get();
      actions.place(detectedPoint(landmark, poseOf(sheet, found, photo).landmarks, photo));
    },
  };
}
