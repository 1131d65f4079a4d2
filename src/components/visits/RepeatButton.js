import { useNavigation } from "@react-navigation/native";
import { nextVisitLabel } from "../../visits/plan";
import Button from "../ui/Button";

/** Opens the camera on a person's last tests, or for a first visit asks which. `visits` are theirs, newest first. */
export default function RepeatButton({ personId, visits: [latest], ...rest }) {
  const navigation = useNavigation();
  return (
    <Button
      label={nextVisitLabel(latest)}
      icon="camera"
      onPress={() => navigation.navigate(latest ? "Visit" : "NewVisit", { personId })}
      {...rest}
    />
  );
}
