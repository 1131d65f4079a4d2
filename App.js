import { NavigationContainer } from "@react-navigation/native";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import OpenDialogs from "./src/components/dialogs/OpenDialogs";
import Toast from "./src/components/dialogs/Toast";
import FlattenProvider from "./src/components/flatten/FlattenProvider";
import LockCover from "./src/components/shell/LockCover";
import ModalHost from "./src/components/ui/ModalHost";
import Navigator from "./src/screens/Navigator";
import RecoveryScreen from "./src/screens/RecoveryScreen";
import { AppContext } from "./src/state/AppContext";
import useStartup from "./src/state/useStartup";
import { FontScaleContext } from "./src/state/useTextScale";

SplashScreen.preventAutoHideAsync();

/** The app on the services in `device`. Children take the place of its screens. */
export default function App({ device, onStart, children }) {
  const { app, restart } = useStartup(device);
  const fontScale = device.screen.useFontScale();

  useEffect(() => {
    if (!app) return;
    SplashScreen.hide();
    onStart?.(app);
  }, [app, onStart]);

  if (!app) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <AppContext value={app}>
          <FontScaleContext value={fontScale}>
            <StatusBar style="dark" />
            <FlattenProvider>
              <NavigationContainer documentTitle={{ enabled: false }}>
                <LockCover>
                  <ModalHost>
                    {children ?? (app.storage ? <Navigator /> : <RecoveryScreen onRestart={restart} />)}
                    <OpenDialogs />
                    <Toast />
                  </ModalHost>
                </LockCover>
              </NavigationContainer>
            </FlattenProvider>
          </FontScaleContext>
        </AppContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
