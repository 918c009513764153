import { test as base, expect } from "@playwright/test";
import { seedChain } from "../../support/chain";
import { PHONE } from "../../support/chromium";
import { Phone } from "./Phone";

export { expect };

export const test = base.extend({
  chainOptions: [{}, { option: true }],
  chain: async ({ chainOptions }, provide) => provide(await seedChain(chainOptions)),

  phone: async ({ page }, provide) => {
    const phone = new Phone(page);
    await provide(phone);
    expect(phone.crashes).toEqual([]);
  },

  /** Opens another device, with storage of its own. */
  anotherPhone: async ({ browser, baseURL }, provide) => {
    const phones = [];
    await provide(async (options = {}) => {
      const context = await browser.newContext({ ...PHONE, baseURL, ...options });
      phones.push(new Phone(await context.newPage()));
      return phones.at(-1);
    });
    await Promise.all(phones.map((phone) => phone.page.context().close()));
    expect(phones.flatMap((phone) => phone.crashes)).toEqual([]);
  },
});
