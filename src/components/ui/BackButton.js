import { useNavigation } from "@react-navigation/native";
import IconButton from "./IconButton";

export default function BackButton({ onBlack }) {
  const navigation = useNavigation();
  // The second of two quick taps arrives when this screen has already gone.
  const goBack = () => navigation.isFocused() && navigation.goBack();
  return <IconButton label="Back" icon="chevron-back" tone={onBlack ? "dark" : "light"} onPress={goBack} />;
}
