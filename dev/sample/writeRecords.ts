import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import type { CollectionName } from "@/domain/collections";
import type { User } from "@/domain/people";
import { markId, type RollupMark } from "@/domain/reports/rollupMark";
import { templateItemKey } from "@/domain/template";
import { writeClaims } from "../../functions/src/accounts/claims";
import { deleteAll, inBatches } from "../../functions/src/platform/writes";
import type { RecordLists, Setting } from "./history/setting";
import { seedAccount } from "./seeding";

type Documents = Partial<RecordLists<CollectionName> & { rollupMarks: RollupMark[] }>;

/** Writes one collection after another. Unless triggers are off, each record sets its own off. */
export async function writeRecords({ templateItems = [], rollupMarks = [], ...others }: Documents) {
  const write = <Item extends object>(name: string, items: Item[], idOf: (item: Item) => string) =>
    inBatches(items, (batch, item) => batch.set(getFirestore().doc(`${name}/${idOf(item)}`), item));
  await write("templateItems", templateItems, templateItemKey);
  for (const [name, records] of Object.entries<{ id: string }[]>(others))
    await write(name, records, ({ id }) => id);
  await write("rollupMarks", rollupMarks, markId);
}

async function eraseRecords(orgId: string): Promise<void> {
  for (const collection of await getFirestore().listCollections())
    await deleteAll(collection.where("orgId", "==", orgId));
}

/** Lets these people sign in with the sample password, in place of any account at their address. */
export async function writeAccounts(users: readonly User[]): Promise<void> {
  const taken = await getAuth().getUsers(users.map(({ email }) => ({ email })));
  await Promise.all(taken.users.map(({ uid }) => getAuth().deleteUser(uid)));
  await Promise.all(
    users.map((user) => seedAccount(user.email, user.id).then(() => writeClaims(user))),
  );
}

/**
 * The organisation is written last, so a chain that has one is whole. Whatever an interrupted
 * attempt left behind is erased first.
 */
export async function writeChain({ organisations, ...rest }: Documents & Setting): Promise<void> {
  await eraseRecords(organisations[0].id);
  await writeAccounts(rest.users);
  await writeRecords(rest);
  await writeRecords({ organisations });
}
