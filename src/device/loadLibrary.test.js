import { readFileSync } from "node:fs";
import { runInNewContext } from "node:vm";
import { loadLibrary } from "./loadLibrary";

const [SOUND, BROKEN] = [1, 2];

/** The `require` of a phone's bundle. Jest's own throws a failed import's error, which Metro's does not. */
function bundleRequire() {
  const global = { ErrorUtils };
  const runtime = readFileSync(require.resolve("metro-runtime/src/polyfills/require.js"), "utf8");
  runInNewContext(runtime, { global, __DEV__: false, __METRO_GLOBAL_PREFIX__: "" });
  global.__d((_global, _require, _default, _all, module) => (module.exports = "library"), SOUND);
  global.__d(() => {
    throw new Error("The native module cannot be found");
  }, BROKEN);
  return global.__r;
}

const closeApp = jest.fn();

beforeEach(() => ErrorUtils.setGlobalHandler(closeApp.mockClear()));

test("a bare require of a library that fails to load closes the app", () => {
  expect(bundleRequire()(BROKEN)).toBeUndefined();
  expect(closeApp).toHaveBeenCalledWith(expect.any(Error), true);
});

test("its cause is thrown instead, at each attempt, and later errors are fatal again", () => {
  const load = bundleRequire();
  expect(() => loadLibrary(() => load(BROKEN))).toThrow("The native module cannot be found");
  expect(() => loadLibrary(() => load(BROKEN))).toThrow("The native module cannot be found");
  expect(loadLibrary(() => load(SOUND))).toBe("library");
  expect(closeApp).not.toHaveBeenCalled();
  expect(ErrorUtils.getGlobalHandler()).toBe(closeApp);
});
