import type { Href } from "expo-router";
import { CHECKLIST_DEADLINES, CHECKLIST_NAMES } from "@/domain/checklist";
import { dutyStatus } from "@/domain/dueLogs";
import { FOOD_KIND_NAMES } from "@/domain/food/foodLimits";
import { foodReadingText, standingFoodReadings } from "@/domain/food/foodLog";
import type { ReplayRow } from "@/domain/replay";
import { breachText } from "@/domain/temperature";
import { readingText } from "@/domain/tempLog";
import { LANE_NAMES, LANES, secondsText, timingFigures } from "@/domain/timing";
import { counted, grouped, percentText } from "@/domain/wording";
import { foodBadge, foodTitle, lastNote } from "@/features/food/foodWording";
import { checklistBadge, dutyBadge, type Badge } from "@/features/logs/dutyBadge";
import { paceOf } from "@/features/timers/pace";
import { GRADE_TONES } from "@/ui/GradeBadge";

/** What a row of the timeline says, and where it leads. */
export interface RowCard {
  title: string;
  facts: (string | false | null | undefined)[];
  badge?: Badge | false;
  note?: string | null;
  href?: Href;
}

type Row<Kind> = Extract<ReplayRow, { kind: Kind }>;
type NameOf = (userId: string) => string;

function inspectionCard({ inspection }: Row<"inspections">, nameOf: NameOf): RowCard {
  const { id, scorePct, grade, criticalFail, failedItemIds } = inspection;
  return {
    title: scorePct === undefined ? "Inspection" : `Inspection · ${percentText(scorePct)}`,
    facts: [
      nameOf(inspection.inspectorId),
      failedItemIds && counted(failedItemIds.length, "failed item"),
      criticalFail && "critical fail",
    ],
    badge: grade && { label: `Grade ${grade}`, tone: GRADE_TONES[grade] },
    href: `/inspections/${id}`,
  };
}

function timingCard({ timing }: Row<"timings">, nameOf: NameOf): RowCard {
  return {
    title: `${LANE_NAMES[timing.lane]} · ${secondsText(timing.seconds)}`,
    facts: [nameOf(timing.userId), timing.estimated && "estimate"],
    badge: timing.overTarget && paceOf(true),
    note: timing.note,
    href: `/timings/${timing.id}`,
  };
}

function hourCard({ timings }: Row<"hour">): RowCard {
  const over = timings.filter((timing) => timing.overTarget).length;
  return {
    title: counted(timings.length, "timing"),
    facts: LANES.map((lane) => {
      const figures = timingFigures(timings.filter((timing) => timing.lane === lane));
      return figures && `${LANE_NAMES[lane]} average ${secondsText(figures.averageSeconds)}`;
    }),
    badge: over > 0 && { label: `${grouped(over)} over target`, tone: "warn" },
  };
}

function readingCard({ reading, check }: Row<"readings">, nameOf: NameOf, now: number): RowCard {
  const { readingC, outOfRange, replaced } = reading;
  const late = check && dutyStatus(check, now) === "doneLate";
  return {
    title: `${reading.equipmentName} · ${readingText(reading)}`,
    facts: [
      nameOf((replaced[0] ?? reading).userId),
      check && `${check.time} check${late ? ", late" : ""}`,
    ],
    badge: outOfRange && readingC !== null && { label: breachText(readingC, reading), tone: "bad" },
    href: `/readings/${reading.id}`,
  };
}

function foodCard({ log }: Row<"food">, nameOf: NameOf, now: number): RowCard {
  return {
    title: foodTitle(log),
    facts: [
      nameOf(log.userId),
      FOOD_KIND_NAMES[log.kind],
      log.cooling && standingFoodReadings(log.readings).map(foodReadingText).join(" → "),
    ],
    badge: foodBadge(log, now),
    note: lastNote(log),
    href: `/food/${log.id}`,
  };
}

function checklistCard({ checklist }: Row<"checklists">, nameOf: NameOf, now: number): RowCard {
  const { storeId, date, kind, items, completedBy } = checklist.log;
  return {
    title: `${CHECKLIST_NAMES[kind]} checklist`,
    facts: [
      completedBy && nameOf(completedBy),
      `${items.filter(({ done }) => done).length} of ${items.length}`,
      checklist.required && `due by ${CHECKLIST_DEADLINES[kind]}`,
    ],
    badge: checklistBadge(checklist, now, true),
    href: `/stores/${storeId}/checklists/${date}/${kind}`,
  };
}

function actionCard({ step }: Row<"actions">, nameOf: NameOf): RowCard {
  const { event, name, userId, refusal } = step;
  return {
    title: step.title,
    facts: [
      userId === null ? name : `${name} by ${nameOf(userId)}`,
      event.terms.assigneeId && `for ${nameOf(event.terms.assigneeId)}`,
      refusal,
    ],
    badge: refusal !== null && { label: "Not applied", tone: "warn" },
    note: event.note,
    href: `/actions/${event.actionId}`,
  };
}

function missedCard({ check }: Row<"missed">, now: number): RowCard {
  return {
    title: check.equipment.name,
    facts: [`No reading for the ${check.time} check`],
    badge: dutyBadge(check, now, true),
    href: `/history/${check.equipment.id}`,
  };
}

export function rowCard(row: ReplayRow, nameOf: NameOf, now: number): RowCard {
  switch (row.kind) {
    case "inspections":
      return inspectionCard(row, nameOf);
    case "timings":
      return timingCard(row, nameOf);
    case "hour":
      return hourCard(row);
    case "readings":
      return readingCard(row, nameOf, now);
    case "food":
      return foodCard(row, nameOf, now);
    case "checklists":
      return checklistCard(row, nameOf, now);
    case "actions":
      return actionCard(row, nameOf);
    case "missed":
      return missedCard(row, now);
  }
}
