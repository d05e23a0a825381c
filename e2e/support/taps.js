/** Runs `job`, and gives the number of taps that the page received meanwhile. */
export async function tapsOf(page, job) {
  await page.evaluate(() => {
    window.taps = 0;
    document.addEventListener('pointerup', () => (window.taps += 1), { capture: true });
  });
  await job();
  return page.evaluate(() => window.taps);
}
