import { Image } from "expo-image";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";
import PhotoStage from "../stage/PhotoStage";
import BlendLayer from "./BlendLayer";

function RightPhoto({ store, uri, box }) {
  const blend = useStore(store, (state) => state.blend);
  return (
    <BlendLayer box={box} blend={blend}>
      <Image
        source={uri}
        accessibilityLabel=""
        contentFit="fill"
        cachePolicy="memory"
        allowDownscaling={false}
        style={StyleSheet.absoluteFill}
      />
    </BlendLayer>
  );
}

/** The two photos on one stage, the right one at `box`. They zoom together. */
export default function BlendStage({ store, items, box, bottom }) {
  return (
    <PhotoStage
      photo={items.left.photo}
      label="Both photos, overlaid"
      insets={{ bottom }}
      layers={<RightPhoto store={store} uri={items.right.photo.uri} box={box} />}
    />
  );
}
