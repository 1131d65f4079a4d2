/** @jest-environment ./test/layout/environment.js */
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import routes from "../../src/screens/routes";
import { projectRoot } from "../runExpo";
import { TABLET, tourOn, TURNED_TABLET } from "./displays";

const seen = tourOn({ upright: TABLET, turned: TURNED_TABLET });

// Only a tablet shows them all.
test("every route, and every component named …Screen, …Panel or …Modal, has a stop in test/layout/stops", () => {
  const source = path.join(projectRoot, "src");
  const declared = readdirSync(source, { recursive: true })
    .filter((file) => file.endsWith(".js") && !file.endsWith(".test.js"))
    .map((file) => readFileSync(path.join(source, file), "utf8"))
    .flatMap((code) => code.match(/(?<=function )[A-Z]\w*(Screen|Panel|Modal)\b/g) ?? []);
  const routed = Object.values(routes).map((route) => route.getComponent().name);

  expect([...new Set([...routed, ...declared])].filter((name) => !seen.has(name))).toEqual([]);
});
