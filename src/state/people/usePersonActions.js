import { hasGoal, pinOf, withoutPin, withPin } from "../../change/pins";
import { UserError } from "../../utils/errors";
import { useApp } from "../AppContext";
import { noteOption, renameOption } from "../textOptions";
import useDialogs from "../useDialogs";
import { namesakeQuestion, personDeletionQuestion } from "./wording";

const NAME_FIELD = { label: "Name", autoCapitalize: "words", autoCorrect: false };

export default function usePersonActions() {
  const { people } = useApp().storage;
  const dialogs = useDialogs();

  /** Whether a name is free, or the user wants it twice. */
  async function mayUse(name, ownId) {
    const namesake = (await people.list({ name })).find(({ id }) => id !== ownId);
    return !namesake || dialogs.confirm(namesakeQuestion(namesake));
  }

  // Refusing keeps the prompt open, with what was typed.
  async function checked(name, person) {
    if (name === person?.name || (await mayUse(name, person?.id))) return { name };
    throw new UserError("Someone else has this name.");
  }

  return {
    /** Gives the new person, or undefined. */
    addNamed: (name) =>
      dialogs.run({ failure: "Could not add the person" }, async () =>
        (await mayUse(name)) ? people.add({ name }) : undefined,
      ),

    /** Asks for a name. Gives the new person, or undefined. */
    async add() {
      let person;
      const save = async (name) => (person = await people.add(await checked(name)));
      await dialogs.prompt({ ...NAME_FIELD, title: "New person", confirmLabel: "Add", save });
      return person;
    },

    /** The menu options Rename and Add note. */
    textOptions: (person) => [
      renameOption(dialogs, {
        ...NAME_FIELD,
        value: person.name,
        save: async (name) => people.update(person.id, await checked(name, person)),
      }),
      noteOption(dialogs, { value: person.note, save: (note) => people.update(person.id, { note }) }),
    ],

    /** Pins a latest value, or unpins it, going by the `person` as the user sees them. Asks before a goal is lost. */
    togglePin: (person, value) =>
      dialogs.run({ failure: "Could not change the pins" }, async () => {
        const pin = pinOf(person.pins, value);
        const question = { title: `Unpin ${value.title}?`, message: "Its goal goes too.", confirmLabel: "Unpin" };
        if (hasGoal(pin) && !(await dialogs.confirm(question))) return;
        await people.update(person.id, ({ pins }) => ({ pins: (pin ? withoutPin : withPin)(pins, value) }));
      }),

    /** `aim` is `{ goal, rising }`. It rejects with the cause, for a form to show. */
    setGoal: (personId, value, aim) => people.update(personId, ({ pins }) => ({ pins: withPin(pins, value, aim) })),

    /** Asks first. Gives whether the person was deleted. */
    async remove(person, contents) {
      const answer = await dialogs.ask(personDeletionQuestion(person, contents));
      const remove = () => people.remove(person.id, answer).then(() => true);
      return Boolean(answer && (await dialogs.run({ busy: "Deleting", failure: "Could not delete" }, remove)));
    },
  };
}
