// react-native-webview. Its native component takes `dataDetectorTypes` only as a list, and Android passes it on as given.
import { View } from "react-native";

export function WebView({ dataDetectorTypes = ["phoneNumber"], ...props }) {
  if (!Array.isArray(dataDetectorTypes)) throw new Error("dataDetectorTypes is not an array");
  return <View testID="web-view" {...props} />;
}
