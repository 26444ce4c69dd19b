import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CORNER, SPACE } from '@/constants/theme';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { themedStyles } from '../theme/palette';
import { Touchable, type Action } from './Touchable';

/** Any larger, and the longest label leaves a small phone's header no room for its title. */
const MAX_FONT_SCALE = 1.1;

/** A slim outlined state for a page's header, inside a full-size touch area. */
export function StatusCapsule({
  icon,
  label,
  alert,
  onPress,
}: Required<Action> & { alert?: boolean }): ReactNode {
  const styles = useStyles();
  const tone = alert ? 'alert' : 'ink';
  return (
    <Touchable label={label} onPress={onPress} style={styles.target}>
      <View style={[styles.capsule, alert && styles.alert]}>
        <Icon name={icon} size={18} tone={tone} />
        <Text variant="badge" tone={tone} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  // The margin matches the blank around an icon button, so either lines up with the page's gutter.
  target: { justifyContent: 'center', marginRight: SPACE.md },
  capsule: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 34,
    paddingHorizontal: 11,
    borderRadius: CORNER.pill,
    borderWidth: 1,
    borderColor: palette.border,
  },
  alert: { borderColor: palette.alert },
}));
