import { SIDES, VIEWS } from "../measure/named/views";
import { PLACES } from "../visits/places";
import { POINT } from "./point";

const view = (means) => ({ type: "text", oneOf: Object.keys(VIEWS), means });
export const place = (means) => ({ type: "text", oneOf: Object.keys(PLACES), means });
const listOf = (fields, means) => ({ type: "list", of: { type: "object", fields }, means });
const code = { type: "text", max: 100, required: true, means: "What is in doubt: see visits/doubts.js" };

const DOUBT = {
  code,
  seen: view("The view that the photo may show instead"),
  shows: place("The place of the test that the photo may show instead"),
  detail: { type: "text", oneOf: ["left", "right", "head", "feet"], means: "Where to turn, or what is cut off" },
};

const INCOMPLETE = {
  name: { type: "text", max: 100, required: true },
  side: { type: "text", oneOf: Object.keys(SIDES) },
  view: { ...view(), required: true },
  points: { ...listOf(POINT), required: true },
  askIndex: { type: "integer", min: 0, required: true, means: "The one point that detection was unsure of" },
};

/** How measuring a visit's photo went. */
export const ANALYSIS = {
  asked: place("The place that it was taken for"),
  seen: view("The view that detection took it for"),
  measuredAs: place("The place for which it was last measured. While that is not the photo's, it is due"),
  viewConfirmed: { type: "boolean", means: "The user has said which view it shows" },
  outcome: { type: "text", oneOf: ["found", "nobody", "timedOut", "failed"], means: "How detection ended" },
  cause: { type: "text", means: "Why it timed out or failed, as a sentence" },
  viewpoint: { type: "json", means: "Where the camera stood, for measurements that are placed later" },
  hiddenBy: { type: "text", max: 100, means: "What makes the outline in place of the back, such as hair" },
  doubts: { ...listOf(DOUBT, "What is still to be answered"), required: true },
  accepted: { type: "list", of: code, means: "The doubts that the user chose to live with" },
  given: { type: "list", of: { type: "text", max: 200 }, means: "What detection measured, so that a deletion lasts" },
  tooUnsure: { type: "boolean", means: "Someone was found, but too unsurely for any measurement of the test" },
  incomplete: listOf(INCOMPLETE, "Measurements that lack one point"),
};
