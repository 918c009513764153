import { Controller } from "react-hook-form";
import type { Edit } from "@/domain/edit";
import { CATEGORIES, CATEGORY_NAMES } from "@/domain/template";
import { itemDetailsSchema, type ItemDetails } from "@/domain/templateEditing";
import { CheckRow } from "@/ui/CheckRow";
import { Chip, ChipRow } from "@/ui/Chip";
import { FormField } from "@/ui/FormField";
import { Hint } from "@/ui/Hint";
import { PushedScreen } from "@/ui/PushedScreen";
import { Section } from "@/ui/Section";
import { SENTENCE_INPUT } from "@/ui/TextField";
import { useEditForm } from "../hooks/useEditForm";
import { SaveFooter } from "./SaveFooter";

const CHOICES = [
  {
    name: "category",
    title: "Category",
    options: CATEGORIES.map((value) => ({ value, label: CATEGORY_NAMES[value].short })),
  },
  {
    name: "weight",
    title: "Weight",
    options: [1, 2, 3, 4, 5].map((value) => ({ value, label: String(value) })),
  },
] as const;

const SWITCHES = [
  { name: "required", label: "Required", detail: "Needs an answer before Submit." },
  { name: "critical", label: "Critical", detail: "A fail caps the grade at D." },
  { name: "active", label: "Active", detail: "Asked in new inspections." },
] as const;

type ItemFormProps = {
  title: string;
  item: ItemDetails;
  onSave: (edit: Edit<ItemDetails>) => Promise<unknown>;
};

export function ItemForm({ title, item, onSave }: ItemFormProps) {
  const { control, saving } = useEditForm(itemDetailsSchema, item, onSave, "Item saved");
  return (
    <PushedScreen title={title} footer={<SaveFooter label="Save item" saving={saving} />}>
      <FormField control={control} name="text" label="What to check" {...SENTENCE_INPUT} />
      {CHOICES.map(({ name, title: group, options }) => (
        <Section key={name} title={group}>
          <Controller
            control={control}
            name={name}
            render={({ field }) => (
              <ChipRow label={group}>
                {options.map(({ value, label }) => (
                  <Chip
                    key={value}
                    label={label}
                    selected={value === field.value}
                    onPress={() => field.onChange(value)}
                  />
                ))}
              </ChipRow>
            )}
          />
        </Section>
      ))}
      <Section title="Rules">
        {SWITCHES.map(({ name, ...words }) => (
          <Controller
            key={name}
            control={control}
            name={name}
            render={({ field }) => (
              <CheckRow
                {...words}
                checked={field.value}
                onPress={() => field.onChange(!field.value)}
              />
            )}
          />
        ))}
      </Section>
      <Hint>Inspections already begun or submitted keep the items that they started with.</Hint>
    </PushedScreen>
  );
}
