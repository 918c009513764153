import { scaleLinear } from "d3-scale";
import { line, symbol, symbolCircle, symbolTriangle } from "d3-shape";
import { minBy } from "es-toolkit/array";
import { useRef, useState } from "react";
import { Platform, Pressable, View } from "react-native";
import Svg, { G, Line, Path, Rect, Text } from "react-native-svg";
import { COLOURS, TONES } from "./theme";

const MARGIN = { top: 12, right: 12, bottom: 26, left: 40 };
const LABEL = {
  fontSize: 12,
  fill: COLOURS.muted,
  fontFamily: Platform.select({ web: "system-ui, sans-serif" }),
};
const DOT = symbol(symbolCircle, 24)() ?? "";
const FLAG = symbol(symbolTriangle, 70)() ?? "";

interface ChartPoint {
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
  /** The vertical axis shows at least this, so that a small wobble does not look like a cliff. */
  ySpan?: Span;
  height?: number;
  /** Leads the eye across each gap with faint dashes, where most points stand alone. */
  bridgesGaps?: boolean;
  /** A tap picks the nearest point. Offer another way there for keyboards and screen readers. */
  onPick?: (point: ChartPoint) => void;
};

export function LineChart({
  summary,
  points,
  xSpan,
  xTicks,
  yText,
  bands = [],
  ySpan,
  height = 200,
  bridgesGaps,
  onPick,
}: LineChartProps) {
  const frame = useRef<View>(null);
  const [width, setWidth] = useState(0);
  const values = [
    ...points.flatMap((point) => point.y ?? []),
    ...bands.flatMap((band) => band.y),
    ...(ySpan ?? []),
  ];
  const drawn = points.filter((point) => point.y !== null);
  const right = width - MARGIN.right;
  const x = scaleLinear(xSpan, [MARGIN.left, right]).clamp(true);
  const y = scaleLinear(
    [Math.min(...values), Math.max(...values)],
    [height - MARGIN.bottom, MARGIN.top],
  ).nice(4);
  const trace = line<ChartPoint>(
    (point) => x(point.x),
    (point) => y(point.y ?? 0),
  ).defined((point) => point.y !== null);

  function pickAt(pageX: number) {
    frame.current?.measureInWindow((left) => {
      const nearest = minBy(drawn, (point) => Math.abs(left + x(point.x) - pageX));
      if (nearest) onPick?.(nearest);
    });
  }

  return (
    <View
      ref={frame}
      accessible
      role="img"
      aria-label={summary}
      style={{ height }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && values.length > 0 && (
        <Svg width={width} height={height}>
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
              y={height - 6}
              textAnchor={x(tick.x) > right - 12 ? "end" : "middle"}
            >
              {tick.label}
            </Text>
          ))}
          {bridgesGaps && (
            <Path
              d={trace(drawn) ?? ""}
              fill="none"
              stroke={COLOURS.accent}
              strokeOpacity={0.45}
              strokeDasharray="2 4"
            />
          )}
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
      {onPick && (
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={({ nativeEvent }) => pickAt(nativeEvent.pageX)}
          className="absolute inset-0 active:bg-white/40"
        />
      )}
    </View>
  );
}
