import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { guideStatus } from "../../capture/attitude";
import { crossLines } from "../../capture/framing";
import GuideLines from "./GuideLines";
import RollReading from "./RollReading";
import TrueCross from "./TrueCross";

/** A fixed cross, and a coloured one that lies on it when the phone is upright. */
export default function UprightGuide({ camera, size }) {
  const status = useStore(camera, ({ attitude }) => attitude && guideStatus(attitude));
  if (!status) return null;
  return (
    <View style={StyleSheet.absoluteFill}>
      <GuideLines {...size} look="reference" lines={crossLines(size)} />
      {status !== "notUpright" && <TrueCross camera={camera} size={size} look={status} />}
      <RollReading camera={camera} status={status} />
    </View>
  );
}
