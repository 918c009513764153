import { partition, sortBy } from "es-toolkit/array";
import { router } from "expo-router";
import { DAY, localDate } from "@/domain/calendar";
import { awaitsReading, type FoodLog } from "@/domain/food/foodLog";
import type { Store } from "@/domain/store";
import { usePlanRefusal } from "@/stores/plan";
import { useNow } from "@/stores/useDeviceStore";
import { useKeptFoodLogs } from "@/stores/useFoodLogsStore";
import { Hint } from "@/ui/Hint";
import { Section } from "@/ui/Section";
import { FoodLogCard } from "./FoodLogCard";

type FoodSectionsProps = { store: Store };

const cardOf = (log: FoodLog) => <FoodLogCard key={log.id} log={log} />;

/** The batches that wait on someone, soonest first, and whatever else was read today, latest first. */
function useShiftFood({ id, timezone }: Store) {
  const now = useNow();
  const [waiting, settled] = partition(
    useKeptFoodLogs(id),
    (log) => awaitsReading(log) && log.target.at > now - DAY,
  );
  const today = localDate(now, timezone);
  const readToday = ({ readings }: FoodLog) =>
    readings.some(({ at }) => at > now - 2 * DAY && localDate(at, timezone) >= today);
  return {
    waiting: sortBy(waiting, [(log) => log.target.at]),
    settled: settled.filter(readToday).reverse(),
  };
}

export function FoodSections({ store }: FoodSectionsProps) {
  const { waiting, settled } = useShiftFood(store);
  const refusal = usePlanRefusal("write");
  const batches = [...waiting, ...settled.filter((log) => log.cooling)];
  const checks = settled.filter((log) => !log.cooling);
  const link = (label: string, href: "/food/batch" | "/food/check") =>
    refusal ? undefined : { label, onPress: () => router.navigate(href) };
  return (
    <>
      <Section title="Cooling" link={link("Start a batch", "/food/batch")}>
        {batches.length > 0 ? (
          batches.map(cardOf)
        ) : (
          <Hint>Start a batch when hot food begins to cool.</Hint>
        )}
      </Section>
      <Section title="Food checks" link={link("Check food", "/food/check")}>
        {checks.length > 0 ? (
          checks.map(cardOf)
        ) : (
          <Hint>Check food as it is cooked, reheated or delivered.</Hint>
        )}
      </Section>
    </>
  );
}

/** For Home, so that the next shift sees what the last one left cooling. */
export function CoolingNow({ store }: FoodSectionsProps) {
  const { waiting } = useShiftFood(store);
  return waiting.length > 0 ? <Section title="Cooling now">{waiting.map(cardOf)}</Section> : null;
}
