import { DAY, localClock, localInstant } from "@/domain/calendar";
import { seedChain } from "../../support/chain";

/** An instant on the seeded store's clock, from "2025-06-02 13:30". */
export const storeTime = (moment) => localInstant(...moment.split(" "), "America/New_York");

/** For a store on the real clock, whose day must outlast the test and any hour that it skips. */
export const zoneFarFromMidnight = () =>
  ["America/New_York", "Asia/Tokyo"].find((zone) => localClock(Date.now(), zone) < "22:00");

/** A chain that began in the past, where the server leaves a phone's times alone. */
export async function chainSince(moment, options = {}) {
  const chain = await seedChain({ since: storeTime(moment), ...options });
  await chain.changeOrg({ plan: "pro", entitledUntil: Date.now() + DAY });
  return chain;
}

/** Signs in on a phone whose clock runs on from this moment. */
export async function signInAt(phone, person, moment) {
  await phone.page.clock.install({ time: storeTime(moment) });
  return phone.signInAs(person);
}
