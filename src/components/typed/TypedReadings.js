import { trialTitle } from "../../bodyTests/catalog";
import { resultText } from "../../bodyTests/ranges";
import { useApp } from "../../state/AppContext";
import useDialogs from "../../state/useDialogs";
import useSettings from "../../state/useSettings";
import useStored from "../../state/useStored";
import Card from "../ui/Card";
import Row from "../ui/Row";

/** A visit's goniometer readings, each one tap from its correction, and the way to add another, after the `children`. */
export default function TypedReadings({ visitId, children }) {
  const { clientId, storage } = useApp();
  const { typeReading } = useDialogs();
  const decimals = useSettings((settings) => settings.decimals);
  const { data: typed = [] } = useStored(() => storage.typed.list({ visitId }), [visitId]);
  const opens = (reading) => () =>
    typeReading({ reading, save: (fields) => storage.visits.saveReading({ id: visitId }, fields) });
  if (clientId && typed.length === 0) return null;
  return (
    <Card rows>
      {typed.map((reading) => (
        <Row
          key={reading.id}
          icon="keypad"
          title={trialTitle(reading)}
          subtitle={`${resultText({ ...reading, value: reading.degrees }, decimals)} by goniometer`}
          onPress={clientId ? undefined : opens(reading)}
        />
      ))}
      {!clientId && children}
      {!clientId && <Row icon="keypad-outline" title="Type a goniometer reading" onPress={opens({})} />}
    </Card>
  );
}
