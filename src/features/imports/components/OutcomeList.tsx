import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { OUTCOMES, type Outcome, type PreviewEntry } from "@/domain/imports/preview";
import { grouped } from "@/domain/wording";
import { CardList } from "@/ui/CardList";
import { Chip, ChipRow } from "@/ui/Chip";
import { ListCard } from "@/ui/ListCard";
import type { Tone } from "@/ui/theme";

const LOOKS: Record<Outcome, { label: string; tone: Tone }> = {
  refused: { label: "Refused", tone: "bad" },
  added: { label: "Added", tone: "good" },
  changed: { label: "Changed", tone: "info" },
  retired: { label: "Made inactive", tone: "warn" },
  unchanged: { label: "Unchanged", tone: "neutral" },
};

export const withOutcome = (entries: readonly PreviewEntry[], ...outcomes: Outcome[]) =>
  entries.filter(({ outcome }) => outcomes.includes(outcome));

type OutcomeListProps = { entries: readonly PreviewEntry[]; children: ReactNode };

/** The rows of an import, with a tab for each outcome, below `children`. */
export function OutcomeList({ entries, children }: OutcomeListProps) {
  const [chosen, setChosen] = useState<Outcome | null>(null);
  const tabs = OUTCOMES.map((outcome) => ({ outcome, rows: withOutcome(entries, outcome) })).filter(
    ({ rows }) => rows.length > 0,
  );
  const shown = tabs.find(({ outcome }) => outcome === chosen) ?? tabs[0];
  const header = (
    <View className="gap-3 pb-3">
      {children}
      {shown && (
        <ChipRow label="Rows to show" role="tablist">
          {tabs.map(({ outcome, rows }) => (
            <Chip
              key={outcome}
              role="tab"
              label={`${LOOKS[outcome].label} · ${grouped(rows.length)}`}
              selected={outcome === shown.outcome}
              onPress={() => setChosen(outcome)}
            />
          ))}
        </ChipRow>
      )}
    </View>
  );
  return (
    <CardList
      data={shown?.rows ?? []}
      ListHeaderComponent={header}
      renderItem={({ item: { title, detail, outcome } }) => (
        <ListCard title={title} detail={detail} tone={LOOKS[outcome].tone} />
      )}
    />
  );
}
