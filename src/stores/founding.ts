import { createOrganisation, type Founding } from "@/domain/account";
import { DEVICE, openShelf } from "@/lib/deviceStorage";
import { callServer } from "@/services/callServer";

// Kept from before the account is made, so that a sign-up cut off halfway finishes at the next launch.
const shelf = openShelf<{ email: string; founding: Founding }>(DEVICE, "founding");

export const planFounding = (email: string, founding: Founding) =>
  shelf.write("pending", { email, founding });

export async function plannedFounding(email: string): Promise<Founding | null> {
  const pending = await shelf.read("pending");
  return pending?.email === email ? pending.founding : null;
}

export async function forgetFounding(email: string): Promise<void> {
  if (await plannedFounding(email)) await shelf.remove(["pending"]);
}

/** Creates the organisation that this address set out to found. False if there is none. */
export async function finishFounding(email: string): Promise<boolean> {
  const founding = await plannedFounding(email);
  if (founding) await callServer(createOrganisation, founding);
  return founding !== null;
}
