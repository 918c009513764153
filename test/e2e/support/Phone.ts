import { expect } from "@playwright/test";
import { HomePage } from "../pages/HomePage";
import { Screen } from "../pages/Screen";
import { SignInPage } from "../pages/SignInPage";

const SHIFT_KEYS = [
  "/cache/organisation",
  "/cache/people",
  "/cache/equipment",
  "/cache/tempLogs",
  "/cache/checklistLogs",
  "/cache/checklistTemplates",
  "/templates/",
];

export const SERVICES = {
  auth: /identitytoolkit|securetoken/,
  functions: /\/api$/,
  database: /Firestore\/(Listen|Write)\//,
  writes: /Firestore\/Write\//,
};

/** Runs in the page. The emulator fails a query only by its rules, so their code 7 is read as 9. */
function readDenialsAsFaults() {
  const { fetch } = window;
  window.fetch = async (...request) => {
    const reply = await fetch(...request);
    if (!reply.url.includes("/Listen/")) return reply;
    let tail = "";
    const recode = new TransformStream({
      transform(piece, rest) {
        rest.enqueue((tail + piece).replace(/(?<="code": ?)7/g, "9").slice(tail.length));
        tail = (tail + piece).slice(-8);
      },
    });
    const text = reply.body.pipeThrough(new TextDecoderStream()).pipeThrough(recode);
    return new Response(text.pipeThrough(new TextEncoderStream()), reply);
  };
}

/** One device with Linewalk on it. */
export class Phone extends Screen {
  constructor(
    page,
    public crashes = [],
  ) {
    super(page);
    page.on("pageerror", (error) => this.crashes.push(error.stack ?? error.message));
  }

  async open(path = "/") {
    await this.page.goto(path);
    return new SignInPage(this.page);
  }

  async signInAs(person) {
    return (await this.open()).signIn(person.email);
  }

  /** The [key, row] pairs in storage whose key holds this part. */
  storedRows(part) {
    return this.page.evaluate(
      (wanted) => Object.entries(localStorage).filter(([key]) => key.includes(wanted)),
      part,
    );
  }

  /** Waits until the device holds the app and what a shift needs. */
  async holdsShift() {
    await this.page.evaluate(() => navigator.serviceWorker.ready);
    const lacking = () =>
      this.page.evaluate(
        (keys) =>
          keys.filter(
            (part) =>
              !Object.entries(localStorage).some(
                ([key, row]) =>
                  key.includes(part) &&
                  (/organisation|people|Templates/.test(key) || !row.includes('"storeId":null')),
              ),
          ),
        SHIFT_KEYS,
      );
    await expect.poll(lacking).toEqual([]);
  }

  async goOffline() {
    await this.holdsShift();
    await this.page.context().setOffline(true);
  }

  goOnline() {
    return this.page.context().setOffline(false);
  }

  /** Answers for these services while the device believes it is online. Resolves with the undo. */
  async intercept(services, answer) {
    const context = this.page.context();
    for (const service of services) await context.route(service, answer);
    return () => Promise.all(services.map((service) => context.unroute(service, answer)));
  }

  cutOff(...services) {
    return this.intercept(services, (route) => route.abort());
  }

  /** From the next launch, these collections' queries fail as if unindexed. Resolves with the undo. */
  async failQueries(...collections) {
    await this.page.addInitScript(readDenialsAsFaults);
    const named = new RegExp(`(?<=collectionId%22%3A%22)(${collections.join("|")})(?=%22)`, "g");
    return this.intercept([SERVICES.database], (route) =>
      route.continue({ postData: route.request().postData()?.replace(named, "unknown") }),
    );
  }

  /** Makes every write to storage fail, as on a full device. Resolves with the undo. */
  async fillStorage() {
    const free = await this.page.evaluateHandle(() => {
      const { setItem } = Storage.prototype;
      Storage.prototype.setItem = () => {
        throw new DOMException("The quota has been exceeded.", "QuotaExceededError");
      };
      return () => void (Storage.prototype.setItem = setItem);
    });
    return () => free.evaluate((undo) => undo());
  }

  /** Another tab of the same browser, with the same storage. */
  async newTab() {
    return new Phone(await this.page.context().newPage(), this.crashes);
  }

  /** Ends the app with no chance to tidy up, and resolves with the device, ready to restart. */
  async crash() {
    const devTools = await this.page.context().newCDPSession(this.page);
    await devTools.send("Emulation.setScriptExecutionDisabled", { value: true });
    const next = await this.newTab();
    await this.page.close();
    return next;
  }

  /** Closes the app and launches it again. */
  async restart() {
    await this.page.goto("/");
    return new HomePage(this.page).shown();
  }
}
