import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { CHECK_KINDS, FOOD_KIND_NAMES, termsFor, type FoodKind } from "@/domain/food/foodLimits";
import { foodLimitText, foodReadingText, standingFoodReadings } from "@/domain/food/foodLog";
import { AwaitingScreen } from "@/features/shell/AwaitingScreen";
import { NOT_FOUND } from "@/hooks/useLiveRecords";
import { useOnceFound } from "@/hooks/useOnceFound";
import { useOpeningStore } from "@/hooks/useOpeningStore";
import { useStoreById } from "@/stores/chain";
import { useFoodLimits } from "@/stores/useFoodLogsStore";
import { usePreferencesStore } from "@/stores/usePreferencesStore";
import { ChoiceChips } from "@/ui/ChoiceChips";
import { Hint } from "@/ui/Hint";
import { FoodForm } from "./components/FoodForm";
import { useRouteFoodLog } from "./hooks/useRouteFoodLog";

export function FoodCheckScreen() {
  const { store, error } = useOpeningStore();
  const limits = useFoodLimits();
  const [kind, setKind] = useState<FoodKind>("poultry");
  if (!store) return <AwaitingScreen title="Food check" error={error} />;
  return (
    <FoodForm
      onKind={setKind}
      title="Food check"
      saveLabel="Save"
      store={store}
      purpose={{ kind, limits }}
    >
      <ChoiceChips
        label="Kind of check"
        choices={CHECK_KINDS}
        nameOf={(each) => FOOD_KIND_NAMES[each]}
        value={kind}
        onChange={setKind}
      />
    </FoodForm>
  );
}

export function NewBatchScreen() {
  const { store, error } = useOpeningStore();
  const limits = useFoodLimits();
  const unit = usePreferencesStore((preferences) => preferences.unit);
  if (!store) return <AwaitingScreen title="New batch" error={error} />;
  return (
    <FoodForm
      title="New batch"
      saveLabel="Start cooling"
      store={store}
      purpose={{ kind: "cooling", limits }}
    >
      <Hint>{`It must be ${foodLimitText(termsFor("cooling", limits), unit)}.`}</Hint>
    </FoodForm>
  );
}

/** Another reading of a batch or, with `corrects`, a correction. */
export function FoodReadingScreen() {
  const { corrects = null } = useLocalSearchParams<{ corrects?: string }>();
  const { error, ...found } = useRouteFoodLog();
  const log = useOnceFound(found.log);
  const store = useOnceFound(useStoreById(log?.storeId));
  if (!log || !store) return <AwaitingScreen title="Food" error={error} />;
  const wrong = standingFoodReadings(log.readings).find(({ original }) => original.id === corrects);
  if (corrects ? !wrong : !log.cooling) return <AwaitingScreen title="Food" error={NOT_FOUND} />;
  return (
    <FoodForm
      title={log.food}
      saveLabel={wrong ? "Save correction" : "Save"}
      store={store}
      purpose={{ log, correctsId: wrong?.original.id ?? null }}
    >
      {wrong && <Hint>{`In place of: ${foodReadingText(wrong)}`}</Hint>}
    </FoodForm>
  );
}
