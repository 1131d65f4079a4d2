import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { registerRootComponent } from "expo";
import { useState } from "react";
import App from "../../App";
import { useApp } from "../../src/state/AppContext";
import CameraScreen from "./CameraScreen";
import createCheckStore from "./createCheckStore";
import ResultsScreen from "./ResultsScreen";
import sandbox from "./sandbox";

const Stack = createNativeStackNavigator();

function Screens() {
  const app = useApp();
  const [store] = useState(() => createCheckStore(app));
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Results">{(props) => <ResultsScreen {...props} store={store} />}</Stack.Screen>
      <Stack.Screen name="Camera">{(props) => <CameraScreen {...props} store={store} />}</Stack.Screen>
    </Stack.Navigator>
  );
}

/** Starts the phone check, in place of the app, on the services that it is handed (docs/dev/phone-checklist.md). */
export default function startCheck(device, onStart) {
  const apart = sandbox(device, "check");
  registerRootComponent(() => (
    <App device={apart} onStart={onStart}>
      <Screens />
    </App>
  ));
}
