import { HOUR, localDate, MINUTE } from "@/domain/calendar";
import { foldFoodLog, foodLogAt } from "@/domain/food/foodFold";
import { FOOD_CODE_LIMITS, termsFor, type FoodKind } from "@/domain/food/foodLimits";
import type { FoodLog, FoodReading } from "@/domain/food/foodLog";
import type { OpenDay, Scene } from "./scene";

const DAYS = 7;

type Probe = [minutesIn: number, fahrenheit: number | null, note?: string];

/** The crew take turns, so a batch passes from one person to another. */
function probed(
  scene: Scene,
  kind: FoodKind,
  food: string,
  from: number,
  ...probes: Probe[]
): FoodReading[] {
  const { crewIds, store, story, now } = scene;
  const stampOf = (index: number, at: number) => {
    const userId = crewIds[(index + 1) % crewIds.length] ?? scene.idOf(story.manager);
    return scene.stamp(userId, localDate(at, store.timezone), at, `${food} ${index}`);
  };
  return probes
    .map(([minutesIn, enteredValue, note = null], index) => {
      const at = from + minutesIn * MINUTE;
      return {
        ...stampOf(index, at),
        ...termsFor(kind, FOOD_CODE_LIMITS),
        logId: stampOf(0, from).id,
        food,
        at,
        enteredValue,
        enteredUnit: "F" as const,
        note,
        correctsId: null,
      };
    })
    .filter(({ at }) => at <= now);
}

function foodOn(scene: Scene, day: OpenDay): FoodReading[][] {
  const { whole } = scene.dice("food", day.daysAgo);
  const around = (clock: string) => day.instantOf(clock) + whole(0, 20) * MINUTE;
  const goesWrong = (daysAgo: number) => scene.story.hasFoodTrouble && day.daysAgo === daysAgo;
  const chicken: Probe = goesWrong(3) ? [0, 158, "Kept cooking"] : [0, whole(167, 181)];
  const cooling: Probe[] = goesWrong(2)
    ? [
        [95, 88],
        [130, 79, "Discarded"],
      ]
    : [
        [whole(85, 110), whole(60, 69)],
        [whole(270, 330), whole(37, 40)],
      ];
  return [
    probed(scene, "receiving", "Dairy delivery", around("08:30"), [0, whole(35, 40)]),
    probed(scene, "poultry", "Fried chicken", around("11:20"), chicken),
    probed(scene, "cooling", "Sausage gravy", around("10:40"), [0, whole(135, 150)], ...cooling),
  ];
}

export function foodOf(scene: Scene) {
  const { days, story, now } = scene;
  const histories = days
    .filter(({ daysAgo }) => daysAgo < DAYS)
    .flatMap((day) => foodOn(scene, day));
  if (story.hasFoodTrouble)
    histories.push(
      probed(scene, "cooling", "Chili, 2 pans", now - 1.25 * HOUR, [0, 138], [50, 96]),
    );
  const foodLogs = histories.flatMap((readings): FoodLog[] => {
    const folded = foldFoodLog(readings);
    if (!folded) return [];
    const log = foodLogAt(folded, now);
    return [log.status === "cooling" ? { ...log, reviewAt: log.target.at + 1 } : log];
  });
  return { foodReadings: histories.flat(), foodLogs };
}

export const foodFix = ({ cooling }: FoodLog) =>
  cooling
    ? "Bought shallow pans and an ice wand, and showed both shifts."
    : "Reset the fryer’s timer.";
