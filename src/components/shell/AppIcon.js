import { Image } from "expo-image";
import { StyleSheet } from "react-native";
import { scaled } from "../../theme";

export default function AppIcon() {
  return <Image accessibilityLabel="" source={require("../../../assets/icon/icon.png")} style={styles.icon} />;
}

const styles = StyleSheet.create({
  icon: { width: scaled(72), height: scaled(72), borderRadius: scaled(16) },
});
