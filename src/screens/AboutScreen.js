import { StyleSheet, View } from "react-native";
import config from "../../app.json";
import AppIcon from "../components/shell/AppIcon";
import Card from "../components/ui/Card";
import Page from "../components/ui/Page";
import Row from "../components/ui/Row";
import Text from "../components/ui/Text";
import { colors, space } from "../theme";

export default function AboutScreen({ navigation }) {
  return (
    <Page title="About">
      <View style={styles.identity}>
        <AppIcon />
        <Text variant="title">{config.expo.name}</Text>
        <Text variant="caption">Version {config.expo.version}</Text>
      </View>
      <Card title="Disclaimer">
        <Text>
          Stanceline records and compares what a camera sees. Angles depend on the camera’s viewpoint and on where the
          points are placed. They are not a diagnosis, and no basis for deciding on treatment. For pain or concern, see
          a qualified professional.
        </Text>
      </Card>
      <Card title="Privacy">
        <Text>
          Photos, videos, names and measurements stay on this device, and pose detection runs here too. There is no
          account, advertising or tracking. Nothing leaves unless you export or share it.
        </Text>
        <Text>
          Records are kept out of the phone’s cloud backup. Deleting the app deletes them, so make your own backup in
          Settings.
        </Text>
      </Card>
      <Card rows>
        <Row
          icon="document-text"
          color={colors.muted}
          title="Licences"
          subtitle="The open-source work in this app"
          onPress={() => navigation.navigate("Licences")}
        />
      </Card>
    </Page>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: "center", gap: space.xs },
});
