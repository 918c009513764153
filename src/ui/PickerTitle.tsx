import ChevronDown from "lucide-react-native/icons/chevron-down";
import { Pressable } from "react-native";
import { Text } from "./Text";
import { COLOURS } from "./theme";

type PickerTitleProps = {
  title: string;
  spokenLabel: string;
  /** The screen's own title, which is larger and fills its line. */
  main?: boolean;
  onPress: () => void;
};

/** A title that names what is shown, and opens a picker of the others. */
export function PickerTitle({ title, spokenLabel, main, onPress }: PickerTitleProps) {
  return (
    <Pressable
      role="button"
      aria-label={spokenLabel}
      onPress={() => onPress()}
      className={`-my-2 min-h-12 flex-row items-center gap-1 active:opacity-70 ${main ? "" : "max-w-full self-start"}`}
    >
      <Text
        numberOfLines={1}
        className={`shrink font-bold text-gray-900 ${main ? "text-2xl" : "text-xl"}`}
      >
        {title}
      </Text>
      <ChevronDown size={20} color={COLOURS.ink} />
    </Pressable>
  );
}
