import { union, without } from "es-toolkit/array";
import Plus from "lucide-react-native/icons/plus";
import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { View } from "react-native";
import { dateText } from "@/domain/calendar";
import { PAST_DATE } from "@/domain/storeEditing";
import { Button } from "@/ui/Button";
import { DateTimeField } from "@/ui/DateTimeField";
import { FieldError } from "@/ui/FieldError";
import { IconButton } from "@/ui/IconButton";
import { Sheet } from "@/ui/Sheet";
import { Text } from "@/ui/Text";

type MomentsFieldProps = {
  /** What one of them is called: "check time". */
  noun: string;
  mode: "date" | "time";
  value: string[];
  onChange: (value: string[]) => void;
  /** Earlier dates are neither shown nor accepted. */
  earliest?: string;
  error?: string;
};

/** A set of dates or times of day. */
export function MomentsField({
  noun,
  mode,
  value,
  onChange,
  earliest = "",
  error,
}: MomentsFieldProps) {
  const [adding, setAdding] = useState<{ moment: string; problem?: string } | null>(null);
  const shown = value.filter((moment) => moment >= earliest);
  const textOf = (moment: string) =>
    mode === "date" ? dateText(moment, "ddd, MMM D, YYYY") : moment;

  function add(moment: string) {
    if (moment === "") return setAdding({ moment, problem: `Choose a ${mode}.` });
    if (moment < earliest) return setAdding({ moment, problem: PAST_DATE });
    onChange(union(shown, [moment]).sort());
    setAdding(null);
  }
  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap gap-2">
        {shown.map((moment) => (
          <View
            key={moment}
            className="max-w-full flex-row items-center rounded-full bg-gray-100 pl-4"
          >
            <Text className="shrink text-sm font-medium text-gray-900">{textOf(moment)}</Text>
            <IconButton
              icon={X}
              label={`Remove ${textOf(moment)}`}
              onPress={() => onChange(without(shown, moment))}
            />
          </View>
        ))}
        <Button
          variant="link"
          icon={Plus}
          label={`Add a ${noun}`}
          onPress={() => setAdding({ moment: "" })}
        />
      </View>
      <FieldError message={error} />
      {adding && (
        <Sheet title={`Add a ${noun}`} onClose={() => setAdding(null)}>
          <View className="gap-4 p-4">
            <DateTimeField
              label={mode === "date" ? "Date" : "Time"}
              mode={mode}
              value={adding.moment}
              error={adding.problem}
              onChange={(moment) => setAdding({ moment })}
            />
            <Button label="Add" onPress={() => add(adding.moment)} />
          </View>
        </Sheet>
      )}
    </View>
  );
}
