import { useWindowDimensions } from "react-native";
import Svg, { G, Path, Rect } from "react-native-svg";
import Button from "../components/ui/Button";
import Card from "../components/ui/Card";
import Page from "../components/ui/Page";
import Row from "../components/ui/Row";
import { bodyDrawing } from "../diagram/bodyDrawing";
import useSettings from "../state/useSettings";
import { useAsMe } from "../state/visits/me";
import { colors, scaled } from "../theme";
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

// A shorter screen needs its room for the words.
const HEIGHT_FOR_DRAWING = 700;

/** The phone on a table, and what it sees of someone 250 cm away. */
function SetUpDrawing() {
  const { outline, hair } = bodyDrawing("left");
  return (
    <Svg aria-hidden width="100%" height={scaled(190)} viewBox="-290 -30 330 204">
      <Path d="M-250 58L22 -28V170H-22Z" fill={colors.action} fillOpacity={0.12} />
      <G stroke={colors.muted} strokeWidth={1.2} strokeLinecap="round" strokeLinejoin="round" fill={colors.white}>
        <Path d="M-288 170H38" />
        <Path d="M-280 74H-226M-274 74V170M-232 74V170" strokeWidth={3} />
        <Path d={outline} />
        <Path d={hair} fill={colors.muted} />
      </G>
      <Rect x={-254} y={52} width={5} height={21} rx={2} fill={colors.action} />
    </Svg>
  );
}

/** How to set up for a visit of one's own standing posture, which then runs hands-free. */
export default function SelfCheckScreen({ navigation }) {
  const asMe = useAsMe();
  const { height } = useWindowDimensions();
  const update = useSettings((settings) => settings.update);

  async function start({ id: personId }) {
    await update({ cameraFacing: "front" });
    if (navigation.isFocused()) navigation.replace("Visit", { personId, plan: ROUND, handsFree: true });
  }

  return (
    <Page title="Check my posture" footer={<Button label="Start" icon="camera" onPress={() => asMe(start)} />}>
      {height >= HEIGHT_FOR_DRAWING && <SetUpDrawing />}
      <Card rows title="Four photos in about a minute" footer="The photos stay on this device, under “Me”.">
        {ADVICE.map((advice) => (
          <Row key={advice.icon} {...advice} />
        ))}
      </Card>
    </Page>
  );
}
