import { saveProblem } from "../../measure/angles";
import { UserError } from "../../utils/errors";
import { useApp } from "../AppContext";
import useFlatten from "../flatten/useFlatten";
import useDialogs from "../useDialogs";
import useSettings from "../useSettings";

/** `await saveImage(photo, measurement)` keeps a measurement image inside the app. Gives it, or undefined. */
export default function useSaveImage() {
  const { device, storage } = useApp();
  const dialogs = useDialogs();
  const flatten = useFlatten();
  const decimals = useSettings((settings) => settings.decimals);

  async function save(photo, measurement) {
    const problem = saveProblem(measurement, photo);
    if (problem) throw new UserError(problem);
    const { uri: renderUri } = await flatten("measurement", { photo, measurement, decimals });
    try {
      const image = await storage.images.add({ renderUri, photo, measurement });
      dialogs.toast("Image saved in the app");
      return image;
    } finally {
      await device.files.remove(renderUri);
    }
  }

  return (photo, measurement) =>
    dialogs.run({ busy: "Saving image", failure: "Could not save the image" }, () => save(photo, measurement));
}
