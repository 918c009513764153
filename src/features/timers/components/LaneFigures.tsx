import { View } from "react-native";
import { LANE_NAMES, LANES, secondsText, timingFigures, type TimerSession } from "@/domain/timing";
import { grouped, percentText } from "@/domain/wording";
import { Text } from "@/ui/Text";

const COLUMNS = [
  "flex-[1.2]",
  "flex-[0.85] text-right",
  "flex-[1.1] text-right",
  "flex-[1.2] text-right",
];

function Row({ cells, heading }: { cells: string[]; heading?: boolean }) {
  return (
    <View role="row" className="flex-row gap-1">
      {cells.map((cell, column) => (
        <Text
          key={column}
          role={heading ? "columnheader" : "cell"}
          className={`${COLUMNS[column]} ${heading ? "text-xs text-gray-600" : "text-sm font-semibold text-gray-900"}`}
        >
          {cell}
        </Text>
      ))}
    </View>
  );
}

type LaneFiguresProps = { timings: TimerSession[] };

export function LaneFigures({ timings }: LaneFiguresProps) {
  return (
    <View role="table" aria-label="By lane" className="gap-3 rounded-xl border border-gray-200 p-4">
      <Row heading cells={["Lane", "Timed", "Average", "On target"]} />
      {LANES.map((lane) => {
        const figures = timingFigures(timings.filter((timing) => timing.lane === lane));
        const cells = figures
          ? [
              grouped(figures.count),
              secondsText(figures.averageSeconds),
              percentText(figures.withinTargetPct),
            ]
          : ["0", "–", "–"];
        return <Row key={lane} cells={[LANE_NAMES[lane], ...cells]} />;
      })}
    </View>
  );
}
