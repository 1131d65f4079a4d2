import { NavigationContext } from "@react-navigation/native";
import { act, renderHook, waitFor } from "@testing-library/react-native";
import createTestStorage from "../../test/createTestStorage";
import { AppContext } from "./AppContext";
import useStored from "./useStored";

async function showNames() {
  const { storage } = await createTestStorage();
  const listeners = {};
  const navigation = { isFocused: jest.fn(() => true), addListener: (name, call) => void (listeners[name] = call) };
  const wrapper = ({ children }) => (
    <AppContext value={{ storage }}>
      <NavigationContext value={navigation}>{children}</NavigationContext>
    </AppContext>
  );
  const query = jest.fn(async () => (await storage.people.list()).map(({ name }) => name));
  const { result } = renderHook(() => useStored(query), { wrapper });
  const shows = (names) => waitFor(() => expect(result.current.data).toEqual(names), { timeout: 20000 });
  await shows([]);
  return { storage, navigation, listeners, query, result, shows };
}

test("a change shows, and one that leaves the result as it was renders nothing", async () => {
  const { storage, query, result, shows } = await showNames();
  await act(() => storage.people.add({ name: "Ana" }));
  await shows(["Ana"]);

  const before = result.current;
  await act(() => storage.settings.update({ decimals: 0 }).then(() => query.mock.results.at(-1).value));
  expect(query).toHaveBeenCalledTimes(3);
  expect(result.current).toBe(before);
});

test.each(["focus", "transitionStart"])("a covered screen reads nothing until %s, and then once", async (event) => {
  const { storage, navigation, listeners, query, shows } = await showNames();
  navigation.isFocused.mockReturnValue(false);
  for (const name of ["Ana", "Ben"]) await storage.people.add({ name });
  expect(query).toHaveBeenCalledTimes(1);

  listeners[event]();
  await shows(["Ana", "Ben"]);
  listeners.focus();
  expect(query).toHaveBeenCalledTimes(2);
});
