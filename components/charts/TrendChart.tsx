import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LineChart, type DataSet } from 'react-native-gifted-charts';
import { SPACE } from '@/constants/theme';
import { daysBetween, formatDay } from '@/src/records/days';
import { Text } from '../display/Text';
import { useCalendar } from '../inputs/Calendar';
import { themedStyles, usePalette } from '../theme/palette';
import { ChartFrame, plainNumber } from './ChartFrame';
import { dayTicks, placePoints, valueTicks, type PlacedPoint, type TrendPoint } from './trendLayout';

interface Props {
  /** What is plotted, with its unit. It opens the spoken summary. */
  label: string;
  points: readonly TrendPoint[];
  second?: readonly TrendPoint[];
  legend?: readonly [string, string];
  /** Breaks the line between readings that are further apart than this. */
  maxGapDays?: number;
  format?: (value: number) => string;
  height?: number;
}

const EDGE = 8;
const DATES_HEIGHT = 24;
const DATE_WIDTH = 64;
const DIGIT_WIDTH = 10;
const MOST_DOTS = 24;

/** The blank above the highest value, where the top of its dot falls. */
const PLOT_HEADROOM = 10;

/** Leaves gifted-charts to draw the marks alone. Its own axes cannot follow a time scale or the theme's type. */
const BARE_PLOT = {
  hideAxesAndRules: true,
  hideYAxisText: true,
  yAxisLabelWidth: 0,
  yAxisThickness: 0,
  xAxisThickness: 0,
  yAxisExtraHeight: PLOT_HEADROOM,
  endSpacing: 0,
  disableScroll: true,
  // Without this, a chart that is not animated still runs its timing loops for four seconds.
  animationDuration: 0,
} as const;

/** gifted-charts mounts three label views for each point of the first data set, even if labels are hidden. */
const HIDDEN_FIRST_SET: DataSet = { data: [{ x: 0, value: 0 }], color: 'transparent', hideDataPoints: true };

/** A line over a true time axis, with an optional second line in grey. It is absent with no readings. */
export function TrendChart({
  label,
  points,
  second,
  legend,
  maxGapDays,
  format = plainNumber,
  height = 120,
}: Props): ReactNode {
  const palette = usePalette();
  const styles = useStyles();
  const { today } = useCalendar();
  const known = byDay([...points, ...(second ?? [])]).flatMap(({ day, value }) =>
    value === null ? [] : [{ day, value }],
  );
  const first = known[0];
  const last = known.at(-1);
  if (!first || !last) return null;

  const values = known.map(({ value }) => value);
  const ticks = valueTicks(values);
  const floor = Math.min(...ticks);
  const range = Math.max(...ticks) - floor;
  const plotHeight = height - PLOT_HEADROOM - DATES_HEIGHT;
  const left = Math.max(...ticks.map((tick) => format(tick).length)) * DIGIT_WIDTH + SPACE.sm;
  const period = `${formatDay(first.day, today)} to ${formatDay(last.day, today)}`;
  const summary = `${label}, ${period}: lowest ${format(Math.min(...values))}, highest ${format(Math.max(...values))}`;

  const draw = (width: number): ReactNode => {
    const axis = { first: first.day, days: daysBetween(first.day, last.day), width: width - left - 2 * EDGE };
    const lines = [
      toLine(placePoints(byDay(second ?? []), axis, maxGapDays), floor, palette.comparison),
      toLine(placePoints(byDay(points), axis, maxGapDays), floor, palette.ink),
    ].filter((line) => line.data.length > 0);
    return (
      <>
        {ticks.map((tick) => (
          <View key={tick} style={[styles.tick, { top: plotHeight * (1 - (tick - floor) / range) }]}>
            <Text variant="axis" tone="muted" align="right" style={{ width: left - SPACE.sm }}>
              {format(tick)}
            </Text>
            <View style={styles.rule} />
          </View>
        ))}
        <View style={[styles.marks, { left }]}>
          <LineChart
            {...BARE_PLOT}
            dataSet={[HIDDEN_FIRST_SET, ...lines]}
            width={width - left}
            height={plotHeight}
            maxValue={range}
            initialSpacing={EDGE}
            xOffset={0}
            xScale={1}
            xAxisLabelTextStyle={styles.hidden}
            spacing={width / Math.max(...lines.map((line) => line.data.length))}
          />
        </View>
        {dayTicks(axis).map(({ x, label: date }) => (
          <Text
            key={x}
            variant="axis"
            tone="muted"
            align={x === axis.width ? 'right' : 'center'}
            style={[styles.date, { left: Math.min(left + EDGE + x - DATE_WIDTH / 2, width - DATE_WIDTH) }]}
          >
            {date}
          </Text>
        ))}
      </>
    );
  };

  return (
    <ChartFrame summary={summary} height={height} legend={legend}>
      {draw}
    </ChartFrame>
  );
}

function byDay(points: readonly TrendPoint[]): TrendPoint[] {
  return [...points].sort((a, b) => Number(a.day > b.day) - Number(a.day < b.day));
}

function toLine(points: PlacedPoint[], floor: number, color: string): DataSet {
  return {
    color,
    thickness: 2.5,
    dataPointsColor: color,
    dataPointsRadius: points.length > MOST_DOTS ? 1.5 : 4.5,
    data: points.map(({ x, value, joined }, index) => ({
      x,
      value: value - floor,
      // A reading with a gap on both sides has only its dot to show for it.
      hideDataPoint: points.length > MOST_DOTS && (joined || points[index + 1]?.joined),
    })),
    lineSegments: points.flatMap(({ joined }, index) =>
      index > 0 && !joined ? [{ startIndex: index - 1, endIndex: index, color: 'transparent' }] : [],
    ),
  };
}

const useStyles = themedStyles((palette) => ({
  tick: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 2 * PLOT_HEADROOM,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
  },
  rule: { flex: 1, height: 1, backgroundColor: palette.hairline },
  hidden: { display: 'none' },
  marks: { position: 'absolute', top: 1, right: 0 },
  date: { position: 'absolute', bottom: 2, width: DATE_WIDTH },
}));
