import { useState, type ReactNode } from "react";
import { Controller } from "react-hook-form";
import type { Edit } from "@/domain/edit";
import { equipmentDetailsSchema, limitIn, type EquipmentDetails } from "@/domain/equipmentEditing";
import { parseReading, toCelsius } from "@/domain/temperature";
import { MomentsField } from "@/features/settings/components/MomentsField";
import { NumberField } from "@/features/settings/components/NumberField";
import { SaveFooter } from "@/features/settings/components/SaveFooter";
import { useEditForm } from "@/features/settings/hooks/useEditForm";
import { usePreferencesStore } from "@/stores/usePreferencesStore";
import { FormField } from "@/ui/FormField";
import { Hint } from "@/ui/Hint";
import { PushedScreen } from "@/ui/PushedScreen";
import { Section } from "@/ui/Section";
import { UnitChips } from "@/ui/UnitChips";

type EquipmentFormProps = {
  title: string;
  piece: EquipmentDetails;
  onSave: (edit: Edit<EquipmentDetails>) => Promise<unknown>;
  children?: ReactNode;
};

export function EquipmentForm({ title, piece, onSave, children }: EquipmentFormProps) {
  const preferred = usePreferencesStore((preferences) => preferences.unit);
  const [unit, setUnit] = useState(preferred);
  const { control, saving } = useEditForm(equipmentDetailsSchema, piece, onSave, "Equipment saved");
  const inUnit = {
    show: (celsius: number) => String(limitIn(unit, celsius)),
    parse: (text: string) => toCelsius(parseReading(text) ?? NaN, unit),
  };
  return (
    <PushedScreen title={title} footer={<SaveFooter label="Save equipment" saving={saving} />}>
      <FormField control={control} name="name" label="Name" />
      <Section title="Safe range">
        <UnitChips unit={unit} onChange={setUnit} />
        <NumberField
          takes="signed"
          control={control}
          name="minC"
          affects="maxC"
          label={`Lowest (°${unit})`}
          {...inUnit}
        />
        <NumberField
          takes="signed"
          control={control}
          name="maxC"
          label={`Highest (°${unit})`}
          {...inUnit}
        />
        <Hint>A reading outside this range is flagged. Past readings keep their result.</Hint>
      </Section>
      <Section title="Check times">
        <Hint>In store time. Each check is due from an hour before to an hour after.</Hint>
        <Controller
          control={control}
          name="checkTimes"
          render={({ field, fieldState }) => (
            <MomentsField
              noun="check time"
              mode="time"
              value={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
      </Section>
      {children}
    </PushedScreen>
  );
}
