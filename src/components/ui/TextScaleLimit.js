import useTextScale, { FontScaleContext } from "../../state/useTextScale";

/** Stops the words inside it from growing past `most`, one of the theme's `textScales`. */
export default function TextScaleLimit({ most, children }) {
  return <FontScaleContext value={useTextScale(most)}>{children}</FontScaleContext>;
}
