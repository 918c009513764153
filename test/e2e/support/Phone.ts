import { expect } from "@playwright/test";
import { HomePage } from "../pages/HomePage";
import { Screen } from "../pages/Screen";
import { SignInPage } from "../pages/SignInPage";

const SHIFT_KEYS = [
  "/cache/organisation",
  "/cache/people",
  "/cache/equipment",
  "/cache/tempLogs",
  "/templates/",
];

/** One device with Linewalk on it. */
export class Phone extends Screen {
  crashes = [];

  constructor(page) {
    super(page);
    page.on("pageerror", (error) => this.crashes.push(error.stack ?? error.message));
  }

  async open() {
    await this.page.goto("/");
    return new SignInPage(this.page);
  }

  async signInAs(person) {
    return (await this.open()).signIn(person.email);
  }

  /** Loses the signal, once the device holds the app and what a shift needs. */
  async goOffline() {
    await this.page.evaluate(() => navigator.serviceWorker.ready);
    const lacking = () =>
      this.page.evaluate(
        (keys) =>
          keys.filter(
            (part) =>
              !Object.entries(localStorage).some(
                ([key, row]) =>
                  key.includes(part) &&
                  (/organisation|people/.test(key) || !row.includes('"storeId":null')),
              ),
          ),
        SHIFT_KEYS,
      );
    await expect.poll(lacking).toEqual([]);
    await this.page.context().setOffline(true);
  }

  goOnline() {
    return this.page.context().setOffline(false);
  }

  /** Closes the app and launches it again. */
  async restart() {
    await this.page.goto("/");
    return new HomePage(this.page).shown();
  }
}
