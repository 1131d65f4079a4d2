import { useNavigation } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";
import { useStore } from "zustand";
import { SECOND_TAP_MS } from "../../utils/doubleTap";
import { useApp } from "../AppContext";
import useImport from "../library/useImport";
import useDialogs from "../useDialogs";
import createVisitStore from "./createVisitStore";
import { readEarlier } from "./readVisit";
import runHandsFree from "./runHandsFree";

/** What a visit looks back to, which its own photos do not change. */
function useEarlier({ id, personId, startedAt }) {
  const { storage } = useApp();
  const dialogs = useDialogs();
  const [earlier, setEarlier] = useState({});
  useEffect(() => {
    dialogs.run({ failure: "Could not read the last visit" }, async () =>
      setEarlier(await readEarlier(storage, { id, personId, startedAt })),
    );
  }, [dialogs, storage, id, personId, startedAt]);
  return earlier;
}

/** The guided visit's state and what its buttons do. Once the last photo is checked, it leads to the review. */
export default function useGuidedVisit(camera, { visitId, personId, plan, place: only, handsFree } = {}) {
  const { device, storage, stores } = useApp();
  const dialogs = useDialogs();
  const navigation = useNavigation();
  const { importMedia } = useImport();
  const [session] = useState(() => createVisitStore({ storage, stores }));
  // What hands-free said last, for as long as it runs.
  const [spoken, setSpoken] = useState(null);
  const [busy, setBusy] = useState(false);
  const { visit, place, lastPlace, checking, flawed, open, fill, skip, type, answer } = useStore(session);
  const ready = useStore(camera, ({ status }) => status === "ready");
  const earlier = useEarlier(visit ?? {});
  const startsAlone = useRef(handsFree);
  const isOver = Boolean(visit) && !place && checking === 0 && flawed.length === 0 && !busy;

  useEffect(() => {
    dialogs
      .run({ failure: "Could not open the visit" }, () => open({ visitId, personId, plan, place: only }))
      .then((opened) => opened || navigation.goBack());
  }, [dialogs, navigation, open, visitId, personId, plan, only]);

  // Goes back to the review that asked for a retake, or else takes this screen's place.
  const review = () => navigation.popTo("VisitReview", { visitId: visit.id });

  useEffect(() => {
    if (!isOver || camera.getState().leaving || !navigation.isFocused()) return;
    if (visit.id) review();
    else navigation.goBack();
  });

  const { perform, shoot } = camera.getState();

  // Each press moves on to the next view, which the second half of a double tap must not reach.
  const action = (failure, task) => () =>
    perform(async (signal) => {
      setBusy(true);
      const rested = new Promise((resolve) => setTimeout(resolve, SECOND_TAP_MS));
      await Promise.all([dialogs.run({ failure }, () => task(signal)), rested]);
      setBusy(false);
    });

  function say(words) {
    setSpoken(words);
    device.speech.say(words);
  }

  const startHandsFree = action("Could not save the photo", (signal) => {
    signal.addEventListener("abort", device.speech.stop);
    return runHandsFree({ camera, session, shoot, say, sounds: device.sounds, signal }).finally(() => setSpoken(null));
  });

  useEffect(() => {
    if (!startsAlone.current || !ready || !place) return;
    startsAlone.current = false;
    startHandsFree();
  });

  return {
    ...{ visit, earlier, place, lastPlace, ready, busy, spoken, review, startHandsFree },
    question: busy ? null : flawed[0],
    answer: (photo, reply) => action("Could not save the answer", () => answer(photo, reply))(),
    shoot: action("Could not save the photo", () => fill(shoot, "camera")),
    importPhoto: action("Could not import", () =>
      fill((fields) => importMedia({ fields, photosOnly: true, open: false }), "import"),
    ),
    type: action("Could not save the reading", type),
    skip: action("Could not skip this photo", skip),
  };
}
