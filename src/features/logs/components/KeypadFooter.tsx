import { View } from "react-native";
import { Button } from "@/ui/Button";

type KeypadFooterProps = {
  saveLabel: string;
  save: { busy: boolean; run: () => void };
  /** Switches to or from an entry that has no number. */
  toggle?: { label: string; onPress: () => void };
};

export function KeypadFooter({ saveLabel, save, toggle }: KeypadFooterProps) {
  return (
    <View className="flex-row flex-wrap gap-2">
      {toggle && <Button variant="secondary" {...toggle} />}
      <Button
        className="shrink grow basis-32"
        label={saveLabel}
        busy={save.busy}
        onPress={save.run}
      />
    </View>
  );
}
