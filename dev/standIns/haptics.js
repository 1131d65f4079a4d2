import { simulation } from "../simulation";

const KEPT = 50;
const note = (kind) => () => simulation.setState(({ buzzes }) => ({ buzzes: [...buzzes, kind].slice(-KEPT) }));

/** Notes each buzz, for the drawer and for tests. */
export const haptics = { light: note("light"), medium: note("medium"), heavy: note("heavy"), success: note("success") };
