import { xor } from "es-toolkit/array";
import { EQUIPMENT_PRESETS, PRESET_IDS, type PresetId } from "@/domain/equipment";
import { limitsText } from "@/domain/temperature";
import { usePreferencesStore } from "@/stores/usePreferencesStore";
import { CheckRow } from "@/ui/CheckRow";
import { Section } from "@/ui/Section";

type PresetChecksProps = { value: PresetId[]; onChange: (presets: PresetId[]) => void };

export function PresetChecks({ value, onChange }: PresetChecksProps) {
  const unit = usePreferencesStore((preferences) => preferences.unit);
  return (
    <Section title="Equipment to check">
      {PRESET_IDS.map((id) => (
        <CheckRow
          key={id}
          label={EQUIPMENT_PRESETS[id].name}
          detail={limitsText(EQUIPMENT_PRESETS[id], unit)}
          checked={value.includes(id)}
          onPress={() => onChange(xor(value, [id]))}
        />
      ))}
    </Section>
  );
}
