import { scaleLinear } from "d3-scale";
import { line, symbol, symbolCircle, symbolTriangle } from "d3-shape";
import { useState } from "react";
import { Platform, View } from "react-native";
import Svg, { G, Line, Path, Rect, Text } from "react-native-svg";
import { COLOURS, TONES } from "./theme";

const HEIGHT = 200;
const MARGIN = { top: 12, right: 12, bottom: 26, left: 40 };
const LABEL = {
  fontSize: 12,
  fill: COLOURS.muted,
  fontFamily: Platform.select({ web: "system-ui, sans-serif" }),
};
const DOT = symbol(symbolCircle, 24)() ?? "";
const FLAG = symbol(symbolTriangle, 70)() ?? "";

export interface ChartPoint {
  x: number;
  /** Null breaks the line. */
  y: number | null;
  /** Drawn as a red triangle. */
  flagged?: boolean;
}

type Span = [from: number, to: number];

type LineChartProps = {
  /** What the chart shows, in words, for those who cannot see it. */
  summary: string;
  /** From left to right. */
  points: readonly ChartPoint[];
  xSpan: Span;
  xTicks: readonly { x: number; label: string }[];
  yText: (y: number) => string;
  /** Green areas behind the line. The vertical axis fits them and the points. */
  bands?: readonly { x: Span; y: Span }[];
};

export function LineChart({ summary, points, xSpan, xTicks, yText, bands = [] }: LineChartProps) {
  const [width, setWidth] = useState(0);
  const values = [...points.flatMap((point) => point.y ?? []), ...bands.flatMap((band) => band.y)];
  const right = width - MARGIN.right;
  const x = scaleLinear(xSpan, [MARGIN.left, right]).clamp(true);
  const y = scaleLinear(
    [Math.min(...values), Math.max(...values)],
    [HEIGHT - MARGIN.bottom, MARGIN.top],
  ).nice(4);
  const trace = line<ChartPoint>(
    (point) => x(point.x),
    (point) => y(point.y ?? 0),
  ).defined((point) => point.y !== null);

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      style={{ height: HEIGHT }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && values.length > 0 && (
        <Svg width={width} height={HEIGHT}>
          {bands.map((band, index) => (
            <Rect
              key={index}
              x={x(band.x[0])}
              y={y(band.y[1])}
              width={x(band.x[1]) - x(band.x[0])}
              height={y(band.y[0]) - y(band.y[1])}
              fill={TONES.good.icon}
              fillOpacity={0.14}
            />
          ))}
          {y.ticks(4).map((tick) => (
            <G key={tick}>
              <Line x1={MARGIN.left} x2={right} y1={y(tick)} y2={y(tick)} stroke={COLOURS.line} />
              <Text {...LABEL} x={MARGIN.left - 6} y={y(tick) + 4} textAnchor="end">
                {yText(tick)}
              </Text>
            </G>
          ))}
          {xTicks.map((tick) => (
            <Text
              {...LABEL}
              key={tick.x}
              x={x(tick.x)}
              y={HEIGHT - 6}
              textAnchor={x(tick.x) > right - 12 ? "end" : "middle"}
            >
              {tick.label}
            </Text>
          ))}
          <Path
            d={trace(points) ?? ""}
            fill="none"
            stroke={COLOURS.accent}
            strokeWidth={2}
            strokeLinejoin="round"
          />
          {points.map(
            (point, index) =>
              point.y !== null && (
                <Path
                  key={index}
                  d={point.flagged ? FLAG : DOT}
                  transform={`translate(${x(point.x)} ${y(point.y)})`}
                  fill={point.flagged ? TONES.bad.icon : COLOURS.accent}
                />
              ),
          )}
        </Svg>
      )}
    </View>
  );
}
