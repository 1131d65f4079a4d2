// The age command, which shares no code with the app. It reads a password only from a terminal, which `script` lends it.
import { spawn } from "node:child_process";
import { once } from "node:events";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import which from "which";

export const NEEDS_AGE = "needs the age command, on Linux";
export const hasAge =
  process.platform === "linux" && ["age", "script"].every((name) => which.sync(name, { nothrow: true }));

async function runAge(flag, bytes, password) {
  const cwd = fs.mkdtempSync(path.join(os.tmpdir(), "stanceline-age-"));
  try {
    fs.writeFileSync(path.join(cwd, "in"), bytes);
    const age = spawn("script", ["-qec", `age ${flag} -o out in`, "/dev/null"], { cwd });
    let said = "";
    age.stdout.on("data", (words) => {
      said += words;
      if (/(Enter|Confirm) passphrase/.test(words)) age.stdin.write(`${password}\n`);
    });
    if ((await once(age, "close"))[0] !== 0) throw new Error(said);
    return new Uint8Array(fs.readFileSync(path.join(cwd, "out")));
  } finally {
    fs.rmSync(cwd, { recursive: true });
  }
}

export const ageDecrypt = (bytes, password) => runAge("--decrypt", bytes, password);
export const ageEncrypt = (bytes, password) => runAge("--passphrase", bytes, password);
