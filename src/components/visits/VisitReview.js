import { useDeferredValue, useMemo, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { historyUpTo, latestChanges } from "../../change/history";
import { useApp } from "../../state/AppContext";
import useSettings from "../../state/useSettings";
import { historyIn } from "../../state/visits/readVisit";
import useMeasuring from "../../state/visits/useMeasuring";
import useReviewActions from "../../state/visits/useReviewActions";
import { scaled } from "../../theme";
import { formatTaken } from "../../utils/dates";
import { isUndated, isUnfinished } from "../../visits/plan";
import DateModal from "../library/DateModal";
import { isLandscape } from "../people/Thumbnail";
import TypedReadings from "../typed/TypedReadings";
import ActionRow from "../ui/ActionRow";
import Button from "../ui/Button";
import Card from "../ui/Card";
import Page from "../ui/Page";
import Row from "../ui/Row";
import PostureCards from "./PostureCards";
import ViewDetails from "./ViewDetails";
import ViewTile from "./ViewTile";
import VisitAnswer from "./VisitAnswer";
import VisitTasks, { tasksOf } from "./VisitTasks";
import WhoModal from "./WhoModal";

const TILES_KEPT_IN_VIEW = scaled(96);

/** A visit as `readReview` gives it: whether the person has changed, what is left to check, and the photos. */
export default function VisitReview({ visit, person, places, measured, typed }) {
  const { clientId } = useApp();
  const decimals = useSettings((settings) => settings.decimals);
  const isMeasuring = useMeasuring(visit);
  const actions = useReviewActions({ visit });
  const [chosenPlace, setChosenPlace] = useState(null);
  const [pickingPerson, setPickingPerson] = useState(false);
  const [changingDate, setChangingDate] = useState(false);
  // The answer and the photos are drawn first, and what lies below them straight after.
  const isWhole = useDeferredValue(true, false);
  const page = useRef(null);
  const isOpening = useRef(false);
  const reducedMotion = useReducedMotion();

  const history = useMemo(() => historyUpTo(historyIn(measured, typed), visit.id), [measured, typed, visit.id]);
  const values = useMemo(() => history.map((own) => latestChanges(own, decimals)), [history, decimals]);

  const settled = places.filter(({ photo }) => !isMeasuring(photo));
  const pending = settled.length < places.length;
  const tasks = clientId
    ? []
    : tasksOf(
        { visit, places: settled, values: pending ? [] : values },
        { ...actions, setDate: () => setChangingDate(true) },
      );
  const shown = places.find(({ place }) => place === chosenPlace);
  const unfinished = !clientId && isUnfinished(visit);
  const date = formatTaken({ capturedAt: visit.startedAt, undated: isUndated(visit) });

  // A photo opens under its tile, which may be the last thing on the screen.
  function revealDetails({ nativeEvent: { layout } }) {
    if (isOpening.current) page.current?.scrollTo({ y: layout.y - TILES_KEPT_IN_VIEW, animated: !reducedMotion });
    isOpening.current = false;
  }

  function toggle({ place }) {
    isOpening.current = true;
    setChosenPlace(place === chosenPlace ? null : place);
  }

  return (
    <Page
      scrollRef={page}
      title="Visit review"
      subtitle={[date, person?.name].filter(Boolean).join(" · ")}
      footer={
        <ActionRow>
          {unfinished && <Button label="Resume visit" onPress={actions.resume} />}
          <Button
            label="Visit report"
            icon={!unfinished && "document-text"}
            tone={unfinished ? "neutral" : "action"}
            disabled={visit.photos.length + visit.typed.length === 0}
            onPress={actions.openReport}
          />
        </ActionRow>
      }
    >
      <VisitAnswer
        {...{ visit, person, history, pending }}
        hasTasks={tasks.length > 0}
        onAssign={() => setPickingPerson(true)}
      />
      <VisitTasks tasks={tasks} />
      <View role="group" aria-label="Photos" style={styles.tiles}>
        {places.map((one) => (
          <ViewTile
            key={one.place}
            shown={one}
            pending={isMeasuring(one.photo)}
            roomy={places.length < 3 || visit.photos.some(isLandscape)}
            selected={one === shown}
            onPress={() => toggle(one)}
          />
        ))}
      </View>
      {shown && (
        <View key={shown.place} onLayout={revealDetails}>
          <ViewDetails shown={shown} pending={isMeasuring(shown.photo)} actions={actions} />
        </View>
      )}
      {isWhole && !pending && <PostureCards {...{ visit, person, places, history }} />}
      {isWhole && (
        <TypedReadings visitId={visit.id}>
          <Row icon="add-circle" title="Add a test" onPress={actions.changeTests} />
        </TypedReadings>
      )}
      {isWhole && !clientId && (
        <>
          <Card rows>
            {history.some((own) => own.length > 1) && person && (
              <Row icon="trending-up" title="Charts" subtitle="Every value over time" onPress={actions.openPerson} />
            )}
            <Row
              icon="create"
              title={visit.note ? "Note" : "Add note"}
              subtitle={visit.note}
              onPress={actions.editNote}
            />
            <Row icon="calendar" title="Change date" subtitle={date} onPress={() => setChangingDate(true)} />
            {person && (
              <Row icon="person" title="Change person" subtitle={person.name} onPress={() => setPickingPerson(true)} />
            )}
            {unfinished && (
              <Row
                icon="flag"
                title="Finish visit"
                subtitle="Skips the photos that are left"
                onPress={actions.finish}
              />
            )}
          </Card>
          <Button label="Delete visit" tone="plainDanger" onPress={actions.remove} />
        </>
      )}
      {changingDate && (
        <DateModal
          ofVisit
          value={visit.startedAt}
          undated={isUndated(visit)}
          save={actions.changeDate}
          onClose={() => setChangingDate(false)}
        />
      )}
      {pickingPerson && (
        <WhoModal
          title="Whose visit is this?"
          noneLabel={person ? "Nobody" : undefined}
          selectedId={person?.id}
          onClose={() => setPickingPerson(false)}
          onChoose={(choice) => {
            setPickingPerson(false);
            actions.assign(choice);
          }}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ tiles: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center" } });
