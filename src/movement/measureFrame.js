import { distance, toPixels } from "../measure/geometry";
import { landmarksByName } from "../body/landmarks";
import { proposeMeasurement } from "../measure/named/proposals";
import detect from "../pose/detect";
import { jointsNear, toJoints, toLandmarks } from "./joints";
import { withSidesOf } from "./sides";

/**
 * Gives `{ measurement }`, placed by the precise detector on a photo kept from a tracked video. There is none where it
 * is unsure, finds someone else or, with a `cause`, fails. The track says who is meant and which side is their left.
 */
export default async function measureFrame(pose, photo, track, naming) {
  const tracked = jointsNear(track, photo.sourceTimeMs);
  const hipsOf = (joints) => landmarksByName(toLandmarks(joints)).mid_hip;
  const { x, y } = hipsOf(tracked);
  const { landmarks, cause } = await detect(pose, photo.uri, { near: { x, y } });
  const found = toJoints(landmarks);
  const pipeline = landmarks[0]?.pipeline;
  const aligned = toLandmarks(withSidesOf(tracked, found, photo)).map((landmark) => ({ ...landmark, pipeline }));
  const measurement = proposeMeasurement(naming, aligned, photo);
  if (!measurement) return { cause };
  const apart = distance(toPixels(hipsOf(found) ?? { x, y }, photo), toPixels({ x, y }, photo));
  return apart < measurement.points[0].torsoPx ? { measurement: { ...measurement, mediaId: photo.id } } : {};
}
