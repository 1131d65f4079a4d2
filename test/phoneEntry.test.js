// Runs once as iOS and once as Android.
import launch, { errors, PATIENT } from "./phone/launch";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Keyboard } from "react-native";
import PhotoStage from "../src/components/stage/PhotoStage";
import routes from "../src/screens/routes";
import storeVideo from "../src/state/video/storeVideo";
import { plainJpeg, rightAngleOn } from "./createTestStorage";
import { gallery } from "./phone/expoImagePicker";
import { film } from "./phone/expoVideo";
import nativeFaults from "./phone/nativeViews";

const find = (text) => screen.findAllByText(text, {}, PATIENT);
const findButton = (name) => screen.findByRole("button", { name }, PATIENT);
const press = async (name) => fireEvent.press(await findButton(name));

// Jest lays nothing out, and a stage draws only once it knows its size.
function layOut() {
  const nativeEvent = { layout: { x: 0, y: 0, width: 390, height: 300 } };
  const views = screen.UNSAFE_root.findAll((node) => node.type === "View" && node.props.onLayout);
  return act(async () => views.forEach((view) => view.props.onLayout({ nativeEvent, persist() {} })));
}

test("a photo is imported and measured, and its angle is there after a restart", async () => {
  await launch();
  await find("No records yet");
  gallery.choices = [{ bytes: await plainJpeg() }];
  await press("Import");
  await findButton("Detect pose");
  await layOut();
  for (const { x, y } of rightAngleOn({}).points) {
    const tap = { x, y, at: { x: x * 300, y: y * 400 }, box: { x: 0, y: 0, width: 300, height: 400 } };
    await act(async () => screen.UNSAFE_getByType(PhotoStage).props.onTap(tap));
  }
  await press("Save measurement");
  await find(/saved$/);
  screen.unmount();

  await launch();
  await press(/^Photo, .* 1 measurement$/);
  await findButton("Detect pose");
  await layOut();
  expect(await screen.findByTestId("reading")).toHaveTextContent(/^90\.0°/);
}, 180000);

async function addRecords({ device, storage }) {
  const uri = await device.files.writeTemporary("photo.jpg", await plainJpeg());
  const person = await storage.people.add({ name: "Ada" });
  const visit = await storage.visits.add({ personId: person.id });
  const photo = await storage.media.addPhoto({ uri }, { visitId: visit.id, view: "front" });
  const [measurement] = await storage.measurements.save([rightAngleOn(photo)]);
  const image = await storage.images.add({ renderUri: uri, photo, measurement });
  const video = await storeVideo({ device, storage }, film([100, 100, 100]));
  return { person, visit, photo, image, video };
}

test("every screen opens, shows its own words and gives native views only what they take", async () => {
  const { navigation, ...app } = await launch();
  const { person, visit, photo, image, video } = await addRecords(app);
  app.stores.covers.getState().setDraft(photo, []);
  const pair = { left: { id: photo.id, type: "photo" }, right: { id: image.id, type: "image" } };
  const screens = {
    Measure: { params: { mediaId: photo.id }, shows: /90\.0°/ },
    VideoViewer: { params: { mediaId: video.id }, shows: "Use this frame" },
    Capture: { shows: "Video" },
    ImageViewer: { params: { imageId: image.id }, shows: "Export to Photos" },
    Compare: { params: pair, shows: "Match" },
    ComparePreview: { through: "Compare", params: pair, button: "Export", shows: "Photos only" },
    ComparePicker: { params: { side: "left" }, shows: "Ada" },
    CoverFaces: { params: { photos: [photo] }, shows: "Cover faces" },
    Export: { shows: "Select all" },
    People: { shows: "Ada" },
    Person: { params: { personId: person.id }, shows: "Ada" },
    Settings: { shows: /decimal/i },
    Backup: { shows: /unencrypted/ },
    About: { shows: /diagnosis/ },
    Licences: { shows: /Apache/ },
    Visit: { params: { visitId: visit.id }, shows: /Skip/ },
    VisitReview: { params: { visitId: visit.id }, shows: /Change date/ },
    VisitPhotoPicker: { params: { visitId: visit.id, view: "back" }, shows: /Photo from the back/ },
    VisitReport: { params: { visitId: visit.id }, shows: /Share/ },
  };
  expect(["Library", ...Object.keys(screens)].sort()).toEqual(Object.keys(routes).sort());

  const faults = new Set(nativeFaults(screen.toJSON()));
  for (const [name, { through = name, params, button, shows }] of Object.entries(screens)) {
    await act(async () => navigation.navigate(through, params));
    if (button) await press(button);
    await waitFor(async () => {
      await layOut();
      screen.getAllByText(shows);
    }, PATIENT);
    await layOut();
    expect(screen.UNSAFE_queryByType(routes[name].getComponent())).not.toBeNull();
    for (const fault of nativeFaults(screen.toJSON())) faults.add(fault);
    await act(async () => navigation.popToTop());
  }
  expect([...faults]).toEqual([]);
}, 300000);

test("a dialog puts away a keyboard that is already up", async () => {
  const { stores } = await launch();
  jest.spyOn(Keyboard, "isVisible").mockReturnValueOnce(true);
  const dismiss = jest.spyOn(Keyboard, "dismiss");
  await act(async () => void stores.dialogs.getState().actions.alert({ title: "Over a search" }));
  expect(dismiss).toHaveBeenCalledTimes(1);
});

test("a screen that crashes offers the way back", async () => {
  const { navigation } = await launch();
  // Measure cannot render without its parameters.
  await act(async () => navigation.navigate("Measure"));
  await press("Back to Library");
  await find("No records yet");
  expect(errors.splice(0)).toHaveLength(1);
});
