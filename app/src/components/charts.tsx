import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  BarChart as KitBarChart,
  LineChart as KitLineChart,
  type CartesianChartTheme,
} from 'react-native-chart-kit/v2';
import { G, Line, Rect } from 'react-native-svg';
import { colors, fonts, fontSizes, radii, space, type ColorName } from '../constants/theme';
import { useLook } from '../hooks/useLook';
import { useWidth } from '../hooks/useWidth';
import { formatAmount } from '../i18n/format';
import { Inline } from './layout';
import { Text } from './Text';

type ChartProps = {
  /** What the chart shows, in a sentence, for those who cannot see it. */
  summary: string;
  height?: number;
  formatY?: (value: number) => string;
};

type FrameProps = Pick<ChartProps, 'summary' | 'height'> & {
  legend?: ReactNode;
  renderChart: (canvas: { width: number; height: number; theme: CartesianChartTheme }) => ReactNode;
};

const shortAmount = (value: number): string => formatAmount(value, 1);

const ChartFrame = ({ summary, height = 200, legend, renderChart }: FrameProps): ReactElement => {
  const [width, onLayout] = useWidth();
  const axisLabelSize = fontSizes.secondary * Math.min(useLook().scale, 1.3);
  const theme = {
    background: colors.card,
    plotBackground: colors.card,
    grid: colors.divider,
    axis: colors.divider,
    text: colors.secondary,
    mutedText: colors.secondary,
    typography: { fontFamily: fonts.regular, axisLabelSize },
  };
  return (
    <View style={styles.frame}>
      <View accessible role="img" aria-label={summary} onLayout={onLayout} style={{ height }}>
        <View aria-hidden style={styles.canvas}>
          {width > 0 && renderChart({ width, height, theme })}
        </View>
      </View>
      {legend}
    </View>
  );
};

export type ChartSeries = {
  label: string;
  color: ColorName;
  /** One for each of `xs`. `null` leaves a gap. */
  values: readonly (number | null)[];
  look?: 'line' | 'dashed' | 'dots';
};

type LineProps = ChartProps & {
  /** Numbers, such as instants, are placed to scale. Strings are spaced evenly. */
  xs: readonly (number | string)[];
  series: readonly ChartSeries[];
  formatX?: (x: number) => string;
  /** A shaded range, such as the usual one. */
  band?: { from: number; to: number; label: string };
  /** Level lines, such as a baseline. */
  levels?: readonly { value: number; label: string }[];
  yRange?: [number, number];
};

// With fewer points than this each is marked, or one between two gaps would not show.
const SPARSE = 32;

export const LineChart = ({
  xs,
  series,
  formatX = String,
  formatY = shortAmount,
  band,
  levels = [],
  yRange,
  ...frame
}: LineProps): ReactElement => {
  const rows = xs.map((x, index): Record<string, number | string | null> => ({
    x,
    ...Object.fromEntries(series.map(({ values }, key) => [key, values[index] ?? null])),
  }));
  const drawn = [
    ...series.flatMap(({ values }) => values),
    band?.from,
    band?.to,
    ...levels.map(({ value }) => value),
  ].filter((value) => value != null);
  const extent = {
    min: drawn.reduce((a, b) => Math.min(a, b), drawn[0] ?? 0),
    max: drawn.reduce((a, b) => Math.max(a, b), drawn[0] ?? 1),
    nice: true,
  };
  const keys = [
    ...(series.length > 1 ? series.map(({ label, color }) => ({ label, swatch: colors[color] })) : []),
    ...(band ? [{ label: band.label, swatch: colors.glassEdge }] : []),
  ];
  return (
    <ChartFrame
      {...frame}
      legend={keys.length > 0 && <Legend keys={keys} />}
      renderChart={(canvas) => (
        <KitLineChart
          {...canvas}
          data={rows}
          xKey="x"
          series={series.map(({ label, color, look }, key) => ({
            yKey: String(key),
            label,
            color: colors[color],
            strokeWidth: 2.5,
            strokeOpacity: look === 'dots' ? 0 : 1,
            strokeDasharray: look === 'dashed' ? [6, 6] : undefined,
            dot: { visible: look === 'dots' || xs.length < SPARSE, radius: 3, fill: colors[color], strokeWidth: 0 },
          }))}
          yDomain={yRange ?? extent}
          referenceBands={band && [{ y1: band.from, y2: band.to, color: colors.text, opacity: 0.12 }]}
          referenceLines={levels.map(({ value, label }) => ({
            y: value,
            label,
            color: colors.secondary,
            labelColor: colors.text,
            labelFontSize: fontSizes.secondary,
            strokeDasharray: [4, 4],
          }))}
          formatXLabel={(x) => (typeof x === 'number' ? formatX(x) : String(x))}
          formatYLabel={formatY}
          labelStrategy="skip"
          legend={false}
          showHorizontalGridLines
        />
      )}
    />
  );
};

type BarProps = ChartProps & {
  bars: readonly { label: string; value: number | null; color?: ColorName }[];
  color?: ColorName;
  /** Drawn as a tick across each bar. */
  target?: number;
};

export const BarChart = ({
  bars,
  color = 'action',
  target = 0,
  formatY = shortAmount,
  ...frame
}: BarProps): ReactElement => (
  <ChartFrame
    {...frame}
    renderChart={(canvas) => (
      <KitBarChart
        {...canvas}
        data={bars.map(({ value }, index) => ({ x: String(index), value }))}
        xKey="x"
        yKey="value"
        yDomain={{ min: 0, max: Math.max(target, ...bars.map(({ value }) => value ?? 0)) || 1, nice: true }}
        formatXLabel={(x) => bars[Number(x)]?.label ?? ''}
        formatYLabel={formatY}
        renderBar={({ bar }) => {
          const tick = bar.baselineY - (bar.height * target) / bar.value;
          return (
            <G key={bar.key}>
              <Rect
                x={bar.x}
                y={bar.y}
                width={bar.width}
                height={bar.height}
                rx={Math.min(6, bar.width / 2)}
                fill={colors[bars[bar.dataIndex]?.color ?? color]}
              />
              {target > 0 && bar.value > 0 && (
                <Line
                  x1={bar.x - 2}
                  x2={bar.x + bar.width + 2}
                  y1={tick}
                  y2={tick}
                  stroke={colors.text}
                  strokeWidth={2}
                />
              )}
            </G>
          );
        }}
      />
    )}
  />
);

const Legend = ({ keys }: { keys: { label: string; swatch: string }[] }): ReactElement => (
  <Inline wrap gap="md" style={styles.legend}>
    {keys.map(({ label, swatch }) => (
      <Inline key={label} gap="xs">
        <View style={[styles.swatch, { backgroundColor: swatch }]} />
        <Text variant="secondary">{label}</Text>
      </Inline>
    ))}
  </Inline>
);

const styles = StyleSheet.create({
  frame: { padding: space.sm, borderRadius: radii.sheet, backgroundColor: colors.card },
  canvas: { position: 'absolute' },
  legend: { padding: space.sm },
  swatch: { width: space.md, height: space.md, borderRadius: space.xs },
});
