// expo-clipboard. Android's module takes only a string.
export const board = { text: null };

export async function setStringAsync(text) {
  if (typeof text !== "string") throw new Error("Cannot convert the argument to a String");
  board.text = text;
  return true;
}
