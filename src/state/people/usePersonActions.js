import { useApp } from "../AppContext";
import { noteOption, renameOption } from "../textOptions";
import useDialogs from "../useDialogs";
import { personDeletionQuestion } from "./wording";

const NAME_FIELD = { label: "Name", autoCapitalize: "words", autoCorrect: false };

export default function usePersonActions() {
  const { people } = useApp().storage;
  const dialogs = useDialogs();

  return {
    /** Asks for a name. Gives the new person, or undefined. */
    async add() {
      let person;
      const save = async (name) => (person = await people.add({ name }));
      await dialogs.prompt({ ...NAME_FIELD, title: "New person", confirmLabel: "Add", save });
      return person;
    },

    /** The menu options Rename and Add note. */
    textOptions: (person) => [
      renameOption(dialogs, { ...NAME_FIELD, value: person.name, save: (name) => people.update(person.id, { name }) }),
      noteOption(dialogs, { value: person.note, save: (note) => people.update(person.id, { note }) }),
    ],

    /** Asks first. Gives whether the person was deleted. */
    async remove(person, contents) {
      const answer = await dialogs.ask(personDeletionQuestion(person, contents));
      const remove = () => people.remove(person.id, answer).then(() => true);
      return Boolean(answer && (await dialogs.run({ busy: "Deleting", failure: "Could not delete" }, remove)));
    },
  };
}
