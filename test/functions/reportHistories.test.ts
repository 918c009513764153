import { chunk, sortBy } from "es-toolkit/array";
import { getFirestore } from "firebase-admin/firestore";
import { expect, test, vi } from "vitest";
import { addDays, localDate, localInstant } from "@/domain/calendar";
import { firstSettings } from "@/domain/dated";
import { diceFor } from "../../dev/sample/history/dice";
import { loadReport } from "../../functions/src/reports/loadReport";
import { records, seedChain } from "../support/chain";
import { independentCount } from "../support/independentCount";
import { LINES, messyHistory, QUESTIONS } from "../support/messyHistory";
import { reportedFigures } from "../support/reportedFigures";
import { rebuildRollupsOf, settleRollups } from "../support/rollups";
import { redeliver, stored } from "../support/server";

function commit(writes) {
  const batch = getFirestore().batch();
  for (const [name, record] of writes) batch.set(records(name).doc(record.id), record);
  return batch.commit();
}

test.each(["America/New_York", "Asia/Kolkata", "Pacific/Auckland"])(
  "in %s, every figure equals a count of the raw records, whatever their order and repeats",
  async (timezone) => {
    const dice = diceFor("reports", timezone);
    const to = localDate(Date.now(), timezone);
    // Whole days, so that the seed gives the same history at any hour.
    const since = localInstant(addDays(to, -8), "00:00", timezone);
    const until = localInstant(to, "00:00", timezone);
    const chain = await seedChain({ timezone, since, presets: ["cooler"] });
    const { orgId } = chain;
    await chain.setTemplate(QUESTIONS);
    const templates = (await chain.all("checklistTemplates")).map((template) => ({
      ...template,
      ...firstSettings({ lines: LINES }, since),
    }));
    const settings = {
      org: await stored("organisations", orgId),
      stores: [chain.store],
      templates,
    };
    const history = messyHistory(dice, { ...chain, ...settings }, since, until);

    await commit(templates.map((template) => ["checklistTemplates", template]));
    for (const { collection, record } of history.changes) await commit([[collection, record]]);
    // The week as it stood before any phone had synced. From here on, only triggers leave marks.
    await rebuildRollupsOf(orgId);

    const drawn = history.batches.map((batch) => ({ batch, place: dice.between(0, 1) }));
    const shuffled = sortBy(drawn, ["place"]).map(({ batch }) => batch);
    for (const batches of chunk(shuffled, 20)) {
      await Promise.all([...batches.map(commit), settleRollups(orgId), settleRollups(orgId)]);
      for (const [[name, record]] of batches.slice(0, 4)) await redeliver(name, record);
    }

    const range = { from: addDays(to, -4), to };
    await vi.waitFor(
      async () => {
        const now = Date.now();
        await settleRollups(orgId, now);
        const report = await loadReport({ orgId, storeIds: null }, range, now);
        expect(reportedFigures(report)).toEqual(independentCount(history, QUESTIONS, range, now));
      },
      { timeout: 90_000, interval: 250 },
    );
  },
);
