import { useState } from "react";
import { TYPED_TESTS } from "../bodyTests/typed";
import CameraPage from "../components/capture/CameraPage";
import HelpButton from "../components/shell/HelpButton";
import Button from "../components/ui/Button";
import IconButton from "../components/ui/IconButton";
import StagePage from "../components/ui/StagePage";
import PhotoCheckModal from "../components/visits/PhotoCheckModal";
import VisitControls from "../components/visits/VisitControls";
import VisitGuide from "../components/visits/VisitGuide";
import useCamera from "../state/capture/useCamera";
import useStored from "../state/useStored";
import useGuidedVisit from "../state/visits/useGuidedVisit";
import { isInRound, PLACES, placeHeading } from "../visits/places";

const TIPS = {
  lying: "Phone upright, as low as the body",
  sitting: "Phone as low as the chest",
};

export default function VisitScreen({ route }) {
  const camera = useCamera();
  const guided = useGuidedVisit(camera, route.params);
  const { visit, earlier, place, ready, busy, spoken, question } = guided;
  const [ghostShown, setGhostShown] = useState(true);
  const personId = visit?.personId;
  const { data: person } = useStored((storage) => personId && storage.people.get(personId), [personId]);
  // The camera stays while the last photo is checked, as it may have to be taken again.
  const shown = place ?? guided.lastPlace;
  if (!shown) return <StagePage />;

  const ghost = earlier[shown]?.photo.uri ? earlier[shown].photo : null;
  const isTypable = place && TYPED_TESTS.includes(PLACES[place].test);
  const typing = { label: "Type a goniometer reading", tone: "dark", disabled: busy, onPress: guided.type };
  const fallback = place && (
    <>
      {isTypable && <Button {...typing} />}
      <Button label="Skip" tone="dark" disabled={busy} onPress={guided.skip} />
    </>
  );
  const actions = (
    <>
      {isTypable && <IconButton icon="keypad" {...typing} />}
      {ghost && (
        <IconButton
          label="Show last visit"
          icon="layers-outline"
          tone={ghostShown ? "light" : "dark"}
          selected={ghostShown}
          onPress={() => setGhostShown(!ghostShown)}
        />
      )}
      {isInRound(shown) && <HelpButton tone="dark" disabled={busy} />}
    </>
  );

  return (
    <>
      <CameraPage
        camera={camera}
        header={{ title: placeHeading(shown), titleLines: 4, subtitle: person?.name ?? "Guided visit", actions }}
        renderOverlay={(size) => <VisitGuide size={size} place={shown} ghost={ghostShown ? ghost : null} />}
        tip={TIPS[PLACES[shown].position]}
        fallback={fallback}
        label="Take photo"
        waiting={!spoken && (busy || !place)}
        onShoot={guided.shoot}
        onImport={guided.importPhoto}
      >
        <VisitControls
          {...{ visit, place, spoken, ready, busy }}
          onHandsFree={guided.startHandsFree}
          onSkip={guided.skip}
          onReview={guided.review}
        />
      </CameraPage>
      {question && <PhotoCheckModal key={question.photo.id} {...question} visit={visit} onAnswer={guided.answer} />}
    </>
  );
}
