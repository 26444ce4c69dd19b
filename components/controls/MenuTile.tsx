import { Children, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { CORNER, SPACE } from '@/constants/theme';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { themedStyles } from '../theme/palette';
import { Touchable, type Action } from './Touchable';

/** A grey tile with an icon over its label, for a `MenuGrid`. */
export function MenuTile({ icon, label, onPress }: Required<Action>): ReactNode {
  const styles = useStyles();
  return (
    <Touchable label={label} onPress={onPress} style={styles.tile}>
      <Icon name={icon} size={28} />
      <Text variant="label" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

/** The room that a tile's longest word needs at the usual text size, with its share of the margins. */
const NARROWEST_COLUMN = 104;

/** Lays tiles out three across, or fewer when the text is large. */
export function MenuGrid({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const columns = Math.max(1, Math.min(3, Math.floor(width / (NARROWEST_COLUMN * fontScale))));
  const share = { width: `${Math.floor(10_000 / columns) / 100}%` } as const;
  return (
    <View style={styles.grid}>
      {Children.map(children, (tile) => (tile ? <View style={[styles.cell, share]}>{tile}</View> : null))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 84,
    paddingHorizontal: 2,
    paddingVertical: SPACE.sm,
    borderRadius: CORNER.tile,
    backgroundColor: palette.tile,
  },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACE.xs },
  cell: { padding: SPACE.xs },
}));
