import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useReducedMotion } from "react-native-reanimated";
import CrashBoundary from "../components/shell/CrashBoundary";
import routes from "./routes";

const Stack = createNativeStackNavigator();

const guarded = ({ navigation, children }) => <CrashBoundary navigation={navigation}>{children}</CrashBoundary>;

export default function Navigator() {
  const animation = useReducedMotion() ? "none" : "default";
  return (
    <Stack.Navigator
      initialRouteName="Library"
      screenOptions={{ headerShown: false, animation }}
      screenLayout={guarded}
    >
      {Object.entries(routes).map(([name, route]) => (
        <Stack.Screen key={name} name={name} {...route} />
      ))}
    </Stack.Navigator>
  );
}
