import { PixelRatio } from "react-native";

/** The layout size that comes out as `pixels` when a view is flattened. */
export const toPoints = (pixels) => pixels / PixelRatio.get();
