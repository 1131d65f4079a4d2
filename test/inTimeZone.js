import { runInThisContext } from "node:vm";

// Jest hands each test a copy of the environment, and only the real one moves the clock.
const { env } = runInThisContext("process");

/** Sets the phone's time zone for the tests of the enclosing `describe`. */
export default function inTimeZone(zone) {
  const before = env.TZ;
  beforeAll(() => void (env.TZ = zone));
  afterAll(() => void (before === undefined ? delete env.TZ : (env.TZ = before)));
}
