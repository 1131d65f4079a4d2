import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import { outlineViews } from "../../compare/outlines";
import Card from "../ui/Card";
import Row from "../ui/Row";

/** The way to Then and now, where a person's `history` has two outlines to show, the later one from `visitId` if given. */
export default function ThenAndNowLink({ personId, visitId, history }) {
  const navigation = useNavigation();
  const views = useMemo(() => outlineViews(history.flat()), [history]);
  if (!personId || !views.some(({ shots }) => !visitId || shots.at(-1).occasion === visitId)) return null;
  return (
    <Card rows>
      <Row
        icon="layers"
        title="Then and now"
        subtitle="Two outlines over each other"
        onPress={() => navigation.navigate("ThenAndNow", { personId, visitId })}
      />
    </Card>
  );
}
