import { useEffect, useRef, useState } from "react";
import type { ScrollView } from "react-native";
import { Chip, ChipRow } from "@/ui/Chip";

/** Leaves some of the chip before in view. */
const LEAD_IN = 150;

type RoundChipsProps = {
  chips: { id: string; label: string }[];
  chosenId: string;
  onChoose: (id: string) => void;
};

export function RoundChips({ chips, chosenId, onChoose }: RoundChipsProps) {
  const scroller = useRef<ScrollView>(null);
  const [lefts, setLefts] = useState<Record<string, number>>({});
  const offset = Math.max(0, (lefts[chosenId] ?? 0) - LEAD_IN);
  useEffect(() => void scroller.current?.scrollTo({ x: offset }), [offset]);
  return (
    <ChipRow label="Round" scrolls scrollRef={scroller}>
      {chips.map(({ id, label }) => (
        <Chip
          key={id}
          label={label}
          selected={id === chosenId}
          onPress={() => onChoose(id)}
          onLayout={({ nativeEvent: { layout } }) =>
            setLefts((known) => ({ ...known, [id]: layout.x }))
          }
        />
      ))}
    </ChipRow>
  );
}
