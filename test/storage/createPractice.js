import createTestStorage, { rightAngleOn } from "../createTestStorage";
import plainTrack from "./plainTrack";

/** A test storage with one of everything for Ana, and a photo of Ben. */
export default async function createPractice() {
  const app = await createTestStorage();
  const { storage } = app;
  const ana = await storage.people.add({ name: "Ana", note: "Left knee" });
  const ben = await storage.people.add({ name: "Ben" });
  const visit = await storage.visits.add({ personId: ana.id });
  const photo = await app.addPhoto({ visitId: visit.id, view: "front", label: '膝, "before" 🦵', levelDeg: -1.5 });
  const [measurement] = await storage.measurements.save([rightAngleOn(photo), rightAngleOn(photo)]);
  // Its bytes hold zip signatures, as any large video does by chance.
  const video = await app.addVideo({ personId: ana.id, contents: "a PK\x03\x04 b PK\x07\x08 c PK\x01\x02".repeat(9) });
  await storage.tracks.save(video.id, plainTrack());
  const frame = await app.addPhoto({ personId: ana.id, sourceVideoId: video.id, sourceTimeMs: 40, background: "red" });
  const image = await app.addImage(photo, measurement);
  const bensPhoto = await app.addPhoto({ personId: ben.id, background: "blue" });
  await storage.settings.update({ decimals: 0 });
  return { ...app, ana, ben, visit, photo, measurement, video, frame, image, bensPhoto };
}
