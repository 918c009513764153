import { uniq } from "es-toolkit/array";
import { View } from "react-native";
import type { FoodKind } from "@/domain/food/foodLimits";
import { useKeptFoodLogs } from "@/stores/useFoodLogsStore";
import { Chip, ChipRow } from "@/ui/Chip";
import { TextField } from "@/ui/TextField";

const OFFERED = 6;

type FoodNameFieldProps = {
  storeId: string;
  kind: FoodKind;
  value: string;
  onChange: (food: string) => void;
  error: string | null | undefined;
};

/** A kitchen checks the same few foods all day, so the latest are one tap away. */
export function FoodNameField({ storeId, kind, value, onChange, error }: FoodNameFieldProps) {
  const earlier = useKeptFoodLogs(storeId).filter((log) => log.kind === kind);
  const recent = uniq(earlier.map((log) => log.food).reverse()).slice(0, OFFERED);
  return (
    <View className="gap-2">
      <TextField
        label="Food"
        returnKeyType="done"
        value={value}
        onChangeText={onChange}
        error={error}
      />
      {recent.length > 0 && value === "" && (
        <ChipRow scrolls role="group" label="Recent foods">
          {recent.map((food) => (
            <Chip
              key={food}
              role="button"
              label={food}
              selected={false}
              onPress={() => onChange(food)}
            />
          ))}
        </ChipRow>
      )}
    </View>
  );
}
