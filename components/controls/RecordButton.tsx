import type { ReactNode } from 'react';
import { CORNER, LAYOUT, SIZE, SPACE } from '@/constants/theme';
import { Icon } from '../display/Icon';
import { themedStyles } from '../theme/palette';
import { Touchable } from './Touchable';

/** The room to leave under a tab's content, so that its last line scrolls clear of the "+". */
export const RECORD_CLEARANCE = LAYOUT.inset + SIZE.record + SPACE.sm;

/** The black "+", floating at the bottom right of its parent, above whatever takes up `bottom`. */
export function RecordButton({ bottom = 0, onPress }: { bottom?: number; onPress: () => void }): ReactNode {
  const styles = useStyles();
  return (
    <Touchable label="Record" onPress={onPress} style={[styles.button, { bottom: bottom + LAYOUT.inset }]}>
      <Icon name="plus" size={32} tone="inverse" />
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  button: {
    position: 'absolute',
    right: LAYOUT.gutter,
    width: SIZE.record,
    height: SIZE.record,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.pill,
    backgroundColor: palette.ink,
    boxShadow: '0 4px 12px rgba(0, 0, 0, 0.25)',
  },
}));
