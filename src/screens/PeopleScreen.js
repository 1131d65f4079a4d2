import PeopleList from "../components/people/PeopleList";
import Button from "../components/ui/Button";
import Page from "../components/ui/Page";
import usePersonActions from "../state/people/usePersonActions";

export default function PeopleScreen({ navigation }) {
  const actions = usePersonActions();
  const open = (person) => person && navigation.navigate("Person", { personId: person.id });
  const add = <Button label="Add person" icon="person-add" onPress={async () => open(await actions.add())} />;
  return (
    <Page title="People" scroll={false} footer={add}>
      <PeopleList onPress={open} />
    </Page>
  );
}
