import { AxeBuilder } from "@axe-core/playwright";

/** Runs in the page. A row that scrolls sideways is meant to pass the edge. */
function pastTheEdge() {
  const scrollsSideways = (element) =>
    element !== null &&
    (/auto|scroll/.test(getComputedStyle(element).overflowX) ||
      scrollsSideways(element.parentElement));
  return [...document.querySelectorAll("#root *")]
    .filter((element) => element.checkVisibility({ visibilityProperty: true }))
    .filter((element) => {
      const { left, right, width } = element.getBoundingClientRect();
      return width > 0 && (left < -1 || right > innerWidth + 1) && !scrollsSideways(element);
    })
    .map((element) => `Past the edge: <${element.localName}> ${element.textContent.slice(0, 60)}`);
}

/** A reminder can come at any moment. Its contrast is judged as it is read, and not mid-fade. */
const SOLID_TOAST = '[data-testid="toastAnimatedContainer"] { opacity: 1 !important }';

/** What runs off the screen, and what axe finds serious or critical. */
export async function flawsOn(page) {
  const solidToast = await page.addStyleTag({ content: SOLID_TOAST });
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ["violations"] })
    // There are no frames, so axe needs no second page to join their results.
    .setLegacyMode()
    .analyze();
  await solidToast.evaluate((style) => style.remove());
  const barriers = violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  return [...barriers, ...(await page.evaluate(pastTheEdge))];
}
