import isEqual from "lodash/isEqual";
import { createContext, memo, useContext } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import Svg, { G, Path, Rect, Text } from "react-native-svg";
import { fonts } from "../../theme";
import Pinned, { translation } from "./Pinned";
import { useStage } from "./StageContext";

const Plate = memo(Rect);
const Figures = memo(Text);

/** The parts of a badge or point number, from its own corner. */
function LabelShape({ plates, texts }) {
  return (
    <>
      {plates.map((plate, index) => (
        <Plate key={index} {...plate} />
      ))}
      {texts.map(({ text, ...place }, index) => (
        <Figures key={index} {...place} fontFamily={fonts.bold} textAnchor="middle">
          {text}
        </Figures>
      ))}
    </>
  );
}

/** Labels from `overlayShapes`, each where it was placed, inside an Svg. */
export function PlacedLabels({ labels }) {
  return labels.map(({ key, role, x, y, plates, texts }) => (
    <G key={key} testID={`label-${role}`} transform={`translate(${x} ${y})`}>
      <LabelShape plates={plates} texts={texts} />
    </G>
  ));
}

/** Any number of dots and labels as one layer: it pans with the photo and steps aside for a zoom, until laid out again. */
export const RestingMarks = memo(function RestingMarks({ dots, labels = [] }) {
  const { box, settled } = useStage();
  const follow = useAnimatedStyle(() => {
    const { x, y, width } = box.get();
    const pans = Math.abs(width - settled.width) < 2;
    return { opacity: pans ? 1 : 0, transform: pans ? translation(x - settled.x, y - settled.y) : translation(0, 0) };
  });
  return (
    <Animated.View style={[StyleSheet.absoluteFill, follow]}>
      <Svg width="100%" height="100%">
        {dots.map(({ key, d, paint }) => (
          <Path key={key} d={d} {...paint} />
        ))}
        <PlacedLabels labels={labels} />
      </Svg>
    </Animated.View>
  );
});

const Face = memo(function Face({ width, height, ...label }) {
  return (
    <Svg width={Math.ceil(width)} height={Math.ceil(height)}>
      <LabelShape {...label} />
    </Svg>
  );
}, isEqual);

const LabelsContext = createContext(null);

function FaceOf({ id }) {
  const { width, height, plates, texts } = useContext(LabelsContext).find(({ key }) => key === id);
  return <Face {...{ width, height, plates, texts }} />;
}

// New figures reach a face through the context, so that the animated view around it does not render again.
const Rider = memo(function Rider({ id, role, ...place }) {
  return (
    <Pinned testID={`label-${role}`} {...place}>
      <FaceOf id={id} />
    </Pinned>
  );
}, isEqual);

/** Labels from `overlayShapes` that ride on the photo through every zoom and drag. */
export function LiveLabels({ labels }) {
  return (
    <LabelsContext value={labels}>
      {labels.map(({ key, role, anchor, dx, dy }) => (
        <Rider key={key} id={key} {...{ role, anchor, dx, dy }} />
      ))}
    </LabelsContext>
  );
}
