// The menu options that edit a record's words, as `dialogs.choose` takes them: each `value` opens its prompt.

const promptOption = (dialogs, icon, prompt) => ({ icon, title: prompt.title, value: () => dialogs.prompt(prompt) });

/** `field` is `{ value, save(text) }`, with any other props of the prompt. */
export const renameOption = (dialogs, field) =>
  promptOption(dialogs, "pencil", { title: "Rename", label: "Label", ...field });

export const noteOption = (dialogs, field) =>
  promptOption(dialogs, "document-text", {
    title: field.value ? "Edit note" : "Add note",
    label: "Note",
    multiline: true,
    ...field,
  });
