import { LENGTH_UNITS } from "../measure/format";

const portableSwitch = (initially, means) => ({ type: "boolean", default: initially, portable: true, means });

/** Those that are not `portable` are about one phone. */
export const SETTINGS = {
  gridShow: portableSwitch(true, "The camera shows the grid"),
  gridSave: portableSwitch(false, "The grid is drawn into the photo"),
  guideShow: portableSwitch(true, "The camera shows the upright guide"),
  guideSave: portableSwitch(false, "The guide is drawn into the photo"),
  stickers: portableSwitch(false, "A placed point snaps to a sticker beside it"),
  plumbLine: portableSwitch(true, "A standing photo shows the vertical through the feet"),
  decimals: { type: "integer", oneOf: [0, 1], default: 1, portable: true, means: "Decimal places of an angle" },
  lengthUnit: {
    type: "text",
    oneOf: Object.keys(LENGTH_UNITS),
    default: "cm",
    portable: true,
    means: "How lengths are shown",
  },
  clinician: { type: "text", max: 200, portable: true, means: "The line that signs a progress report" },
  csvLayout: {
    type: "text",
    oneOf: ["points", "angles"],
    default: "points",
    portable: true,
    means: "The CSV layout chosen last",
  },
  csvDialect: {
    type: "text",
    oneOf: ["comma", "semicolon"],
    default: "comma",
    portable: true,
    means: "The CSV separators chosen last",
  },
  cameraFacing: { type: "text", oneOf: ["back", "front"], default: "back", means: "The camera used last" },
  timerSeconds: { type: "integer", min: 0, default: 0, means: "The shutter's delay" },
  myPersonId: { type: "id", means: "The person whom “Me” stands for" },
};
