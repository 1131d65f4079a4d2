import xor from "lodash/xor";
import { useState } from "react";
import Button from "../components/ui/Button";
import ErrorState from "../components/ui/ErrorState";
import IconButton from "../components/ui/IconButton";
import Page from "../components/ui/Page";
import Text from "../components/ui/Text";
import PlanChooser from "../components/visits/PlanChooser";
import WhoModal from "../components/visits/WhoModal";
import useStored from "../state/useStored";
import { textScales } from "../theme";
import { inTakingOrder, planText } from "../visits/places";
import { isUnderWay, nextVisitLabel, planAfter } from "../visits/plan";

async function readStart(storage, { visitId, personId }) {
  const [latest] = visitId
    ? [await storage.visits.get(visitId)]
    : personId
      ? await storage.visits.list({ personId, limit: 1 })
      : [];
  return { latest, person: await storage.people.get(latest?.personId ?? personId) };
}

/** Asks whom a visit is of, unless the route has a `personId`, and then which tests. With a `visitId` it changes that one's. */
export default function NewVisitScreen({ navigation, route }) {
  const { visitId, personId: givenId } = route.params ?? {};
  // Undefined until the user has said, and null for "Not now".
  const [personId, setPersonId] = useState(givenId ?? undefined);
  const [asking, setAsking] = useState(!visitId && !givenId);
  const [chosen, setChosen] = useState(null);
  const { data, error, loading } = useStored(
    (storage) => readStart(storage, { visitId, personId }),
    [visitId, personId],
  );
  const { latest, person } = data ?? {};
  const plan = inTakingOrder(chosen ?? planAfter(latest));
  const isAsBefore = latest && (isUnderWay(latest) || xor(plan, planAfter(latest)).length === 0);

  if (error) {
    return (
      <Page title="Choose tests" scroll={false}>
        <ErrorState title="Could not read the last visit" error={error} />
      </Page>
    );
  }

  const footer = (
    <>
      <Text variant="caption" centered maxFontSizeMultiplier={textScales.bar}>
        {plan.length > 0 ? planText(plan) : "Choose at least one test."}
      </Text>
      <Button
        label={visitId ? "Continue" : nextVisitLabel(isAsBefore && latest)}
        icon="camera"
        disabled={plan.length === 0}
        onPress={() => navigation.replace("Visit", { visitId, personId, plan })}
      />
    </>
  );
  return (
    <Page
      title="Choose tests"
      subtitle={person?.name}
      actions={!visitId && <IconButton label="Change person" icon="person-outline" onPress={() => setAsking(true)} />}
      footer={!loading && footer}
    >
      {!loading && <PlanChooser plan={plan} onChange={setChosen} />}
      {asking && (
        <WhoModal
          title="Who is this visit for?"
          noneLabel="Not now"
          selectedId={personId}
          onClose={() => (personId === undefined ? navigation.goBack() : setAsking(false))}
          onChoose={(choice) => {
            setPersonId(choice?.id ?? null);
            setAsking(false);
          }}
        />
      )}
    </Page>
  );
}
