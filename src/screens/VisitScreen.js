import { useState } from "react";
import { useStore } from "zustand";
import CameraPage from "../components/capture/CameraPage";
import HelpButton from "../components/help/HelpButton";
import Button from "../components/ui/Button";
import IconButton from "../components/ui/IconButton";
import StagePage from "../components/ui/StagePage";
import Ghost from "../components/visits/Ghost";
import StandingOutline from "../components/visits/StandingOutline";
import VisitControls from "../components/visits/VisitControls";
import { VIEWS } from "../measure/named/views";
import useCamera from "../state/capture/useCamera";
import useStored from "../state/useStored";
import useGuidedVisit from "../state/visits/useGuidedVisit";
import earlierViews from "../visits/earlierViews";

export default function VisitScreen({ route }) {
  const camera = useCamera();
  const busy = useStore(camera, ({ phase }) => phase !== "idle");
  const ready = useStore(camera, ({ status }) => status === "ready");
  const { visit, view, handsFree, shoot, importPhoto, skip, startHandsFree } = useGuidedVisit(camera, route.params);
  const [ghostShown, setGhostShown] = useState(true);
  const { personId, startedAt } = visit ?? {};
  const { data: person } = useStored((storage) => personId && storage.people.get(personId), [personId]);
  const { data: earlier = {} } = useStored(
    (storage) => earlierViews(storage, { personId, startedAt }),
    [personId, startedAt],
    { keepPrevious: true },
  );
  if (!view) return <StagePage />;

  const ghost = earlier[view]?.photo.uri ? earlier[view].photo : null;
  const kind = Object.keys(earlier).length > 0 ? "Follow-up" : "Guided visit";
  const actions = (
    <>
      {ghost && (
        <IconButton
          label="Show last visit"
          icon="layers-outline"
          tone={ghostShown ? "light" : "dark"}
          selected={ghostShown}
          onPress={() => setGhostShown(!ghostShown)}
        />
      )}
      <HelpButton tone="dark" disabled={busy} />
    </>
  );

  return (
    <CameraPage
      camera={camera}
      header={{ title: VIEWS[view].title, subtitle: [kind, person?.name].filter(Boolean).join(" · "), actions }}
      renderOverlay={(size) => (
        <>
          {ghost && ghostShown && <Ghost key={ghost.id} photo={ghost} />}
          <StandingOutline {...size} view={view} faint={ghost && ghostShown} />
        </>
      )}
      fallback={<Button label="Skip" tone="dark" onPress={skip} />}
      label="Take photo"
      onShoot={shoot}
      onImport={importPhoto}
    >
      <VisitControls {...{ visit, view, handsFree, ready, busy }} onHandsFree={startHandsFree} onSkip={skip} />
    </CameraPage>
  );
}
