import { useRef } from "react";
import usePeople from "../../state/people/usePeople";
import usePersonActions from "../../state/people/usePersonActions";
import { colors } from "../../theme";
import { messageFor } from "../../utils/errors";
import ChooserCard from "../ui/ChooserCard";
import ChooserModal from "../ui/ChooserModal";
import Hint from "../ui/Hint";
import SearchField from "../ui/SearchField";
import PersonCard from "./PersonCard";

const MOST_SHOWN = 30;

function Picker({
  title = "Choose a person",
  selectedId,
  hiddenId,
  noneLabel,
  canCreate = true,
  onChoose,
  onClose,
  children,
}) {
  const actions = usePersonActions();
  const { people, error, search, setSearch } = usePeople();
  const creating = useRef(false);
  const name = search.trim();

  async function create() {
    if (creating.current) return;
    creating.current = true;
    const person = await (name ? actions.addNamed(name) : actions.add());
    creating.current = false;
    if (person) onChoose(person);
  }

  // The dialog is centred, so opening it before the list is read would move its cards under the finger.
  if (!people && !error) return null;
  const found = (people ?? []).filter(({ id }) => name || id !== hiddenId);
  return (
    <ChooserModal title={title} onClose={onClose}>
      <SearchField
        label={canCreate ? "Search or type a new name" : "Search people"}
        value={search}
        onChange={setSearch}
      />
      {error && <Hint tone="caution">{messageFor(error)}</Hint>}
      {!name && children}
      {canCreate && !name && <ChooserCard icon="person-add" title="New person" onPress={create} />}
      {noneLabel && !name && (
        <ChooserCard
          icon="people"
          color={colors.muted}
          title={noneLabel}
          selected={selectedId === null}
          onPress={() => onChoose(null)}
        />
      )}
      {found.slice(0, MOST_SHOWN).map((person) => (
        <PersonCard
          key={person.id}
          person={person}
          selected={person.id === selectedId}
          onPress={() => onChoose(person)}
        />
      ))}
      {found.length > MOST_SHOWN && <Hint>Search to find the other {found.length - MOST_SHOWN}.</Hint>}
      {found.length === 0 && !canCreate && <Hint>{name ? "Nobody matches that." : "No people yet."}</Hint>}
      {canCreate && name ? <ChooserCard icon="person-add" title={`Add “${name}”`} onPress={create} /> : null}
    </ChooserModal>
  );
}

/**
 * Chooses a person or, unless `canCreate` is false, adds one. With a `noneLabel`, that card chooses null. Children are
 * cards to come first, and the person with the `hiddenId` is one whom they already offer.
 */
export default function PersonPickerModal({ visible = true, ...props }) {
  return visible ? <Picker {...props} /> : null;
}
