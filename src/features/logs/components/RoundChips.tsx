import { Chip, ChipRow } from "@/ui/Chip";

type RoundChipsProps = {
  chips: { id: string; label: string }[];
  chosenId: string;
  onChoose: (id: string) => void;
};

export function RoundChips({ chips, chosenId, onChoose }: RoundChipsProps) {
  return (
    <ChipRow label="Round" scrolls>
      {chips.map(({ id, label }) => (
        <Chip key={id} label={label} selected={id === chosenId} onPress={() => onChoose(id)} />
      ))}
    </ChipRow>
  );
}
