import { CHECKLIST_KINDS } from "@/domain/checklist";
import { firstSettings } from "@/domain/dated";
import { DEFAULT_CHECK_TIMES, EQUIPMENT_PRESETS, newEquipment } from "@/domain/equipment";
import { LINES } from "../support/messyHistory";

const orgId = "grill";

/** A chain held in memory: a store in each of these timezones, each with one cooler. */
export function chainInMemory(timezones, since) {
  const stores = timezones.map((timezone, n) => ({
    ...{ id: `store${n + 1}`, orgId, name: `Store ${n + 1}`, code: `0${n + 1}` },
    ...{ startsAt: since, createdAt: since },
    ...firstSettings({ timezone, archived: false, closedWeekdays: [], closedDates: [] }, since),
  }));
  const cooler = { ...EQUIPMENT_PRESETS.cooler, checkTimes: DEFAULT_CHECK_TIMES, position: 0 };
  return {
    org: { id: orgId, orgId, plan: "pro", entitledUntil: Infinity, lapses: [] },
    stores,
    equipment: stores.map(({ id }) =>
      newEquipment({ ...cooler, id: `${id}-cooler`, orgId, storeId: id }, since),
    ),
    templates: CHECKLIST_KINDS.map((kind) => ({
      ...{ id: kind, orgId, kind },
      ...firstSettings({ lines: LINES }, since),
    })),
    manager: { id: "max", role: "manager" },
    inspector: { id: "ivy", role: "inspector" },
    ...{ tempLogs: [], checklistLogs: [], inspections: [], timerSessions: [], actions: [] },
  };
}
