import { Children, createContext, use, type ReactNode } from 'react';
import { View } from 'react-native';
import { CORNER, LAYOUT, SPACE } from '@/constants/theme';
import { Touchable } from '../controls/Touchable';
import { themedStyles } from '../theme/palette';
import { Strong, Text } from './Text';

interface Props {
  label: string;
  value: string | number;
  unit?: string;
  detail?: string;
  alert?: boolean;
  onPress?: () => void;
}

const CompactContext = createContext(false);

/** A grey tile with one figure under its label. */
export function FigureTile({ label, value, unit, detail, alert, onPress }: Props): ReactNode {
  const styles = useStyles();
  const isCompact = use(CompactContext);
  const content = (
    <>
      <Text variant="detail" tone="muted">
        {label}
      </Text>
      <Text variant={isCompact ? 'heading' : 'title'} tone={alert ? 'alert' : 'ink'}>
        {value}
        {unit ? (
          <Text variant="detail" tone="muted">
            <Strong> {unit}</Strong>
          </Text>
        ) : null}
      </Text>
      {detail ? (
        <Text variant="caption" tone="muted">
          {detail}
        </Text>
      ) : null}
    </>
  );
  return onPress ? (
    <Touchable label={null} onPress={onPress} style={styles.tile}>
      {content}
    </Touchable>
  ) : (
    <View role="group" aria-label={label} style={styles.tile}>
      {content}
    </View>
  );
}

interface StripProps {
  /** Uses smaller figures and sizes tiles by their content, so that three long values share a row. */
  compact?: boolean;
  children: ReactNode;
}

/** Figure tiles side by side. A long figure widens its tile, and tiles wrap before a number breaks. */
export function FigureStrip({ compact = false, children }: StripProps): ReactNode {
  const styles = useStyles();
  const tiles = Children.toArray(children).length;
  const share = tiles === 2 || tiles === 4 ? styles.half : styles.third;
  return (
    <View style={styles.strip}>
      <CompactContext value={compact}>
        {Children.map(children, (tile) =>
          tile ? <View style={[styles.cell, !compact && share]}>{tile}</View> : null,
        )}
      </CompactContext>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  tile: {
    flexGrow: 1,
    paddingLeft: LAYOUT.inset,
    paddingRight: SPACE.sm,
    paddingVertical: 10,
    borderRadius: CORNER.box,
    backgroundColor: palette.tile,
  },
  strip: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACE.xs },
  cell: { flexGrow: 1, maxWidth: '100%', padding: SPACE.xs },
  half: { minWidth: '49.9%' },
  third: { minWidth: '33.3%' },
}));
