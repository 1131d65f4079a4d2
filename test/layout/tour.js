import createPhone from "./createPhone";
import launch from "../phone/launch";
import { act } from "@testing-library/react-native";
import { readdirSync } from "node:fs";
import path from "node:path";
import { initialWindowMetrics } from "react-native-safe-area-context";
import { drawFigure } from "../../dev/figure";
import { device } from "../../src/device";
import { LANDMARKS } from "../../src/pose/blazePose/landmarks";
import { pictureUri } from "./records";

/** Each export of a file in stops/ is one walk through a fresh install. */
const WALKS = readdirSync(path.join(__dirname, "stops")).flatMap((file) =>
  Object.entries(require(`./stops/${file}`)).map(([name, walk]) => [`${path.basename(file, ".js")}: ${name}`, walk]),
);

const figure = drawFigure({ view: "front" }).landmarks.filter(({ landmark }) => LANDMARKS.includes(landmark));

// Jest can neither run the model, nor draw a view, nor answer a share sheet.
const standIns = () => ({
  pose: {
    ...device.pose,
    detectPose: jest.fn(async () => figure),
    trackPose: async () => null,
    detectFaces: async () => [],
  },
  flatten: { capture: () => pictureUri(device), release() {} },
  sharing: { ...device.sharing, isAvailable: async () => true, share: jest.fn(async () => {}) },
});

export default function tour(display, seen) {
  beforeAll(() => {
    initialWindowMetrics.insets = display.insets;
  });

  test.each(WALKS)(
    "%s",
    async (_, walk) => {
      const phone = createPhone(display, seen);
      const start = (services) => launch({ ...standIns(), ...services });
      const app = await start();
      const open = (route, params) => act(async () => app.navigation.navigate(route, params));
      await walk({ ...phone, app, open, restart: start });
      expect(phone.faults()).toEqual([]);
    },
    180000,
  );
}
