import { maxBy, minBy, uniq } from "es-toolkit/array";
import { View } from "react-native";
import { dateText } from "@/domain/calendar";
import { lineOf } from "@/domain/reportLine";
import { comparedIf } from "@/domain/reportRows";
import { forBoth } from "@/domain/reports/period";
import type { Report } from "@/domain/reports/report";
import type { Trend } from "@/domain/reports/trend";
import { CATEGORY_NAMES, type Category } from "@/domain/template";
import { counted, percentText } from "@/domain/wording";
import { Hint } from "@/ui/Hint";
import { LineChart } from "@/ui/LineChart";
import { faults, figureOf, rankedFigure, standing, type Figure } from "../figures";
import { useOpenRecords } from "../hooks/useOpenRecords";
import { Dropdown } from "./Dropdown";
import { FigureButton, FigureGrid } from "./FigureButton";

function lineInWords({ unit, steps }: ReturnType<typeof lineOf>): string {
  const scored = steps.flatMap(({ to, scorePct }) => (scorePct === null ? [] : { to, scorePct }));
  const when = unit === "day" ? "on" : "in the week to";
  const marks = Object.entries({
    First: scored[0],
    Latest: scored.at(-1),
    Lowest: minBy(scored, (point) => point.scorePct),
    Highest: maxBy(scored, (point) => point.scorePct),
  }).map(
    ([name, point]) =>
      point && `${name} ${percentText(point.scorePct)} ${when} ${dateText(point.to)}.`,
  );
  return `Chart of scores for ${scored.length} of ${counted(steps.length, unit)}. ${marks.join(" ")} Daily scores lists them all.`;
}

function totalsOf({ figures, days, overdueActions }: Report): Figure[] {
  const both = (pick: (period: typeof figures.current) => number | null) =>
    comparedIf(days.before.length > 0, forBoth(figures, pick));
  const [onTime, withinTarget, criticalFails, flags, missed] = [
    both((each) => each.logsOnTimePct),
    both((each) => each.speed?.withinTargetPct ?? null),
    both((each) => each.criticalFails),
    both((each) => each.flags),
    both((each) => each.checks.missed),
  ];
  return [
    rankedFigure("logsOnTime", onTime),
    rankedFigure("withinTarget", withinTarget),
    { ...rankedFigure("overdueActions", standing(overdueActions.length)), label: "Overdue now" },
    figureOf(faults("Critical fails"), criticalFails, { show: "criticalFails" }),
    figureOf(faults("Flags"), flags, { show: "flags" }),
    figureOf(faults("Missed checks"), missed, { show: "missedChecks" }),
  ];
}

type TrendCardProps = {
  report: Report;
  trend: Trend;
  category: Category | undefined;
  wide: boolean;
  onChooseCategory: () => void;
};

export function TrendCard({ report, trend, category, wide, onChooseCategory }: TrendCardProps) {
  const openRecords = useOpenRecords();
  const { points, scorePct } = trend;
  const line = lineOf(trend, category);
  const { steps } = line;
  const last = steps.length - 1;
  const inspections = points.flatMap((point) => point.inspections);
  const score = rankedFigure("score", scorePct, { category });
  return (
    <View
      role="group"
      aria-label="Score trend"
      className="gap-2 rounded-xl border border-gray-200 px-4 py-3"
    >
      <View className="flex-row flex-wrap items-start justify-between gap-x-2">
        <FigureButton
          look="headline"
          figure={{
            ...score,
            note:
              counted(inspections.length, "inspection") +
              (line.unit === "week" && !score.absent ? ", by week" : ""),
          }}
        />
        <Dropdown
          name="Category"
          value={category ? CATEGORY_NAMES[category].short : "Overall"}
          onPress={onChooseCategory}
        />
      </View>
      {score.absent ? (
        <Hint>The score line starts with the first inspection in the range.</Hint>
      ) : (
        <LineChart
          summary={lineInWords(line)}
          height={wide ? 240 : 120}
          points={steps.map((step, x) => ({ x, y: step.scorePct }))}
          bridgesGaps
          xSpan={[0, last]}
          xTicks={uniq([0, Math.floor(last / 2), last]).map((x) => ({
            x,
            label: dateText(steps[x]?.to ?? ""),
          }))}
          ySpan={[80, 100]}
          yText={String}
          onPick={({ x }) =>
            openRecords({
              show: "inspections",
              since: steps[x]?.from,
              until: steps[x]?.to,
              category,
            })
          }
        />
      )}
      <View className="border-t border-gray-200 pt-3">
        {/* A phone keeps to one line of totals, so that the worst store shows without scrolling. */}
        <FigureGrid figures={totalsOf(report).slice(0, wide ? undefined : 3)} />
      </View>
    </View>
  );
}
