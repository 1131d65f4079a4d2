/** A press that comes this soon after another is taken for the second half of a double tap. */
export const SECOND_TAP_MS = 600;
