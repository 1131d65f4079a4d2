import { useIsFocused } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { gridLines } from "../../capture/framing";
import { useApp } from "../../state/AppContext";
import useSettings from "../../state/useSettings";
import { colors } from "../../theme";
import Countdown from "./Countdown";
import GuideLines from "./GuideLines";
import ShutterFlash from "./ShutterFlash";
import UprightGuide from "./UprightGuide";

/**
 * The live picture and what is drawn over it. Children are drawn as they would lie on the saved photo, so they are
 * mirrored along with the front camera's preview.
 */
export default function Viewfinder({ camera, mode, size, children }) {
  const { Preview } = useApp().device.camera;
  const { cameraFacing, gridShow, guideShow } = useSettings();
  const focused = useIsFocused();
  const { attachPreview, markReady, markFailed } = camera.getState();
  return (
    <View testID="viewfinder" style={[styles.frame, size]}>
      {focused && (
        <Preview
          key={`${mode} ${cameraFacing}`}
          ref={attachPreview}
          mode={mode}
          facing={cameraFacing}
          onReady={markReady}
          onError={markFailed}
        />
      )}
      <View style={[StyleSheet.absoluteFill, cameraFacing === "front" && styles.mirrored]}>{children}</View>
      {gridShow && <GuideLines {...size} look="grid" lines={gridLines(size)} />}
      {guideShow && <UprightGuide camera={camera} size={size} />}
      <Countdown camera={camera} size={size} />
      <ShutterFlash camera={camera} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: "hidden", backgroundColor: colors.ink, pointerEvents: "none" },
  mirrored: { transform: [{ scaleX: -1 }] },
});
