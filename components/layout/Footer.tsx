import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LAYOUT, SIZE, SPACE } from '@/constants/theme';
import { FontScaleLimit } from '../display/fontScale';
import { themedStyles } from '../theme/palette';
import { frame } from './frame';

/** The height of a ruled footer with one row of buttons, without its bottom padding. */
export const SINGLE_ROW_FOOTER_HEIGHT = SIZE.control + 2 * SPACE.md + 1;

/** The room that the home bar needs beyond a footer's own padding. An open keyboard may cover it. */
export function useHomeBarRoom(): number {
  return Math.max(useSafeAreaInsets().bottom - SPACE.xs, SPACE.md);
}

interface Props {
  ruled?: boolean;
  paddingBottom: number;
  children: ReactNode;
}

/** The pinned actions at the foot of a page or sheet. */
export function Footer({ ruled = true, paddingBottom, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.footer, ruled && styles.ruled, { paddingBottom }]}>
      <View style={[frame.column, styles.actions]}>
        <FontScaleLimit>{children}</FontScaleLimit>
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  footer: { backgroundColor: palette.background },
  ruled: { borderTopWidth: 1, borderTopColor: palette.hairline },
  actions: { gap: SPACE.sm, paddingHorizontal: LAYOUT.gutter, paddingVertical: SPACE.md },
}));
