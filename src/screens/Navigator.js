import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import pick from "lodash/pick";
import { useReducedMotion } from "react-native-reanimated";
import CrashBoundary from "../components/shell/CrashBoundary";
import { useApp } from "../state/AppContext";
import useLock from "../state/lock/useLock";
import useDialogs from "../state/useDialogs";
import routes from "./routes";

const Stack = createNativeStackNavigator();

// A screen that is not named here does not exist for a client. Their own list takes the Library's place.
const CLIENT_ROUTES = {
  Library: { getComponent: () => require("./ClientScreen").default },
  ...pick(routes, ["Person", "VisitReview", "Measure", "VideoViewer", "ImageViewer"]),
  ...pick(routes, ["Compare", "ComparePicker", "ComparePreview", "ThenAndNow", "Export", "CoverFaces"]),
  ...pick(routes, ["VisitReport", "ProgressReport", "MeasurementReport", "MovementReport"]),
};

const guarded = ({ navigation, children }) => <CrashBoundary navigation={navigation}>{children}</CrashBoundary>;

/** Starts afresh when showing to a client begins or ends, so that no screen of the one is left under the other's. */
export function NavigationRoot({ children }) {
  const { clientId } = useApp();
  const { toast } = useDialogs();
  // The client may still be looking, so the owner comes back to their page and not to everyone's photos.
  const personId = useLock((lock) => lock.lastClientId);
  const forOwner = personId && {
    initialState: { routes: [{ name: "Library" }, { name: "Person", params: { personId } }] },
  };
  const forClient = { onUnhandledAction: () => toast("Not while showing to a client") };
  return (
    <NavigationContainer key={clientId} {...(clientId ? forClient : forOwner)}>
      {children}
    </NavigationContainer>
  );
}

export default function Navigator() {
  const { clientId } = useApp();
  const animation = useReducedMotion() ? "none" : "default";
  return (
    <Stack.Navigator
      initialRouteName="Library"
      screenOptions={{ headerShown: false, animation }}
      screenLayout={guarded}
    >
      {Object.entries(clientId ? CLIENT_ROUTES : routes).map(([name, route]) => (
        <Stack.Screen key={name} name={name} {...route} />
      ))}
    </Stack.Navigator>
  );
}
