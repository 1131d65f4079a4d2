import { personSummary } from "../../state/people/wording";
import ChooserCard from "../ui/ChooserCard";
import Avatar from "./Avatar";

export default function PersonCard({ person, ...card }) {
  return (
    <ChooserCard start={<Avatar name={person.name} />} title={person.name} subtitle={personSummary(person)} {...card} />
  );
}
