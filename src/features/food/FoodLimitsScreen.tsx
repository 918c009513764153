import { MINUTE } from "@/domain/calendar";
import { limitIn } from "@/domain/equipmentEditing";
import {
  editFoodLimits,
  FOOD_CODE_LIMITS,
  FOOD_KIND_NAMES,
  foodLimitsSchema,
  type FoodLimits,
} from "@/domain/food/foodLimits";
import { degreesText, parseReading, toCelsius } from "@/domain/temperature";
import { durationText } from "@/domain/wording";
import { adminOnly } from "@/features/settings/adminOnly";
import { NumberField } from "@/features/settings/components/NumberField";
import { SaveFooter } from "@/features/settings/components/SaveFooter";
import { useEditForm } from "@/features/settings/hooks/useEditForm";
import { AwaitingScreen } from "@/features/shell/AwaitingScreen";
import { callServer } from "@/services/callServer";
import { useFoodLimits, useFoodLimitsStore } from "@/stores/useFoodLogsStore";
import { prefer, usePreferencesStore } from "@/stores/usePreferencesStore";
import { Hint } from "@/ui/Hint";
import { PushedScreen } from "@/ui/PushedScreen";
import { Section } from "@/ui/Section";
import { UnitChips } from "@/ui/UnitChips";

const TITLE = "Food limits";

type Limit = keyof FoodLimits;

function LimitsForm() {
  const unit = usePreferencesStore((preferences) => preferences.unit);
  const { control, saving } = useEditForm(
    foodLimitsSchema,
    useFoodLimits(),
    (edit) => callServer(editFoodLimits, edit),
    "Food limits saved",
  );
  const inUnit = (celsius: number) => limitIn(unit, celsius);
  const degrees = (name: Limit, label: string, affects?: Limit) => (
    <NumberField
      control={control}
      name={name}
      affects={affects}
      takes="decimal"
      label={`${label} (°${unit})`}
      parse={(text) => toCelsius(parseReading(text) ?? NaN, unit)}
      show={(celsius) => String(inUnit(celsius))}
      hint={() => `US Food Code: ${degreesText(inUnit(FOOD_CODE_LIMITS[name]), unit)}`}
    />
  );
  const minutes = (name: Limit, label: string, affects?: Limit) => (
    <NumberField
      control={control}
      name={name}
      affects={affects}
      label={`${label} (minutes)`}
      parse={(text) => parseReading(text) ?? NaN}
      show={String}
      hint={() => `US Food Code: ${durationText(FOOD_CODE_LIMITS[name] * MINUTE)}`}
    />
  );
  return (
    <PushedScreen title={TITLE} footer={<SaveFooter label="Save limits" saving={saving} />}>
      <Hint>
        These start as the US Food Code’s, and your local rules may differ. A change applies in
        every store from now on. Past checks, and batches already cooling, keep their limits.
      </Hint>
      <UnitChips unit={unit} onChange={(chosen) => prefer({ unit: chosen })} />
      <Section title="Heat to at least">
        {degrees("poultry", FOOD_KIND_NAMES.poultry)}
        {degrees("groundMeat", FOOD_KIND_NAMES.groundMeat)}
        {degrees("wholeCuts", FOOD_KIND_NAMES.wholeCuts)}
        {degrees("reheating", FOOD_KIND_NAMES.reheating)}
      </Section>
      <Section title="Receive at no more than">
        {degrees("receiving", FOOD_KIND_NAMES.receiving)}
      </Section>
      <Section title="Cooling">
        {degrees("coolFrom", "The clock starts at", "coolFirst")}
        {degrees("coolFirst", "First down to", "coolFinal")}
        {minutes("firstMinutes", "Time for the first stage", "finalMinutes")}
        {degrees("coolFinal", "Then down to")}
        {minutes("finalMinutes", "Time in all")}
      </Section>
    </PushedScreen>
  );
}

export const FoodLimitsScreen = adminOnly(function LimitsLoader() {
  const loaded = useFoodLimitsStore((mirror) => mirror.syncedAt !== null);
  return loaded ? <LimitsForm /> : <AwaitingScreen title={TITLE} />;
});
