import { trialTitle } from "../../bodyTests/catalog";
import { resultText } from "../../bodyTests/ranges";
import { typedValue } from "../../change/typedValues";
import { useApp } from "../../state/AppContext";
import useDialogs from "../../state/useDialogs";
import useSettings from "../../state/useSettings";
import useStored from "../../state/useStored";
import Card from "../ui/Card";
import Row from "../ui/Row";

/** A visit's goniometer readings, each one tap from its correction, and the way to add another. */
export default function TypedReadings({ visitId }) {
  const { clientId } = useApp();
  const { typeReading } = useDialogs();
  const decimals = useSettings((settings) => settings.decimals);
  const { data = [] } = useStored((storage) => storage.typed.list({ visitId }), [visitId]);
  if (clientId && data.length === 0) return null;
  return (
    <Card rows>
      {data.map(typedValue).map((value) => (
        <Row
          key={value.typed.id}
          icon="keypad"
          title={trialTitle(value)}
          subtitle={`${resultText(value, decimals)} by goniometer`}
          onPress={clientId ? undefined : () => typeReading({ reading: value.typed })}
        />
      ))}
      {!clientId && (
        <Row icon="add" title="Type a goniometer reading" onPress={() => typeReading({ reading: { visitId } })} />
      )}
    </Card>
  );
}
