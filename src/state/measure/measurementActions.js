import keyBy from "lodash/keyBy";
import { KINDS, needsReference } from "../../measure/kinds";
import { identityOf, namedMeasurement } from "../../measure/named/catalog";
import { selected } from "./selectors";
import { add, change, select } from "./sheet";

/** Starting, choosing, keeping and removing whole measurements. */
export default function measurementActions({ get, set, create, blank, show, commit }) {
  // Undo must never contradict what is stored, so the history starts again after each write.
  function startOver(sheet, saved) {
    const { prompts, promptedId } = get();
    const waiting = !saved[promptedId] && sheet.measurements.some(({ id }) => id === promptedId);
    const patch = { saved, past: [], future: [], picking: false };
    if (waiting) return show(sheet, patch);
    const next = prompts.length > 0 ? create(prompts[0]) : null;
    return show(next ? add(sheet, next) : sheet, { ...patch, prompts: prompts.slice(1), promptedId: next?.id ?? null });
  }

  return {
    select: (id) => show(select(get().sheet, id)),

    /** A plain measurement that was never saved changes its kind and keeps its points; otherwise a new one starts. */
    chooseKind(kind) {
      set({ tool: { ...get().tool, kind } });
      const { sheet, saved, tool } = get();
      const current = selected(get());
      if (current.name || saved[current.id]) return show(add(sheet, blank()));
      if (current.kind === kind) return undefined;
      const points = current.points.slice(0, KINDS[kind].maxPoints);
      const changed = change(sheet, current.id, {
        kind,
        points,
        reference: needsReference(kind) ? tool.reference : null,
      });
      return points.length > 0 ? commit(changed) : show(changed);
    },

    chooseReference(reference) {
      const { sheet, tool } = get();
      if (selected(get()).reference === reference) return;
      commit(change(sheet, sheet.selectedId, { reference }), { tool: { ...tool, reference } });
    },

    startNamed: (choice) => commit(add(get().sheet, create(namedMeasurement(choice)))),

    /** `records` are what storage made of `sent`. One that was edited meanwhile stays unsaved. */
    markSaved(sent, records) {
      const { sheet, saved } = get();
      const measurements = sheet.measurements.map((one) => records[sent.indexOf(one)] ?? one);
      startOver({ ...sheet, measurements, analysis: null }, { ...saved, ...keyBy(records, "id") });
    },

    remove(measurement) {
      const { sheet, saved, promptedId } = get();
      const { [measurement.id]: wasSaved, ...stillSaved } = saved;
      const analysis = sheet.analysis && {
        ...sheet.analysis,
        ids: sheet.analysis.ids.filter((id) => id !== measurement.id),
        dismissed: [...sheet.analysis.dismissed, identityOf(measurement)],
      };
      const next = { ...sheet, analysis, measurements: sheet.measurements.filter(({ id }) => id !== measurement.id) };
      if (wasSaved || measurement.id === promptedId) startOver(next, stillSaved);
      else commit(next);
    },
  };
}
