export const DISCLAIMER = "Angles depend on camera viewpoint and are not a diagnosis.";

export const OUTLINE_NOTE = "Back and waist curves are the outline of skin or clothing, not the spine or a Cobb angle.";

/** A `note`, if any, followed by that one where such a curve is among the measurements or values that are `shown`. */
export const withOutlineNote = (note, shown) =>
  [note, shown.some(({ kind }) => kind === "curve") && OUTLINE_NOTE].filter(Boolean).join(" ") || null;
