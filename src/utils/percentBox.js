const percent = (fraction) => `${(fraction * 100).toFixed(4)}%`;

/** The style that places a view on a rectangle given in fractions of its parent. */
export const percentBox = ({ x = 0, y = 0, width = 1, height = 1 }) => ({
  position: "absolute",
  left: percent(x),
  top: percent(y),
  width: percent(width),
  height: percent(height),
});
