import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '@/constants/theme';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import type { Tone } from '../theme/palette';
import { Touchable, type Action } from './Touchable';

/** A small button of bare words: led by its icon, or underlined when it has none. */
export function TextLink({ label, icon, tone, onPress }: Action & { tone?: Tone }): ReactNode {
  return (
    <Touchable label={label} onPress={onPress} style={styles.link}>
      {icon && <Icon name={icon} tone={tone} />}
      <Text variant="label" tone={tone} style={[styles.label, !icon && styles.underlined]}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, maxWidth: '100%' },
  label: { flexShrink: 1 },
  underlined: { textDecorationLine: 'underline' },
});
