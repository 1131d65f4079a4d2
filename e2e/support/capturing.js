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

    bytesOf: ({ uri }) => bytesAt(page, uri),
  };
}
