import { test as base, expect } from "@playwright/test";
import { seedChain } from "../../support/chain";
import { PHONE } from "../../support/chromium";
import { trackStreams } from "../../support/streams";
import { Phone } from "./Phone";

export { expect };

export const test = base.extend({
  chain: async ({ baseURL: _baseURL }, provide) => provide(await seedChain()),

  /** Outlives the contexts, so that no page is left to reconnect. */
  streams: [
    async ({ browser: _browser }, provide) => {
      const endings = [];
      const end = () => Promise.all(endings.map((ending) => ending()));
      await provide({ track: (context) => endings.push(trackStreams(context)), end });
      await end();
    },
    { auto: true },
  ],

  phone: async ({ page, streams }, provide) => {
    streams.track(page.context());
    const phone = new Phone(page);
    await provide(phone);
    expect(phone.crashes).toEqual([]);
  },

  /** Opens another device, with storage of its own. */
  anotherPhone: async ({ browser, baseURL, streams }, provide) => {
    const phones = [];
    await provide(async (options = {}) => {
      const context = await browser.newContext({ ...PHONE, baseURL, ...options });
      streams.track(context);
      phones.push(new Phone(await context.newPage()));
      return phones.at(-1);
    });
    await Promise.all(phones.map((phone) => phone.page.context().close()));
    expect(phones.flatMap((phone) => phone.crashes)).toEqual([]);
  },
});
