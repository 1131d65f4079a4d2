import { trialKey } from "../bodyTests/catalog";
import { namedTitle } from "../measure/named/catalog";
import { canCount, photoTrials } from "./values";

const TITLES_SHOWN = 2;

/**
 * The photos that would count if their test were clear, each with its `view`, the `titles` of its first measurements
 * and the trials that are its `choices`. Those with the same `likeness` raise the same question.
 */
export const unsortedPhotos = (measured) =>
  photoTrials(measured).flatMap(({ photo, measurements, trial: { position, choices } }) => {
    const waiting = position ? [] : measurements.filter((measurement) => canCount({ measurement, photo }));
    if (waiting.length === 0) return [];
    const titles = [...new Set(waiting.map(namedTitle))].slice(0, TITLES_SHOWN);
    return { photo, view: waiting[0].view, titles, choices, likeness: choices.map(trialKey).join() };
  });
