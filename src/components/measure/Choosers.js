import { createContext, useContext, useState } from "react";
import { useShallow } from "zustand/react/shallow";
import { trialTitle } from "../../bodyTests/catalog";
import { isWork } from "../../state/measure/draft";
import { isMeasuring, isReviewing, knownView, selected, shownTrial, testDoubtOf } from "../../state/measure/selectors";
import { useMeasure, useMeasureActions, useMeasureStore } from "../../state/measure/useMeasure";
import NamedChooserModal from "../named/NamedChooserModal";
import OwnNameModal from "../named/OwnNameModal";
import TestChooserModal from "../named/TestChooserModal";
import ViewChooserModal from "../named/ViewChooserModal";
import Chip from "../ui/Chip";

// The choosers of ../named, each joined to the open photo.

const closing = (onClose, action) => ({
  onClose,
  onChoose(choice) {
    onClose();
    action(choice);
  },
});

const OpenContext = createContext(null);

/** Holds the open chooser above the controls, which are built anew when the screen turns. Typed text survives that. */
export function ChooserHost({ children }) {
  const [{ Chooser }, open] = useState({});
  return (
    <OpenContext value={open}>
      {children}
      {Chooser && <Chooser onClose={() => open({})} />}
    </OpenContext>
  );
}

export function useOpener(Chooser) {
  const open = useContext(OpenContext);
  return () => open({ Chooser });
}

/** A control, given as `as`, that opens a chooser. */
export const Opener = ({ as: Control, opens, ...props }) => <Control {...props} onPress={useOpener(opens)} />;

export function ViewChooser({ view, onClose }) {
  return <ViewChooserModal view={view} {...closing(onClose, useMeasureActions().chooseView)} />;
}

export function TestChooser({ onClose }) {
  const state = useMeasureStore().getState();
  return (
    <TestChooserModal
      trial={shownTrial(state)}
      view={state.draft.view}
      {...closing(onClose, state.actions.chooseTrial)}
    />
  );
}

/** Names the selected measurement, or with `isNew` starts one. */
export function OwnNameChooser({ isNew, onClose }) {
  const state = useMeasureStore().getState();
  const { photo, draft, actions } = state;
  const measurement = isNew ? undefined : selected(state);
  return (
    <OwnNameModal
      photo={photo}
      measurement={measurement}
      others={draft.measurements.filter((one) => one !== measurement && isWork(one))}
      {...closing(onClose, isNew ? actions.startOwn : actions.nameSelected)}
    />
  );
}

export function NamedChooser({ onClose }) {
  const { startNamed, chooseKind } = useMeasureActions();
  const view = useMeasure(knownView);
  const measuredView = useMeasure(({ draft }) => draft.measurements.find((one) => one.name && isWork(one))?.view);
  const trial = shownTrial(useMeasureStore().getState());
  const [isOwn, setOwn] = useState(false);
  if (isOwn) return <OwnNameChooser isNew onClose={onClose} />;
  return (
    <NamedChooserModal
      view={view}
      measuredView={measuredView}
      trial={trial}
      onOwn={() => setOwn(true)}
      onDistance={() => closing(onClose, chooseKind).onChoose("distance")}
      {...closing(onClose, startNamed)}
    />
  );
}

function chipOf(state) {
  const trial = shownTrial(state);
  const hasNamed = state.draft.measurements.some(({ name, points }) => name && points.length > 0);
  // Named measurements count for nothing until this is answered.
  const tone = testDoubtOf(state) || (hasNamed && !trial.position) ? "amber" : "raised";
  if (!trial.position) return { tone, label: "Which test?" };
  return { tone, label: trialTitle(trial), "aria-label": `Test: ${trialTitle(trial)}` };
}

/** Shows the photo's test or position, and changes it. Lying `onPhoto`, it shows only a question or what is unsaved. */
export function TestChip({ onPhoto, ...props }) {
  const chip = useMeasure(useShallow(chipOf));
  const measuring = useMeasure(isMeasuring);
  const isUnsaved = useMeasure((state) => isReviewing(state) || Boolean(state.draft.trial));
  if (!measuring || (onPhoto && chip.tone !== "amber" && !isUnsaved)) return null;
  return <Opener as={Chip} opens={TestChooser} endIcon="chevron-down" {...chip} {...props} />;
}
