import { groups } from "d3-array";
import difference from "lodash/difference";
import { StyleSheet, View } from "react-native";
import { trialTitle } from "../../bodyTests/catalog";
import { POSITIONS, TESTS } from "../../bodyTests/table";
import { SIDES, VIEWS } from "../../measure/named/views";
import { useHugeText } from "../../state/useTextScale";
import { colors, scaled, space } from "../../theme";
import { isInRound, isSameTrial, PHOTO_TESTS, placeHeading, PLACES, placesOfTest } from "../../visits/places";
import TrialPicture from "../named/TrialPicture";
import Button from "../ui/Button";
import Card from "../ui/Card";
import Icon from "../ui/Icon";
import IconTile from "../ui/IconTile";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";

const REGIONS = groups(PHOTO_TESTS, (test) => TESTS[test].region);

/** A test, which is taken whole or not at all, and a switch for each of its sides or views. */
function TestChoice({ test, plan, onChange }) {
  const wordsOnly = useHugeText();
  const { title, position } = TESTS[test];
  const places = placesOfTest(test);
  // A test that was taken from its other view last time stays so, to match the ghost.
  const planned = (place) => plan.filter((one) => (isInRound(place) ? one === place : isSameTrial(one, place)));
  const isOn = (...some) => some.flatMap(planned).length > 0;
  const toggle = (...some) => onChange(isOn(...some) ? difference(plan, some.flatMap(planned)) : [...plan, ...some]);
  const chosen = isOn(...places);
  // Whoever tests only the right knee's flexion means the right one's extension too.
  const onSameSide = places.filter(
    (place) => PLACES[place].testSide && plan.some((one) => PLACES[one].testSide === PLACES[place].testSide),
  );
  const whole = chosen || onSameSide.length === 0 ? places : onSameSide;
  return (
    <View style={styles.choice}>
      <Touchable label={title} selected={chosen} onPress={() => toggle(...whole)} style={styles.head}>
        {!wordsOnly && (
          <IconTile size={56}>
            <TrialPicture trial={PLACES[places[0]]} size={56} />
          </IconTile>
        )}
        <View style={styles.fill}>
          <Text variant="subtitle">{title}</Text>
          <Text variant="caption">{POSITIONS[position].title}</Text>
        </View>
        <Icon
          name={chosen ? "checkmark-circle" : "ellipse-outline"}
          size={24}
          color={chosen ? colors.action : colors.muted}
        />
      </Touchable>
      {chosen && places.length > 1 && (
        <View role="group" aria-label={title} style={styles.switches}>
          {places.map((place) => (
            <Button
              key={place}
              size="compact"
              label={isInRound(place) ? VIEWS[place].short : SIDES[PLACES[place].testSide]}
              aria-label={isInRound(place) ? placeHeading(place) : trialTitle(PLACES[place])}
              icon={isInRound(place) ? undefined : isOn(place) ? "checkmark" : "add"}
              tone={isOn(place) ? "action" : "neutral"}
              haptic="light"
              selected={isOn(place)}
              onPress={() => toggle(place)}
              style={styles.growing}
            />
          ))}
        </View>
      )}
    </View>
  );
}

/** Every test that a photo can show, by region. `plan` holds the places that are chosen. */
export default function PlanChooser({ plan, onChange }) {
  return REGIONS.map(([region, tests]) => (
    <Card rows key={region} title={region}>
      {tests.map((test) => (
        <TestChoice key={test} {...{ test, plan, onChange }} />
      ))}
    </Card>
  ));
}

const styles = StyleSheet.create({
  choice: { padding: space.s, gap: space.s },
  head: { minHeight: scaled(56), flexDirection: "row", alignItems: "center", gap: space.m, paddingRight: space.s },
  fill: { flex: 1 },
  switches: { flexDirection: "row", flexWrap: "wrap", gap: scaled(6) },
  growing: { flexGrow: 1 },
});
