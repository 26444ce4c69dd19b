import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconAction, Text, themedStyles, type Action } from '@/components';
import { CORNER, SPACE } from '@/constants/theme';
import type { UnitSystem } from '@/src/records/measures';

import { calculateScaleBar } from './scale';

/** Apple and Google require their attribution, at the bottom of the tiles, to stay visible. */
const ATTRIBUTION_HEIGHT = 36;

interface ScaleBarProps {
  metersPerPixel: number;
  units: UnitSystem;
  isOverTiles: boolean;
}

export function ScaleBar({ metersPerPixel, units, isOverTiles }: ScaleBarProps): ReactNode {
  const styles = useStyles();
  const { label, width } = calculateScaleBar(metersPerPixel, units);
  return (
    <View style={[styles.scale, isOverTiles && styles.scaleOverTiles]}>
      <View style={[styles.bar, { width }]} />
      <Text variant="axis" tone="muted">
        {label}
      </Text>
    </View>
  );
}

interface MapButtonsProps {
  side: 'left' | 'right';
  actions: readonly ((Required<Action> & { disabled?: boolean }) | undefined)[];
}

export function MapButtons({ side, actions }: MapButtonsProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.buttons, styles[side]]}>
      {actions.map((action) => action && <IconAction key={action.label} {...action} />)}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  scale: {
    position: 'absolute',
    left: SPACE.md,
    bottom: SPACE.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.xs,
    borderRadius: SPACE.xs,
    backgroundColor: palette.tile,
    pointerEvents: 'none',
  },
  scaleOverTiles: { bottom: ATTRIBUTION_HEIGHT },
  bar: { height: 6, borderWidth: 1.5, borderTopWidth: 0, borderColor: palette.muted },
  buttons: {
    position: 'absolute',
    top: SPACE.sm,
    flexDirection: 'row',
    paddingHorizontal: SPACE.xs,
    borderRadius: CORNER.pill,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.background,
  },
  left: { left: SPACE.sm },
  right: { right: SPACE.sm },
}));
