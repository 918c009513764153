import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { View } from "react-native";
import { addDays } from "@/domain/calendar";
import { DateTimeField } from "@/ui/DateTimeField";
import { FieldError } from "@/ui/FieldError";
import { IconButton } from "@/ui/IconButton";

type DayPickerProps = {
  date: string;
  today: string;
  problem: string | null;
  onChange: (date: string) => void;
};

export function DayPicker({ date, today, problem, onChange }: DayPickerProps) {
  return (
    <View className="gap-1">
      <View className="flex-row items-end gap-1">
        <View className="flex-1">
          <DateTimeField mode="date" label="Date" value={date} max={today} onChange={onChange} />
        </View>
        <IconButton
          icon={ChevronLeft}
          label="Previous day"
          onPress={() => onChange(problem ? today : addDays(date, -1))}
        />
        <IconButton
          icon={ChevronRight}
          label="Next day"
          disabled={problem !== null || date === today}
          onPress={() => onChange(addDays(date, 1))}
        />
      </View>
      <FieldError message={problem} />
    </View>
  );
}
