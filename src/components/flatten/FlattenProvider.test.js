import { act, fireEvent, renderHook, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { captures } from "../../../test/phone/viewShot";
import { flatten } from "../../device/flatten";
import { AppContext } from "../../state/AppContext";
import createFlattenStore from "../../state/flatten/createFlattenStore";
import useFlatten from "../../state/flatten/useFlatten";
import { toPoints } from "./toPoints";
import FlatPhoto from "./FlatPhoto";
import FlattenProvider from "./FlattenProvider";

jest.mock("react-native-view-shot", () => require("../../../test/phone/viewShot"));
jest.mock("expo-image", () => ({ Image: require("react-native").View }));
jest.mock("./renders", () => ({ view: () => require("react-native").View }));
jest.useFakeTimers();

const all = (testID) => screen.queryAllByTestId(testID, { includeHiddenElements: true });
const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const layOut = (...pixels) =>
  fireEvent(all("easel")[0], "layout", {
    nativeEvent: { layout: { width: toPoints(pixels[0]), height: toPoints(pixels[1]) } },
  });
const photos = (...uris) => uris.map((uri) => <FlatPhoto key={uri} uri={uri} />);

function setUp() {
  const copied = [];
  async function copyToTemporary(uri) {
    copied.push({ uri, options: [...captures.values()][0] });
    return `file:///cache/${copied.length}.jpg`;
  }
  const files = { copyToTemporary, freeBytes: async () => 1e9 };
  const app = { stores: { flatten: createFlattenStore({ flatten, files }) } };
  const wrapper = ({ children }) => (
    <AppContext value={app}>
      <FlattenProvider>{children}</FlattenProvider>
    </AppContext>
  );
  const { result } = renderHook(useFlatten, { wrapper });
  const outcomes = [];
  async function start(children) {
    const outcome = result.current("view", { children }).catch(({ message }) => message);
    outcome.then((value) => outcomes.push(value));
    await pass(0);
  }
  return { copied, outcomes, start };
}

describe.each(["ios", "android"])("on %s", (os) => {
  beforeEach(() => {
    jest.replaceProperty(Platform, "OS", os);
  });

  test("the capture waits for the layout and for every photo, and leaves nothing behind", async () => {
    const { copied, outcomes, start } = setUp();
    await start(photos("file:///a.jpg", "file:///b.jpg"));
    layOut(2000, 3000);
    fireEvent(all("flat-photo")[0], "display");
    await pass(1000);
    expect(copied).toEqual([]);

    fireEvent(all("flat-photo")[1], "display");
    await pass(100);
    expect(outcomes).toEqual([{ uri: "file:///cache/1.jpg", width: 2000, height: 3000 }]);
    expect(copied[0].uri).toMatch(/^file:\/\/\/\w.*\.jpg$/);
    expect(copied[0].options).not.toHaveProperty("width");
    expect([captures.size, all("easel").length]).toEqual([0, 0]);
  });

  test("an unreadable, missing or stalled photo fails with a message, and the next job still runs", async () => {
    const { outcomes, start } = setUp();
    for (const uri of ["file:///broken.jpg", null, "file:///stalled.jpg"]) await start(photos(uri));
    await start(null);
    expect(all("flat-photo")).toHaveLength(1);

    fireEvent(all("flat-photo")[0], "error");
    for (const ms of [0, 0, 20000]) await pass(ms);
    layOut(2000, 3000);
    await pass(100);
    const told = outcomes.map((outcome) => outcome.uri ?? outcome);
    expect(told).toEqual([/cannot be read/, /missing/, /too long/, /^file:/].map(expect.stringMatching));
  });

  test("an image too large for memory is refused before it is captured", async () => {
    const { copied, outcomes, start } = setUp();
    await start(null);
    layOut(2000, 10100);
    await pass(100);
    expect([copied, outcomes]).toEqual([[], [expect.stringMatching(/too many measurements/)]]);
  });
});
