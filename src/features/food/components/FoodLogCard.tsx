import { router } from "expo-router";
import { FOOD_KIND_NAMES } from "@/domain/food/foodLimits";
import { isFoodFlag, type FoodLog } from "@/domain/food/foodLog";
import { useStoreClock } from "@/hooks/useStoreClock";
import { useNames } from "@/stores/chain";
import { useNow } from "@/stores/useDeviceStore";
import { usePreferencesStore } from "@/stores/usePreferencesStore";
import { Hint } from "@/ui/Hint";
import { ListCard } from "@/ui/ListCard";
import { Pill } from "@/ui/Pill";
import { batchText, foodBadge, foodTitle, lastNote } from "../foodWording";

type FoodLogCardProps = { log: FoodLog };

export function FoodLogCard({ log }: FoodLogCardProps) {
  const now = useNow();
  const nameOf = useNames();
  const unit = usePreferencesStore((preferences) => preferences.unit);
  const { zoneThen, momentText } = useStoreClock(log.storeId);
  const note = lastNote(log);
  return (
    <ListCard
      title={foodTitle(log)}
      detail={
        log.cooling
          ? batchText(log, unit, zoneThen(log.startedAt))
          : `${FOOD_KIND_NAMES[log.kind]} · ${momentText(log.startedAt)} · ${nameOf(log.userId)}`
      }
      tone={isFoodFlag(log) ? "bad" : "neutral"}
      trailing={<Pill {...foodBadge(log, now)} />}
      onPress={() => router.navigate(`/food/${log.id}`)}
    >
      {note ? <Hint>{`“${note}”`}</Hint> : null}
    </ListCard>
  );
}
