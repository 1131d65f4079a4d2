import { useStore } from "zustand";
import { simulation } from "../simulation";

const hold = (name) => () => {
  simulation.setState({ [name]: true });
  return () => simulation.setState({ [name]: false });
};

const useFontScale = () => useStore(simulation, ({ textSize }) => parseInt(textSize) / 100);

export const screen = { useFontScale, lockPortrait: hold("portraitLocked"), keepAwake: hold("keptAwake") };
