import HelpButton from "../components/help/HelpButton";
import { UnitPills } from "../components/lengths/LengthModal";
import Card from "../components/ui/Card";
import Page from "../components/ui/Page";
import Pills from "../components/ui/Pills";
import Row from "../components/ui/Row";
import SwitchRow from "../components/ui/SwitchRow";
import { formatAngle } from "../measure/format";
import useLock from "../state/lock/useLock";
import useSettings from "../state/useSettings";
import { colors } from "../theme";

const DECIMALS = [
  { value: 0, label: "0 decimals" },
  { value: 1, label: "1 decimal" },
];

export default function SettingsScreen({ navigation }) {
  const settings = useSettings();
  const lock = useLock();
  const bound = (key) => ({ value: settings[key], onChange: (value) => settings.update({ [key]: value }) });

  return (
    <Page title="Settings" actions={<HelpButton />}>
      <Card rows title="In the camera">
        <SwitchRow icon="grid-outline" title="Show grid" {...bound("gridShow")} />
        <SwitchRow icon="locate" color={colors.success} title="Show guide" {...bound("guideShow")} />
      </Card>
      <Card
        rows
        title="In the saved photo"
        footer="Saved lines become part of the photo and cannot be removed. Videos never have them."
      >
        <SwitchRow icon="grid-outline" title="Save grid into photo" {...bound("gridSave")} />
        <SwitchRow icon="locate" color={colors.success} title="Save guide into photo" {...bound("guideSave")} />
      </Card>
      <Card rows title="On standing photos" footer="The true vertical through the ankle, or between the feet.">
        <SwitchRow icon="arrow-down" title="Plumb line" {...bound("plumbLine")} />
      </Card>
      <Card
        title="Decimal places"
        footer={`Angles read like ${formatAngle(92.4, settings.decimals)} on screen and in exports. They are always stored in full.`}
      >
        <Pills label="Decimal places" options={DECIMALS} {...bound("decimals")} />
      </Card>
      <Card title="Lengths" footer="They need a scale: a person’s height, or a known length marked on the photo.">
        <UnitPills {...bound("lengthUnit")} />
      </Card>
      <Card
        rows
        title="Privacy"
        footer="Stanceline then opens as this device unlocks, and hides its screen in the app switcher."
      >
        <SwitchRow icon="lock-closed" title="App lock" value={lock.isOn} onChange={lock.turn} />
      </Card>
      <Card rows>
        <Row
          icon="archive"
          title="Backup and restore"
          subtitle="Keep a copy of your records"
          onPress={() => navigation.navigate("Backup")}
        />
        <Row
          icon="information-circle"
          color={colors.muted}
          title="About"
          subtitle="Disclaimer, privacy and licences"
          onPress={() => navigation.navigate("About")}
        />
      </Card>
    </Page>
  );
}
