import { execFileSync } from "node:child_process";
import path from "node:path";

export const projectRoot = path.resolve(__dirname, "..");

/** Runs the Expo command line as a release build would, and gives what it printed. */
export function runExpo(args, { cwd = projectRoot, env, bin = "cli" } = {}) {
  const unset = { NODE_ENV: undefined, JEST_WORKER_ID: undefined, STANCELINE_DEVELOPMENT: undefined };
  return execFileSync(process.execPath, [path.join(projectRoot, "node_modules/expo/bin", bin), ...args], {
    cwd,
    env: { ...process.env, ...unset, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...env },
    encoding: "utf8",
    stdio: "pipe",
  });
}
