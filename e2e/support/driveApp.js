function stopClocks() {
  const starts = [Date, performance].map((clock) => {
    const [{ now }, stoppedAt] = [clock, clock.now()];
    clock.now = () => stoppedAt;
    return () => (clock.now = now);
  });
  return () => starts.forEach((start) => start());
}

/** What tests and benchmarks do on any screen. */
export default function driveApp(page) {
  const button = (name) => page.getByRole("button", { name, exact: true });
  const started = () => page.waitForFunction(() => window.stanceline, null, { timeout: 120000 });

  return {
    page,
    button,
    tap: (name) => button(name).click(),
    /** The page's clocks stand still meanwhile, so that a busy machine cannot stretch the pause between the taps. */
    async tapTwice(name) {
      await button(name).click({ trial: true });
      const startClocks = await page.evaluateHandle(stopClocks);
      await button(name).dblclick();
      await startClocks.evaluate((start) => start());
    },
    /** Text on the screen in front; the screens under it stay in the page, hidden. */
    text: (words) => page.getByText(words, { exact: true }).filter({ visible: true }),
    dialog: (name) => page.getByRole("dialog", { name }),
    simulate: (patch) => page.evaluate((values) => window.stanceline.simulation.setState(values), patch),
    async open(url = "/") {
      await page.goto(url, { timeout: 120000 });
      await started();
    },
    async reload() {
      // A setting shows before it is stored, and a read waits its turn behind that. It fails if a test closed storage.
      await page.evaluate(() => window.stanceline.storage?.settings.all().catch(() => {}));
      await page.reload();
      await started();
    },
    /** Picks a path, or `{ name, mimeType, buffer }`, in the picker that the named button opens. */
    async importFile(file, from = "Import") {
      const [chooser] = await Promise.all([page.waitForEvent("filechooser"), button(from).click()]);
      await chooser.setFiles(file);
    },
  };
}
