import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconAction } from '../controls/IconAction';
import { Touchable } from '../controls/Touchable';
import { Icon, type IconName } from '../display/Icon';
import { Text } from '../display/Text';
import { useBoxStyles } from './boxStyles';
import { FieldFrame, type FieldWords } from './FieldFrame';

interface Props extends FieldWords {
  /** The words for what is chosen. */
  value: string | undefined;
  placeholder?: string;
  /** Takes the place of the chevron. */
  icon?: IconName;
  disabled?: boolean;
  onPress: () => void;
  /** Offers a button that empties the box. */
  onClear?: () => void;
}

/** A box that shows a choice, and opens whatever changes it. */
export function SelectBox({
  label,
  hint,
  error,
  value,
  placeholder = 'Choose',
  icon = 'chevron-right',
  disabled,
  onPress,
  onClear,
}: Props): ReactNode {
  const styles = useBoxStyles();
  const clear = value && !disabled ? onClear : undefined;
  return (
    <FieldFrame hint={hint} error={error}>
      <View style={[styles.box, !!error && styles.wrong]}>
        <Touchable
          label={value ? `${label}: ${value}` : label}
          disabled={disabled}
          onPress={onPress}
          style={styles.opener}
        >
          <View style={styles.middle}>
            <Text variant="caption" tone={error ? 'alert' : 'muted'} style={styles.label}>
              {label}
            </Text>
            <Text variant="item" tone={value ? 'ink' : 'idle'} style={[styles.shown, !value && styles.empty]}>
              {value || placeholder}
            </Text>
          </View>
          {!clear && (
            <View style={styles.chevron}>
              <Icon name={icon} size={16} tone="muted" />
            </View>
          )}
        </Touchable>
        {clear && (
          <IconAction icon="close" label={`Clear ${label.toLowerCase()}`} tone="muted" onPress={clear} />
        )}
      </View>
    </FieldFrame>
  );
}
