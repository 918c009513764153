import { expect } from "@playwright/test";

/** What every page object shares. Screens underneath stay mounted, so text is matched only where visible. */
export class Screen {
  constructor(public page) {}

  button(name) {
    return this.page.getByRole("button", { name, exact: true });
  }

  heading(name) {
    return this.page.getByRole("heading", { name, exact: true });
  }

  section(name) {
    return this.page.getByRole("group", { name, exact: true });
  }

  text(words) {
    return this.page.getByText(words).filter({ visible: true });
  }

  field(label) {
    return this.page.getByLabel(label, { exact: true }).filter({ visible: true });
  }

  alert(words) {
    return this.page.getByRole("alert").filter({ hasText: words });
  }

  /** Two presses before the screen can answer the first. */
  doubleTap(name) {
    return this.button(name).evaluate((button) => {
      button.click();
      button.click();
    });
  }

  tap(name) {
    return this.button(name).click();
  }

  /** The page keeps the watch, since a toast can come and go between two looks from a slow machine. */
  async expectToast(words, cause) {
    const shown = await this.page.evaluateHandle(() => {
      const texts = new Set();
      new MutationObserver(() => {
        for (const region of document.querySelectorAll("[aria-live]"))
          if (region.checkVisibility()) texts.add(region.textContent);
      }).observe(document.body, { subtree: true, childList: true, characterData: true });
      return texts;
    });
    await cause();
    await expect.poll(() => shown.evaluate((texts) => [...texts].join("\n"))).toContain(words);
  }

  /** The browser's own Back. Unlike page.goBack, it does not wait for the page to leave. */
  async browserBack() {
    const devTools = await this.page.context().newCDPSession(this.page);
    const { entries, currentIndex } = await devTools.send("Page.getNavigationHistory");
    await devTools.send("Page.navigateToHistoryEntry", { entryId: entries[currentIndex - 1].id });
  }

  /** Answers the open dialog or sheet. */
  confirm(name) {
    return this.page.getByRole("dialog").getByRole("button", { name, exact: true }).click();
  }

  choose(name) {
    return this.page.getByRole("radio", { name }).click();
  }

  check(name) {
    return this.page.getByRole("checkbox", { name }).click();
  }

  openTab(name) {
    return this.page.getByRole("tab", { name }).click();
  }

  async fill(values) {
    for (const [label, value] of Object.entries(values)) await this.field(label).fill(value);
  }
}
