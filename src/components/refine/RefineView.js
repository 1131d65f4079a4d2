import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { disagreementOf, shownChange } from "../../change/phrases";
import { plusMinusOn, refinedChange } from "../../change/refining";
import { decimalsOf, formatPlusMinus } from "../../measure/format";
import { promptsOf } from "../../measure/named/catalog";
import { VIEWS } from "../../measure/named/views";
import createRefineStore, {
  isOnlyNudged,
  stepOf,
  touchedCount,
  unplacedSide,
} from "../../state/change/createRefineStore";
import useSaveRefined from "../../state/change/useSaveRefined";
import { colors, space } from "../../theme";
import Verdict from "../change/Verdict";
import PointDiagram from "../named/PointDiagram";
import { NudgePad } from "../stage/Nudging";
import { StickersSwitch } from "../stage/RailButton";
import StageLayout from "../stage/StageLayout";
import ActionRow from "../ui/ActionRow";
import Button from "../ui/Button";
import Hint from "../ui/Hint";
import IconButton from "../ui/IconButton";
import StagePage from "../ui/StagePage";
import Text from "../ui/Text";
import RefinePane from "./RefinePane";

const STILL_TO_PLACE = ["Place it on the earlier photo", "Place it on the later photo"];
const FURTHER_VIEW = { front: "Add the front", right: "Add right side", back: "Add the back", left: "Add left side" };

function Placing({ state, decimals, previous }) {
  const { change, placed, actions } = state;
  const { pair, index } = stepOf(state);
  const { measurement } = pair[state.side];
  const [before, now] = [{}, placed].map((points) =>
    formatPlusMinus(plusMinusOn(pair, points), decimalsOf(change.later, decimals), change.later.unit),
  );
  const waiting = STILL_TO_PLACE[unplacedSide(state)];
  return (
    <>
      <View style={styles.row}>
        <PointDiagram measurement={measurement} index={index} size={48} />
        <Hint tone="placing" style={styles.prompt}>
          {promptsOf(measurement)[index].text}
        </Hint>
      </View>
      <View style={styles.arrows}>
        <Text testID="plus-minus" aria-live="polite" variant="caption" figures style={styles.fill}>
          {now === before ? "These photos\n" : `Was ${before}\n`}
          <Text variant="subtitle" figures>
            {now}
          </Text>
        </Text>
        <NudgePad color={colors.actionText} onNudge={(dx, dy) => actions.nudge(state.side, dx, dy)} />
      </View>
      <View style={styles.row}>
        {previous}
        <Text aria-live="polite" variant="label" style={styles.fill}>
          {waiting ?? (isOnlyNudged(state) ? "Tap the spot to narrow the ±" : "Same spot on both?")}
        </Text>
        <Button size="compact" label="Next" disabled={Boolean(waiting)} onPress={actions.next} style={styles.next} />
      </View>
    </>
  );
}

function Result({ state: { change, placed, steps, at, actions }, decimals, previous, onSave }) {
  const refined = shownChange(refinedChange(change, placed, decimals), decimals);
  const before = shownChange(change, decimals).plusMinusText;
  const caution = disagreementOf(refined.later, refined);
  const further = steps[at + 1]?.pair[1].measurement.view;
  return (
    <>
      <Text aria-live="polite" spokenAtOnce variant="label" figures>
        {refined.fromTo}
      </Text>
      <Verdict change={refined} />
      {before && refined.plusMinusText && before !== refined.plusMinusText && (
        <Text testID="plus-minus" variant="caption" figures>
          {`The ± of this change went from ${before} to ${refined.plusMinusText}`}
        </Text>
      )}
      {caution && <Hint tone="caution">{caution}</Hint>}
      <View style={styles.row}>
        {previous}
        <ActionRow style={styles.fill}>
          {further && <Button size="compact" tone="neutral" label={FURTHER_VIEW[further]} onPress={actions.next} />}
          <Button size="compact" label={touchedCount({ placed }) > 0 ? "Save" : "Done"} onPress={onSave} />
        </ActionRow>
      </View>
    </>
  );
}

/** Steps through the points of a change on both its photos. Later edits elsewhere do not reach it. */
export default function RefineView({ change, decimals }) {
  const [store] = useState(() => createRefineStore(change));
  const state = useStore(store);
  const save = useSaveRefined(store);

  const { pair, index } = stepOf(state);
  const { span, view } = pair[1].reading;
  const progress = index === null ? "Result" : `Point ${span.indexOf(index) + 1} of ${span.length}`;
  const previous = state.at > 0 && (
    <IconButton label="Previous step" icon="arrow-undo" tone="neutral" onPress={state.actions.previous} />
  );
  const stage = (
    <View style={styles.panes}>
      <RefinePane store={store} side={0} decimals={decimals} />
      <RefinePane store={store} side={1} decimals={decimals} />
    </View>
  );

  return (
    <StagePage
      title={change.later.title}
      titleLines={2}
      subtitle={[VIEWS[view]?.title, progress].filter(Boolean).join(" · ")}
      actions={<StickersSwitch />}
    >
      <StageLayout stage={stage}>
        {index === null ? (
          <Result state={state} decimals={decimals} previous={previous} onSave={save} />
        ) : (
          <Placing state={state} decimals={decimals} previous={previous} />
        )}
      </StageLayout>
    </StagePage>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: "row", gap: 2, paddingHorizontal: space.xs },
  row: { flexDirection: "row", alignItems: "center", gap: space.s },
  prompt: { flex: 1, alignSelf: "stretch" },
  arrows: { flexDirection: "row", alignItems: "center" },
  next: { paddingHorizontal: space.xxl },
  fill: { flex: 1 },
});
