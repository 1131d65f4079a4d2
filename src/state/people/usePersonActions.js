import { useApp } from "../AppContext";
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

    rename: ({ id, name: value }) =>
      dialogs.prompt({ ...NAME_FIELD, title: "Rename", value, save: (name) => people.update(id, { name }) }),

    editNote: ({ id, note: value }) =>
      dialogs.prompt({
        title: value ? "Edit note" : "Add note",
        label: "Note",
        value,
        multiline: true,
        save: (note) => people.update(id, { note }),
      }),

    /** Asks first. Gives whether the person was deleted. */
    async remove(person, contents) {
      const answer = await dialogs.ask(personDeletionQuestion(person, contents));
      const remove = () => people.remove(person.id, answer).then(() => true);
      return Boolean(answer && (await dialogs.run({ busy: "Deleting", failure: "Could not delete" }, remove)));
    },
  };
}
