import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useStore } from "zustand";
import { VIEWS } from "../../measure/named/views";
import { useApp } from "../AppContext";
import useImport from "../library/useImport";
import useDialogs from "../useDialogs";
import createVisitStore from "./createVisitStore";
import runHandsFree from "./runHandsFree";
import visitToOpen from "./visitToOpen";

/** The guided visit's state and what its buttons do. After the last view it leads to the review. */
export default function useGuidedVisit(camera, { visitId, personId, view: onlyView } = {}) {
  const { device, storage, stores } = useApp();
  const dialogs = useDialogs();
  const navigation = useNavigation();
  const { importMedia } = useImport();
  const [session] = useState(() => createVisitStore({ storage, stores }));
  const [handsFree, setHandsFree] = useState(false);
  const { visit, queue, open, fill, advance, swapSides } = useStore(session);
  const [view] = queue;

  useEffect(() => {
    dialogs.run({ failure: "Could not open the visit" }, async () =>
      open({ personId, view: onlyView, visit: await visitToOpen({ storage, dialogs }, { visitId, personId }) }),
    );
  }, [storage, dialogs, open, visitId, personId, onlyView]);

  useEffect(() => {
    if (!visit || view || camera.getState().leaving || !navigation.isFocused()) return;
    // Goes back to the review that asked for a retake, or else takes this screen's place.
    if (visit.id) navigation.popTo("VisitReview", { visitId: visit.id });
    else navigation.goBack();
  }, [navigation, camera, visit, view]);

  const { perform, shoot } = camera.getState();
  const action = (failure, task) => () => perform((signal) => dialogs.run({ failure }, () => task(signal)));

  async function fillAndMoveOn(storePhoto) {
    const filled = await fill(storePhoto);
    if (!filled) return;
    await advance();
    filled.analysis.then((finding) => {
      swapSides(view, finding.view);
      if (finding.view !== view) dialogs.toast(`Kept as the view ${VIEWS[finding.view].phrase}`);
    });
  }

  return {
    visit,
    view,
    handsFree,
    shoot: action("Could not save the photo", () => fillAndMoveOn(shoot)),
    importPhoto: action("Could not import", () =>
      fillAndMoveOn((fields) => importMedia({ fields, photosOnly: true, open: false })),
    ),
    skip: action("Could not skip this view", advance),
    startHandsFree: action("Could not save the photo", (signal) => {
      setHandsFree(true);
      return runHandsFree({ camera, session, shoot, sounds: device.sounds, signal }).finally(() => setHandsFree(false));
    }),
  };
}
