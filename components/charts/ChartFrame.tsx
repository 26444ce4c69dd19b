import { useDeferredValue, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { SPACE } from '@/constants/theme';
import { Decoration } from '../display/Decoration';
import { Text } from '../display/Text';
import { useColumnWidth } from '../layout/useColumnWidth';
import { themedStyles } from '../theme/palette';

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

/** Sizes and labels a chart. The plot updates in the background, so it does not delay a save's confirmation. */
export function ChartFrame({ summary, height, legend, children }: Props): ReactNode {
  const styles = useStyles();
  const [width, setWidth] = useState(useColumnWidth());
  const renderPlot = useDeferredValue(children);
  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
    >
      <Decoration style={[styles.plot, { height }]}>{renderPlot(width)}</Decoration>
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
