export const capitalise = (text) => text.charAt(0).toUpperCase() + text.slice(1);

/** A reading or verdict as part of a longer sentence. "C7", "ASIS" and "Q angle" keep their capitals. */
export const midSentence = (text) => text.replace(/^[A-Z](?=[a-z])/, (letter) => letter.toLowerCase());
