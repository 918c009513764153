import { useState, type ReactNode } from "react";
import { View } from "react-native";
import {
  BINDER_PART_NAMES,
  BINDER_PARTS,
  entriesIn,
  type Binder,
  type BinderPart,
} from "@/domain/binder/binder";
import { caveatsOf, completenessText, dayHeading, emptyDayText } from "@/domain/binder/binderText";
import type { BinderEntry } from "@/domain/binder/entry";
import { grouped } from "@/domain/wording";
import { CardList } from "@/ui/CardList";
import { Chip, ChipRow } from "@/ui/Chip";
import { Hint } from "@/ui/Hint";
import { Section } from "@/ui/Section";
import { Text } from "@/ui/Text";
import { TONES } from "@/ui/theme";
import { BinderLine } from "./BinderLine";

type Row = BinderEntry | { kind: "day"; id: string; empty: boolean };

function rowsOf({ days }: Binder, part: BinderPart | null): Row[] {
  return days.flatMap(({ date, entries }): Row[] => {
    const shown = part ? entries.filter(BINDER_PARTS[part]) : entries;
    const empty = shown.length === 0;
    return part && empty ? [] : [{ kind: "day", id: date, empty }, ...shown];
  });
}

type BinderListProps = { binder: Binder; heading: ReactNode };

export function BinderList({ binder, heading }: BinderListProps) {
  const [part, setPart] = useState<BinderPart | null>(null);
  const tone = TONES[binder.coverage.from > binder.range.from ? "warn" : "info"];
  return (
    <CardList
      tabIndex={0}
      data={rowsOf(binder, part)}
      getItemType={(row) => row.kind}
      renderItem={({ item }) =>
        item.kind === "day" ? (
          <View className="pt-3">
            <Text role="heading" aria-level={2} className="text-lg font-semibold text-gray-900">
              {dayHeading(item.id)}
            </Text>
            {item.empty && <Hint>{emptyDayText(binder, item.id)}</Hint>}
          </View>
        ) : (
          <BinderLine binder={binder} entry={item} />
        )
      }
      ListEmptyComponent={<Hint>There are none in these days.</Hint>}
      ListFooterComponent={
        <>
          {(part === null || part === "Checklists") &&
            binder.forms.map(({ title, lines }) => (
              <View key={title} className="pt-4">
                <Section title={title}>
                  {lines.map((line, index) => (
                    <Hint key={index}>{line}</Hint>
                  ))}
                </Section>
              </View>
            ))}
        </>
      }
      ListHeaderComponent={
        <View className="gap-3 pb-2">
          {heading}
          <View role="status" className={`gap-1 rounded-xl px-4 py-3 ${tone.card}`}>
            <Text className={`text-base font-semibold ${tone.text}`}>
              {completenessText(binder)}
            </Text>
            <Hint>{caveatsOf(binder).join(" ")}</Hint>
          </View>
          <ChipRow label="Show" scrolls>
            <Chip label="All" selected={part === null} onPress={() => setPart(null)} />
            {BINDER_PART_NAMES.map((name) => (
              <Chip
                key={name}
                label={`${name} · ${grouped(entriesIn(binder, name).length)}`}
                selected={part === name}
                onPress={() => setPart(name)}
              />
            ))}
          </ChipRow>
        </View>
      }
    />
  );
}
