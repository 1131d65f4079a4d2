/** Counts every press on the page while `work` runs. */
export default async function tapsIn({ page }, work) {
  await page.evaluate(() => {
    window.taps = 0;
    window.countTap ??= () => (window.taps += 1);
    window.addEventListener("pointerdown", window.countTap, true);
  });
  await work();
  return page.evaluate(() => window.taps);
}
