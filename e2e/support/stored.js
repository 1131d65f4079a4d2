/** The names of all files that the app keeps for its records. */
export const storedFiles = (app) =>
  app.page.evaluate(async () => {
    const { list } = window.stanceline.device.files;
    return [...(await list("media")), ...(await list("pending"))];
  });
