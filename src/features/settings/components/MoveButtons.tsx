import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import { IconButton } from "@/ui/IconButton";

type MoveButtonsProps = {
  name: string;
  index: number;
  count: number;
  onMove: (from: number, to: number) => void;
};

export function MoveButtons({ name, index, count, onMove }: MoveButtonsProps) {
  return (
    <>
      <IconButton
        icon={ArrowUp}
        label={`Move up: ${name}`}
        disabled={index === 0}
        onPress={() => onMove(index, index - 1)}
      />
      <IconButton
        icon={ArrowDown}
        label={`Move down: ${name}`}
        disabled={index === count - 1}
        onPress={() => onMove(index, index + 1)}
      />
    </>
  );
}
