import { clamp } from "./clamp";

/** 0 up to `from`, and 1 from `to` on. */
export const rising = (value, [from, to]) => clamp((value - from) / (to - from), 0, 1);

/** 1 up to `from`, and 0 from `to` on. */
export const falling = (value, [from, to]) => rising(value, [to, from]);
