import { Image } from "expo-image";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { VIEWS } from "../../measure/named/views";
import { fitBox } from "../../overlay/viewport";
import useLayoutSize from "../../state/useLayoutSize";
import { colors } from "../../theme";
import Overlay from "../stage/Overlay";

/** A visit's photo with its lines, as large as the card and the screen allow. */
export default function AnnotatedView({ photo, entries, decimals }) {
  const [size, onLayout] = useLayoutSize();
  const room = size?.width ?? 0;
  const { width, height } = fitBox(photo, { x: 0, y: 0, width: room, height: useWindowDimensions().height * 0.5 });
  return (
    <View style={styles.stage} onLayout={onLayout}>
      {room > 0 && (
        <View style={{ width, height }}>
          <Image
            accessibilityLabel={`Photo ${VIEWS[photo.view].phrase}`}
            source={{ uri: photo.uri }}
            contentFit="contain"
            cachePolicy="none"
            style={StyleSheet.absoluteFill}
          />
          <Overlay
            entries={entries}
            photo={photo}
            width={width}
            height={height}
            decimals={decimals}
            pointNumbers={false}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ stage: { alignItems: "center", backgroundColor: colors.black } });
