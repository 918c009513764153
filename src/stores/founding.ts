import { createOrganisation, type Founding } from "@/domain/account";
import { DEVICE, openShelf } from "@/lib/deviceStorage";
import { callServer } from "@/services/callServer";

interface PendingFounding {
  email: string;
  founding: Founding;
  /** The address turned out to be invited, so what was typed only fills the set-up form. */
  setAside?: boolean;
}

// Kept from before the account is made, so that a sign-up cut off halfway finishes at the next launch.
const shelf = openShelf<PendingFounding>(DEVICE, "founding");

export const planFounding = (email: string, founding: Founding) =>
  shelf.write("pending", { email, founding });

export async function plannedFounding(email: string): Promise<Founding | null> {
  const pending = await shelf.read("pending");
  return pending?.email === email ? pending.founding : null;
}

export async function forgetFounding(email: string): Promise<void> {
  if (await plannedFounding(email)) await shelf.remove(["pending"]);
}

/** Creates the organisation that this address set out to found. False if none was created. */
export async function finishFounding(email: string): Promise<boolean> {
  const pending = await shelf.read("pending");
  if (pending?.email !== email || pending.setAside) return false;
  const { orgId } = await callServer(createOrganisation, pending.founding);
  if (orgId === null) await shelf.write("pending", { ...pending, setAside: true });
  return orgId !== null;
}
