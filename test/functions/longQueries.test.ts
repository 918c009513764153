import { range } from "es-toolkit/math";
import { getFirestore } from "firebase-admin/firestore";
import { expect, onTestFinished, test } from "vitest";
import { attachBackend } from "@/lib/backend";
import { PAGE, watchRecords } from "@/services/recordReads";
import { writeRecords } from "../../dev/sample/writeRecords";
import { records, seedChain } from "../support/chain";
import { clientFor } from "../support/client";

test("a listener of more than one page keeps every record, through changes at the seam", async () => {
  const { orgId, admin, all } = await seedChain();
  // No trigger follows this collection, so thousands of them cost little.
  const version = (n) => ({ id: `${orgId}_${String(n).padStart(5, "0")}`, orgId });
  const expected = new Set((await all("templateVersions")).map(({ id }) => id));
  async function add(numbers) {
    for (const n of numbers) expected.add(version(n).id);
    await writeRecords({ templateVersions: numbers.map(version) });
  }
  await add(range(1000, 1100 + PAGE));

  let seen = [];
  attachBackend(await clientFor(admin));
  const stop = watchRecords(
    { collection: "templateVersions", orgId, limit: 3 * PAGE },
    { onRecords: (arrived) => (seen = arrived.map(({ id }) => id)) },
  );
  onTestFinished(() => {
    stop();
    const batch = getFirestore().batch();
    for (const id of expected) batch.delete(records("templateVersions").doc(id));
    return batch.commit();
  }, 120_000);
  const agrees = () =>
    expect
      .poll(() => [seen.length, new Set(seen.filter((id) => expected.has(id))).size], {
        timeout: 90_000,
      })
      .toEqual([expected.size, expected.size]);
  await agrees();

  // The two pages overlap here.
  const shared = version(5800).id;
  expected.delete(shared);
  await records("templateVersions").doc(shared).delete();
  await agrees();

  // The second page starts from this one.
  const anchor = [...expected].sort()[4499];
  expected.delete(anchor);
  await records("templateVersions").doc(anchor).delete();
  await add([1, 2, 3]);
  await agrees();
}, 240_000);
