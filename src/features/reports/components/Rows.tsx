import { router } from "expo-router";
import { Pressable, View } from "react-native";
import type { ReportFilter } from "@/domain/reportFilter";
import { RANKINGS } from "@/domain/reports/ranking";
import { Hint } from "@/ui/Hint";
import { Text } from "@/ui/Text";
import { sortBy } from "../changeFilter";
import { VIEWS, type Row } from "../tables";
import { FigureButton, FigureGrid } from "./FigureButton";

const HEADING = "text-xs font-semibold text-gray-600";
const columnOf = ({ figures }: Row) => (figures.length > 5 ? "w-[13.5%]" : "w-[15%]");

type RowProps = { row: Row };

function RowTitle({ row: { id, title, detail, rank } }: RowProps) {
  const words = (
    <View className="shrink">
      <Text className="text-base font-semibold text-gray-900">{title}</Text>
      {detail ? <Hint>{detail}</Hint> : null}
    </View>
  );
  if (rank === undefined) return words;
  return (
    <Pressable
      role="button"
      aria-label={`${rank === null ? "Unranked" : `Rank ${rank}`}: ${title}`}
      onPress={() => router.navigate(`/stores/${id}`)}
      className="min-h-12 flex-row items-center gap-3 active:opacity-60"
    >
      <Text className="min-w-5 text-center text-lg font-bold text-gray-600">{rank ?? "–"}</Text>
      {words}
    </Pressable>
  );
}

type FilteredRowProps = RowProps & { filter: ReportFilter };

/** A row on a phone. Of the ranking's figures it shows the one that is sorted by. */
export function RowCard({ row, filter }: FilteredRowProps) {
  const figures = row.figures.filter(
    (_, column) => filter.view !== "ranking" || RANKINGS[column] === filter.sort,
  );
  const only = figures.length === 1 ? figures[0] : undefined;
  return (
    <View role="group" aria-label={row.title} className="gap-2 rounded-xl bg-gray-100 px-4 py-3">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <RowTitle row={row} />
        </View>
        {only && <FigureButton look="cell" figure={only} of={row.title} />}
      </View>
      {!only && <FigureGrid figures={figures} of={row.title} />}
    </View>
  );
}

export function TableRow({ row }: RowProps) {
  return (
    <View role="row" className="flex-row items-center border-b border-gray-200 px-3 py-2">
      <View role="rowheader" className="flex-1">
        <RowTitle row={row} />
      </View>
      {row.figures.map((figure) => (
        <View key={figure.label} role="cell" className={columnOf(row)}>
          <FigureButton look="cell" figure={figure} of={row.title} />
        </View>
      ))}
    </View>
  );
}

/** The headings over rows like this one. The ranking's sort it. */
export function TableHead({ row, filter }: FilteredRowProps) {
  return (
    <View role="row" className="mx-4 min-h-12 flex-row items-center rounded-lg bg-gray-100 px-3">
      <View role="columnheader" className="flex-1">
        <Text className={HEADING}>{VIEWS[filter.view].subject}</Text>
      </View>
      {row.figures.map(({ label }, column) => {
        const by = filter.view === "ranking" ? RANKINGS[column] : undefined;
        const sorted = by === filter.sort;
        return (
          <View key={label} role="columnheader" className={columnOf(row)}>
            {by ? (
              <Pressable
                role="button"
                aria-label={sorted ? `${label}, ${filter.first} first` : `Sort by ${label}`}
                onPress={() => sortBy(by, filter)}
                className="min-h-12 items-end justify-center active:opacity-60"
              >
                <Text className="text-right text-xs font-semibold text-blue-700">{label}</Text>
                {sorted && (
                  <Text className="text-xs text-gray-900">{`${filter.first} first ↓`}</Text>
                )}
              </Pressable>
            ) : (
              <Text className={`text-right ${HEADING}`}>{label}</Text>
            )}
          </View>
        );
      })}
    </View>
  );
}
