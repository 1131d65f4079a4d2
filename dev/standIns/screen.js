import { simulation } from "../simulation";

const hold = (name) => () => {
  simulation.setState({ [name]: true });
  return () => simulation.setState({ [name]: false });
};

export const screen = { lockPortrait: hold("portraitLocked"), keepAwake: hold("keptAwake") };
