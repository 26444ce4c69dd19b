import { useDeferredValue, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { SPACE } from '@/constants/theme';
import { Decoration } from '../display/Decoration';
import { Text } from '../display/Text';
import { useColumnWidth } from '../layout/useColumnWidth';
import { themedStyles } from '../theme/palette';

/** The blank above the highest value, where the top of its dot falls. */
export const PLOT_HEADROOM = 10;

/** Leaves gifted-charts to draw the marks alone. Its own axes cannot follow a time scale or the theme's type. */
export const BARE_PLOT = {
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

/** Writes a value to at most two decimals. */
export function plainNumber(value: number): string {
  return String(Number(value.toFixed(2)));
}

interface Props {
  /** What a screen reader says in place of the picture. */
  summary: string;
  height: number;
  /** The names of the ink series and the grey one. */
  legend?: readonly [string, string];
  children: (width: number) => ReactNode;
}

/** Reserves a chart's area. The plot renders in the background, so it delays neither a screen nor a save. */
export function ChartFrame({ summary, height, legend, children }: Props): ReactNode {
  const styles = useStyles();
  const [width, setWidth] = useState(useColumnWidth());
  const renderPlot = useDeferredValue<Props['children'] | null>(children, null);
  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
    >
      <Decoration style={[styles.plot, { height }]}>{renderPlot?.(width)}</Decoration>
      {legend && (
        <View style={styles.legend}>
          {legend.map((name, index) => (
            <View key={name} style={styles.entry}>
              <View style={[styles.swatch, index > 0 && styles.second]} />
              <Text variant="axis" tone="muted">
                {name}
              </Text>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  plot: { overflow: 'hidden' },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACE.lg,
    paddingTop: SPACE.xs,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 10, height: 10, borderRadius: 3, backgroundColor: palette.ink },
  second: { backgroundColor: palette.comparison },
}));
