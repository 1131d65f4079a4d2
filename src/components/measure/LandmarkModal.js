import { useLayoutEffect } from "react";
import { StyleSheet, View } from "react-native";
import { KINDS } from "../../measure/kinds";
import { displayNameOf, isSure, offerOrder } from "../../body/landmarks";
import { useMeasure, useMeasureActions } from "../../state/measure/useMeasure";
import { offeredPose, selected } from "../../state/measure/selectors";
import { useHugeText } from "../../state/useTextScale";
import { colors, radius, space, TARGET } from "../../theme";
import Button from "../ui/Button";
import Chip from "../ui/Chip";
import ChooserModal from "../ui/ChooserModal";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";

function Landmark({ point, order, onPress }) {
  const name = displayNameOf(point.landmark);
  const ownRow = useHugeText();
  const remark = [point.far && "far side", !isSure(point) && "unsure"].filter(Boolean).join(", ");
  return (
    <Touchable
      label={isSure(point) ? name : `${name}, unsure`}
      selected={order > 0}
      haptic={null}
      onPress={onPress}
      style={[styles.landmark, ownRow && styles.ownRow, !isSure(point) && styles.unsure]}
    >
      <View style={styles.words}>
        <Text variant="label" color={isSure(point) ? colors.ink : colors.muted}>
          {name}
        </Text>
        {remark ? <Text variant="caption">{remark}</Text> : null}
      </View>
      {order > 0 && <Chip label={String(order)} tone="action" />}
    </Touchable>
  );
}

/** The detected landmarks by name, to pick in order. Picking one again takes it back. */
export default function LandmarkModal({ onClose }) {
  const actions = useMeasureActions();
  const pose = useMeasure(offeredPose);
  const refining = useMeasure(({ search }) => Boolean(search?.quick));
  const landmarks = pose ? offerOrder(pose.landmarks, pose.view) : [];
  const { kind, points } = useMeasure(selected);
  const { minPoints, maxPoints } = KINDS[kind];
  const count = minPoints === maxPoints ? minPoints : `${minPoints} to ${maxPoints}`;

  useLayoutEffect(() => {
    if (!pose) onClose();
  }, [pose, onClose]);

  return (
    <ChooserModal title="Landmarks" message={`Pick ${count}, in order.`} closeLabel="Done" onClose={onClose}>
      <View style={styles.grid}>
        {landmarks.map((point) => {
          const index = points.findIndex(({ landmark }) => landmark === point.landmark);
          const onPress = () => (index < 0 ? actions.pick(point.landmark) : actions.removePoint(index));
          return <Landmark key={point.landmark} point={point} order={index + 1} onPress={onPress} />;
        })}
      </View>
      <Button
        label="Choose another person"
        icon="people"
        tone="plain"
        disabled={refining}
        onPress={actions.askForPerson}
      />
      <Button label="Hide landmarks" icon="eye-off" tone="plain" onPress={actions.cancel} />
    </ChooserModal>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: space.xs + 2 },
  landmark: {
    flexGrow: 1,
    flexBasis: "40%",
    minHeight: TARGET,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: space.m,
    paddingRight: space.xs + 2,
    paddingVertical: space.xs,
    borderRadius: radius.field,
    backgroundColor: colors.card,
  },
  ownRow: { flexBasis: "100%" },
  unsure: { backgroundColor: colors.fill },
  words: { flex: 1 },
});
