import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CORNER, LAYOUT, SPACE } from '@/constants/theme';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { themedStyles } from '../theme/palette';
import { Touchable, type Action } from './Touchable';

/** The black card that leads to a page's biggest job. */
export function FeatureButton({
  icon,
  label,
  detail,
  onPress,
}: Required<Action> & { detail: string }): ReactNode {
  const styles = useStyles();
  return (
    <Touchable label={label} accessibilityHint={detail} onPress={onPress} style={styles.card}>
      <Icon name={icon} tone="inverse" />
      <View style={styles.words}>
        <Text variant="strong" tone="inverse">
          {label}
        </Text>
        <Text variant="detail" tone="inverse">
          {detail}
        </Text>
      </View>
      <Icon name="chevron-right" tone="inverse" />
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: 80,
    padding: LAYOUT.inset,
    borderRadius: CORNER.tile,
    backgroundColor: palette.ink,
  },
  words: { flex: 1 },
}));
