import { isDetectable } from "../../measure/named/catalog";
import { hiddenBackText, hiderOf } from "../../measure/named/proposals";
import detect from "../../pose/detect";
import { add, changeEach, isAsked, isComplete, replace, select, selectedOf, withoutProposals } from "./draft";
import { isMeasuring, selected, takesPoint } from "./selectors";
import { NOTICES } from "./step";
import {
  analysisOf,
  filledFrom,
  followed,
  isSubject,
  readPose,
  subjectOf,
  subjectSpotOf,
  wantsViewpoint,
  withoutAnalysis,
  withProposals,
  withSubject,
} from "./subject";

/**
 * Looks for the pose without blocking the screen. A search's `purpose` is the mode that it leads to, "pick" or
 * "review", where a quick result shows at once and the refined one settles in. A "quiet" search shows nothing: it finds
 * the subject of named measurements, for their viewpoint and for the checks in questions.js.
 */
export default function detecting({ get, set, subscribe, create, blank, update, show, commit, deliver, device, EDIT }) {
  const triedQuietly = new Set();

  function fillSelected() {
    const { draft, photo } = get();
    const current = selectedOf(draft);
    if (!isDetectable(current.name, current.view)) return;
    const pose = subjectOf(draft, photo);
    const hiddenBy = pose && hiderOf(current, pose.landmarks);
    if (hiddenBy) return set({ notice: { ...NOTICES.unclear, text: hiddenBackText(hiddenBy) } });
    const filled = pose && filledFrom(draft, current, photo);
    if (!filled) return set({ notice: NOTICES.unclear });
    const agrees = analysisOf(pose, photo, current.view).detectedView === current.view;
    return commit(replace(draft, filled), { notice: agrees || isAsked(filled) ? null : NOTICES.otherView });
  }

  // Each shows a pose. If the user has gone on working since asking for it, they keep their `place`.
  const PRESENT = {
    pick(draft, pose, place) {
      const { photo, saved } = get();
      const current = selectedOf(draft);
      let next = { ...draft, pose };
      // What has been picked so far goes over to another person, so that no angle spans two.
      const goesOver =
        draft.pose && pose.landmarks !== draft.pose.landmarks && current && !current.name && !saved[current.id];
      if (goesOver) {
        const [before, after] = [draft, next].map((one) => readPose(one, photo).landmarks);
        next = replace(next, followed(current, { before, after }, photo));
      }
      const isOpen = current && takesPoint(get());
      if (isOpen && current.name) next = withSubject(next, pose, photo);
      commit(isOpen || goesOver || place ? next : add(next, blank()), { mode: { type: "pick" }, ...place });
      const { name, view } = selected(get());
      if (!name || !takesPoint(get())) return;
      if (isDetectable(name, view)) fillSelected();
      else set({ notice: NOTICES.byHandOnly });
    },

    review(draft, pose, place) {
      const { photo, mode } = get();
      const next = withProposals(withSubject(draft, pose, photo), photo, { dismissed: [], create });
      const proposals = next.measurements.filter(({ proposed }) => proposed);
      const first =
        proposals.find(isAsked) ?? proposals[0] ?? next.measurements.find(({ points }) => points.length > 0);
      const review = { type: "review", before: mode.before ?? get().draft, dismissed: [] };
      commit(place || !first ? next : select(next, first.id), { mode: review, ...place });
    },
  };

  function present({ landmarks, rough }) {
    const { draft, search, pointIndex } = get();
    const pose = { landmarks, rough, tapped: Boolean(search.tapped), offered: true };
    const place = search.selected === selectedOf(draft) ? null : { pointIndex };
    // Nothing that was said of one person's view holds for the next.
    PRESENT[search.purpose](search.tapped ? { ...withoutProposals(draft), viewChosen: false } : draft, pose, place);
  }

  /** Changes the present and the history alike, so that Undo never brings back what a later look has bettered. */
  function rewrite(change) {
    const { draft, mode, past, future } = get();
    const next = change({ draft, mode });
    update(next.draft, { mode: next.mode, past: past.map(change), future: future.map(change) });
  }

  function refine(quick, { landmarks, rough }) {
    const { photo, saved } = get();
    function settle(draft, mode) {
      if (draft.pose?.landmarks !== quick) return draft;
      if (landmarks.length === 0) return { ...draft, pose: null };
      const pose = { ...draft.pose, landmarks, rough };
      const { view, landmarks: before } = readPose(draft, photo);
      const after = analysisOf(pose, photo, view).landmarks;
      const next = changeEach({ ...draft, pose }, (one) =>
        saved[one.id] ? one : followed(one, { before, after }, photo),
      );
      return mode?.type === "review" ? withProposals(withSubject(next, pose, photo), photo, { ...mode, create }) : next;
    }
    rewrite(({ draft, mode: shown }) => {
      const mode = shown.before ? { ...shown, before: settle(shown.before) } : shown;
      const next = settle(draft, mode);
      if (next.pose) return { draft: next, mode };
      return { draft: mode.before ? withoutAnalysis(next, mode.before) : next, mode: EDIT };
    });
  }

  function finish(found) {
    const { search, draft, photo } = get();
    const { landmarks, rough, cause } = found;
    const isFound = landmarks.length > 0;
    if (search.quick) refine(search.quick, found);
    else if (isFound && search.purpose !== "quiet") present(found);
    else if (isFound && isSubject(landmarks, draft, photo)) {
      const pose = { landmarks, rough };
      rewrite((then) => (then.draft.pose === draft.pose ? { ...then, draft: { ...then.draft, pose } } : then));
    }

    triedQuietly.add(search.reason);
    const miss = search.tapped && !search.quick && !cause ? NOTICES.nobodyThere : { ...NOTICES.noPose, cause };
    set({ search: null, ...(!isFound && search.purpose !== "quiet" && { notice: miss, pointIndex: null }) });
  }

  async function startSearch(purpose, { tapped, reason } = {}) {
    const controller = new AbortController();
    const { signal } = controller;
    const whileWanted = (apply) => deliver(() => get().search?.controller === controller && apply());
    const isMeant = (landmarks) => Boolean(tapped) || isSubject(landmarks, get().draft, get().photo);
    const onFirst = (landmarks) =>
      whileWanted(() => {
        if (get().search.purpose === "quiet" || landmarks.length === 0 || !isMeant(landmarks)) return;
        present({ landmarks, rough: true });
        set({ search: { ...get().search, quick: landmarks } });
        device.haptics.light();
      });
    const look = (near) => detect(device.pose, get().photo.uri, { near, signal, onFirst });

    set({ search: { purpose, controller, tapped, reason, selected: selected(get()), quick: null } });
    try {
      let found = await look(tapped);
      if (found.landmarks.length > 0 && !signal.aborted && !get().search.quick && !isMeant(found.landmarks)) {
        const closer = await look(subjectSpotOf(get().draft));
        if (closer.landmarks.length > 0 || get().search?.quick) found = closer;
      }
      await whileWanted(() => finish(found));
    } catch (error) {
      if (!signal.aborted) throw error;
    }
  }

  /** Searches once for each that wants a viewpoint, and once more if it turns out to be on somebody else. */
  function findSubject() {
    const { draft, saved, photo, search } = get();
    const latest = draft.measurements.filter((one) => wantsViewpoint(one, saved)).pop();
    if (search || !latest || !isMeasuring(get())) return;
    if (draft.pose && (!isComplete(latest) || subjectOf(draft, photo))) return;
    const reason = `${latest.id} ${draft.pose ? "elsewhere" : "anywhere"}`;
    if (!triedQuietly.has(reason)) startSearch("quiet", { reason });
  }

  /** The detector would find the same again, so a pose that is at hand shows at once. */
  function request(purpose) {
    if (!isMeasuring(get())) return;
    show(get().draft);
    const { draft, photo, search } = get();
    const pose = draft.pose?.tapped ? draft.pose : subjectOf(draft, photo);
    if (search && !search.quick) set({ search: { ...search, purpose, selected: selectedOf(draft) } });
    else if (pose && (!pose.rough || pose.tapped || search)) PRESENT[purpose](draft, { ...pose, offered: true }, null);
    else startSearch(purpose);
  }

  return {
    fillSelected,

    findPersonAt(tapped) {
      const { from } = get().mode;
      startSearch(from.type, { tapped });
      set({ mode: from });
    },

    actions: {
      detectPose: () => request("pick"),
      analyze: () => request("review"),

      askForPerson() {
        const { mode, search } = get();
        if (!["pick", "review"].includes(mode.type) || search?.quick) return;
        set({ mode: { type: "person", from: mode }, search: null, pointIndex: null, notice: null });
      },

      /** Gives up a search that the user asked for. One that has shown something runs on, to refine it. */
      stopSearch() {
        const { search } = get();
        if (search && search.purpose !== "quiet" && !search.quick) set({ search: null });
      },

      /** Keeps searches going while the screen is open. Gives the function that closes it. */
      open() {
        const stop = subscribe(({ search, draft, mode }, before) => {
          if (search?.controller !== before.search?.controller) before.search?.controller.abort();
          if (search !== before.search || draft !== before.draft || mode !== before.mode) findSubject();
        });
        findSubject();
        return () => {
          stop();
          get().search?.controller.abort();
          set({ search: null });
        };
      },
    },
  };
}
