import { distance, toPixels } from "../measure/geometry";
import { landmarksByName } from "../body/landmarks";
import { proposeMeasurement } from "../measure/named/proposals";
import { bodyNear, toBody, toLandmarks } from "./body";
import { withSidesOf } from "./sides";

/**
 * A choice placed by the precise detector on a photo kept from a tracked video, or null where it is unsure or
 * finds someone else. The track says which person is meant and which side is their left.
 */
export default async function measureFrame(pose, photo, track, choice) {
  const tracked = bodyNear(track, photo.sourceTimeMs);
  const hipsOf = (body) => landmarksByName(toLandmarks(body)).mid_hip;
  const { x, y } = hipsOf(tracked);
  const found = toBody(await pose.detectPose(photo.uri, { near: { x, y } }));
  const measurement = proposeMeasurement(choice, toLandmarks(withSidesOf(tracked, found, photo)), photo);
  if (!measurement) return null;
  const apart = distance(toPixels(hipsOf(found) ?? { x, y }, photo), toPixels({ x, y }, photo));
  return apart < measurement.points[0].torsoPx ? { ...measurement, mediaId: photo.id } : null;
}
