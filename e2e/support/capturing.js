import { bytesAt } from "./pictures";

/** The camera screens, and what they stored. */
export function capturing(app) {
  const { page } = app;
  return {
    guide: page.getByTestId("guide"),
    viewfinder: page.getByTestId("viewfinder"),
    simulated: (key) => page.evaluate((name) => window.stanceline.simulation.getState()[name], key),

    /** Whole media records of a type, newest first. */
    stored: (type = "photo") =>
      page.evaluate(async (wanted) => {
        const { library, media } = window.stanceline.storage;
        const { items } = await library.page({ type: wanted, limit: 100 });
        return Promise.all(items.map(({ id }) => media.get(id)));
      }, type),

    /** To the background with "hidden", and to the front with "visible". */
    sendApp: (visibility) =>
      page.evaluate((value) => {
        Object.defineProperty(document, "visibilityState", { value, configurable: true });
        document.dispatchEvent(new Event("visibilitychange"));
      }, visibility),

    bytesOf: ({ uri }) => bytesAt(page, uri),
  };
}
