import { landmarksByName } from "../measure/named/body";
import { proposeMeasurement } from "../measure/named/proposals";
import { bodyNear, toBody, toLandmarks } from "./body";
import { withSidesOf } from "./sides";

/**
 * A choice placed by the precise detector on a photo kept from a tracked video, or null where it is unsure.
 * The track says which person is meant and which side is their left.
 */
export default async function measureFrame(pose, photo, track, choice) {
  const tracked = bodyNear(track, photo.sourceTimeMs);
  const { x, y } = landmarksByName(toLandmarks(tracked)).mid_hip;
  const found = toBody(await pose.detectPose(photo.uri, { near: { x, y } }));
  const measurement = proposeMeasurement(choice, toLandmarks(withSidesOf(tracked, found, photo)), photo);
  return measurement && { ...measurement, mediaId: photo.id };
}
