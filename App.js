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
import Navigator, { NavigationRoot } from "./src/screens/Navigator";
import RecoveryScreen from "./src/screens/RecoveryScreen";
import { AppContext } from "./src/state/AppContext";
import useShownApp from "./src/state/lock/useShownApp";
import useStartup from "./src/state/useStartup";
import { FontScaleContext } from "./src/state/useTextScale";

SplashScreen.preventAutoHideAsync();

const AppProvider = ({ app, children }) => <AppContext value={useShownApp(app)}>{children}</AppContext>;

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
        <AppProvider app={app}>
          <FontScaleContext value={fontScale}>
            <StatusBar style="dark" />
            <FlattenProvider>
              <NavigationRoot>
                <LockCover>
                  <ModalHost>
                    {children ?? (app.storage ? <Navigator /> : <RecoveryScreen onRestart={restart} />)}
                    <OpenDialogs />
                    <Toast />
                  </ModalHost>
                </LockCover>
              </NavigationRoot>
            </FlattenProvider>
          </FontScaleContext>
        </AppProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
