import HelpButton, { APP_HELP } from "../components/shell/HelpButton";
import Card from "../components/ui/Card";
import Page from "../components/ui/Page";
import Pills from "../components/ui/Pills";
import Row from "../components/ui/Row";
import SwitchRow from "../components/ui/SwitchRow";
import { formatAngle, LENGTH_UNITS } from "../measure/format";
import useLock from "../state/lock/useLock";
import useSettings from "../state/useSettings";
import { colors } from "../theme";

const DECIMALS = [
  { value: 0, label: "0", name: "0 decimals" },
  { value: 1, label: "1", name: "1 decimal" },
];
const UNITS = Object.values(LENGTH_UNITS).map(({ id, title }) => ({ value: id, label: id, name: title }));

export default function SettingsScreen({ navigation }) {
  const settings = useSettings();
  const lock = useLock();
  const bound = (key) => ({ value: settings[key], onChange: (value) => settings.update({ [key]: value }) });

  return (
    <Page title="Settings" actions={<HelpButton help={APP_HELP} />}>
      <Card rows title="Your records">
        <Row icon="archive" title="Backup and restore" onPress={() => navigation.navigate("Backup")} />
        <SwitchRow
          icon="lock-closed"
          title="App lock"
          subtitle="Face, fingerprint or passcode"
          value={lock.isOn}
          onChange={lock.turn}
        />
      </Card>
      <Card rows title="Camera" footer="Lines saved into a photo cannot be removed. Videos never have them.">
        <SwitchRow icon="grid-outline" color={colors.success} title="Show grid" {...bound("gridShow")} />
        <SwitchRow icon="locate" color={colors.success} title="Show guide" {...bound("guideShow")} />
        <SwitchRow icon="grid" color={colors.success} title="Save grid into photo" {...bound("gridSave")} />
        <SwitchRow icon="add-circle" color={colors.success} title="Save guide into photo" {...bound("guideSave")} />
      </Card>
      <Card rows title="Measuring">
        <Row icon="calculator" title="Decimal places" subtitle={`As in ${formatAngle(92.4, settings.decimals)}`}>
          <Pills fitted label="Decimal places" options={DECIMALS} {...bound("decimals")} />
        </Row>
        <Row icon="resize" title="Lengths">
          <Pills fitted label="Unit of length" options={UNITS} {...bound("lengthUnit")} />
        </Row>
        <SwitchRow icon="arrow-down" title="Plumb line" subtitle="On standing photos" {...bound("plumbLine")} />
      </Card>
      <Card rows>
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
