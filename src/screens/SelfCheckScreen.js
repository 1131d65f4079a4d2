import Button from "../components/ui/Button";
import Card from "../components/ui/Card";
import Page from "../components/ui/Page";
import Row from "../components/ui/Row";
import useSettings from "../state/useSettings";
import { useAsMe } from "../state/visits/me";
import { ROUND } from "../visits/places";

const ADVICE = [
  {
    icon: "phone-portrait",
    title: "Stand the phone upright",
    subtitle: "On a table or shelf, between hip and chest height, with the screen toward you.",
  },
  { icon: "resize", title: "Leave three long steps", subtitle: "About 2.5 m, so that your head and feet both show." },
  {
    icon: "shirt",
    title: "Let your shape show",
    subtitle: "Close-fitting clothes, bare feet, hair behind the ears. Wear the same next time.",
  },
  {
    icon: "volume-high",
    title: "Turn the sound up",
    subtitle: "You have 10 seconds to face the phone. Hold still for the long beep, and turn left at each chime.",
  },
];

/** How to set up for a visit of one's own standing posture, which then runs hands-free. */
export default function SelfCheckScreen({ navigation }) {
  const asMe = useAsMe();
  const update = useSettings((settings) => settings.update);

  async function start({ id: personId }) {
    await update({ cameraFacing: "front" });
    if (navigation.isFocused()) navigation.replace("Visit", { personId, plan: ROUND, handsFree: true });
  }

  return (
    <Page title="Check my posture" footer={<Button label="Start" icon="camera" onPress={() => asMe(start)} />}>
      <Card rows title="Four photos in about a minute" footer="The photos stay on this device, under the name “Me”.">
        {ADVICE.map((advice) => (
          <Row key={advice.icon} {...advice} />
        ))}
      </Card>
    </Page>
  );
}
