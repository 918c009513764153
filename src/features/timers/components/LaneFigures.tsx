import { Text, View } from "react-native";
import { LANE_NAMES, LANES, secondsText, timingFigures, type TimerSession } from "@/domain/timing";
import { grouped, percentText } from "@/domain/wording";

function Row({ cells, heading }: { cells: string[]; heading?: boolean }) {
  return (
    <View role="row" className="flex-row gap-2">
      {cells.map((cell, column) => (
        <Text
          key={column}
          role={heading ? "columnheader" : "cell"}
          className={`${column === 0 ? "flex-[1.3]" : "flex-1 text-right"} ${heading ? "text-xs text-gray-600" : "text-sm font-semibold text-gray-900"}`}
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
