import { DAY, localInstant } from "@/domain/calendar";
import { seedChain } from "../../support/chain";

const timezone = "America/New_York";

/** An instant on the clock of a store from chainSince, from "2025-06-02 13:30". */
export const storeTime = (moment) => localInstant(...moment.split(" "), timezone);

/** A chain that began in the past, where the server leaves a phone's times alone. */
export async function chainSince(moment, options = {}) {
  const chain = await seedChain({ timezone, since: storeTime(moment), ...options });
  await chain.changeOrg({ plan: "pro", entitledUntil: Date.now() + DAY });
  return chain;
}

/** Signs in on a phone whose clock runs on from this moment. */
export async function signInAt(phone, person, moment) {
  await phone.page.clock.install({ time: storeTime(moment) });
  return phone.signInAs(person);
}
