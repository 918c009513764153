/**
 * Counts the presses that a finger would make from now on, until the page reloads. Resolves with a
 * way to read the count. `fill` and scripted clicks press nothing, so a counted journey avoids them.
 */
export async function countTaps(page) {
  const tally = await page.evaluateHandle(() => {
    const counted = { taps: 0 };
    addEventListener("pointerdown", (event) => (counted.taps += Number(event.isTrusted)), true);
    return counted;
  });
  return () => tally.evaluate(({ taps }) => taps);
}
