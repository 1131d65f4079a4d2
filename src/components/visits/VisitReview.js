import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useApp } from "../../state/AppContext";
import useReviewActions from "../../state/visits/useReviewActions";
import { formatDate } from "../../utils/dates";
import { openViews } from "../../visits/plan";
import DateModal from "../library/DateModal";
import PersonPickerModal from "../people/PersonPickerModal";
import ActionRow from "../ui/ActionRow";
import Button from "../ui/Button";
import Card from "../ui/Card";
import Page from "../ui/Page";
import Row from "../ui/Row";
import SlotDetails from "./SlotDetails";
import SlotTile from "./SlotTile";

// What was found for one view no longer holds once the user has corrected the view.
function findingFor({ photo, view }, findings) {
  const finding = findings[photo?.id];
  return (finding?.view ?? view) === view ? finding : undefined;
}

export default function VisitReview({ visit, person, slots }) {
  const findings = useStore(useApp().stores.analysis, (state) => state.findings);
  const actions = useReviewActions({ visit, slots });
  const [chosenKey, setChosenKey] = useState(null);
  const [pickingPerson, setPickingPerson] = useState(false);
  const [changingDate, setChangingDate] = useState(false);
  const chosen = slots.find(({ key }) => key === chosenKey) ?? slots.find(({ photo }) => photo) ?? slots[0];
  const unfinished = !visit.finishedAt && openViews(visit).length > 0;

  const personRow = (
    <Row
      icon={person ? "person" : "person-add"}
      title={person ? "Person" : "Assign to a person"}
      subtitle={person?.name ?? "To follow their angles over time"}
      onPress={() => setPickingPerson(true)}
    />
  );

  return (
    <Page
      title="Visit review"
      subtitle={[formatDate(visit.startedAt), person?.name].filter(Boolean).join(" · ")}
      footer={
        <ActionRow>
          {unfinished && <Button label="Resume visit" icon="camera" onPress={actions.resume} />}
          <Button
            label="Visit report"
            icon="document-text"
            tone={unfinished ? "neutral" : "action"}
            disabled={visit.photos.length === 0}
            onPress={actions.openReport}
          />
        </ActionRow>
      }
    >
      {!person && <Card rows>{personRow}</Card>}
      <View role="group" aria-label="Views" style={styles.tiles}>
        {slots.map((slot) => (
          <SlotTile
            key={slot.key}
            slot={slot}
            finding={findingFor(slot, findings)}
            selected={slot === chosen}
            onPress={() => setChosenKey(slot.key)}
          />
        ))}
      </View>
      <SlotDetails slot={chosen} finding={findingFor(chosen, findings)} actions={actions} />
      <Card rows>
        <Row icon="create" title={visit.note ? "Note" : "Add note"} subtitle={visit.note} onPress={actions.editNote} />
        {visit.photos.length > 0 && (
          <Row
            icon="calendar"
            title="Change date"
            subtitle={formatDate(visit.startedAt)}
            onPress={() => setChangingDate(true)}
          />
        )}
        {person && personRow}
      </Card>
      <Button label="Delete visit" tone="plainDanger" onPress={actions.remove} />
      {changingDate && (
        <DateModal
          ofVisit
          value={visit.photos[0].capturedAt}
          save={actions.changeDate}
          onClose={() => setChangingDate(false)}
        />
      )}
      <PersonPickerModal
        visible={pickingPerson}
        canCreate
        title="Whose visit is this?"
        noneLabel={person ? "Nobody" : undefined}
        selectedId={person?.id}
        onClose={() => setPickingPerson(false)}
        onChoose={(choice) => {
          setPickingPerson(false);
          actions.assign(choice);
        }}
      />
    </Page>
  );
}

const styles = StyleSheet.create({ tiles: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center" } });
