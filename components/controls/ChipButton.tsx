import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { LAYOUT, SIZE, SPACE } from '@/constants/theme';
import { FontScaleLimit } from '../display/fontScale';
import { Icon, type IconName } from '../display/Icon';
import { Text } from '../display/Text';
import { themedStyles } from '../theme/palette';
import { IconAction } from './IconAction';
import { Touchable, type Action } from './Touchable';

interface Props extends Action {
  selected?: boolean;
  /** Unless told, a chip with `selected` is a checkbox and one without is a button. */
  role?: 'button' | 'checkbox' | 'radio';
  /** What a screen reader says, when the label is not enough. */
  spoken?: string;
  trailingIcon?: IconName;
  disabled?: boolean;
}

/** A pill to tap, filled with ink when selected. */
export function ChipButton({
  label,
  icon,
  trailingIcon,
  selected,
  role,
  spoken,
  disabled,
  onPress,
}: Props): ReactNode {
  const styles = useStyles();
  const tone = selected ? 'inverse' : 'ink';
  const kind = role ?? (selected === undefined ? 'button' : 'checkbox');
  return (
    <Touchable
      label={spoken ?? label}
      role={kind}
      aria-checked={kind === 'button' ? undefined : !!selected}
      disabled={disabled}
      onPress={onPress}
      style={[styles.chip, selected && styles.selected]}
    >
      {icon && <Icon name={icon} size={18} tone={tone} />}
      <Text variant="label" tone={tone} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={18} tone={tone} />}
    </Touchable>
  );
}

/** A row of chips that wraps. With `scroll` it starts as one scrolling line, which a button expands. */
export function ChipBar({ scroll = false, children }: { scroll?: boolean; children: ReactNode }): ReactNode {
  const styles = useStyles();
  const [isExpanded, setExpanded] = useState(false);
  if (!scroll) return <View style={styles.wrapping}>{children}</View>;
  return (
    <FontScaleLimit>
      <View style={styles.expandable}>
        {isExpanded ? (
          <View style={[styles.wrapping, styles.expanded]}>{children}</View>
        ) : (
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={styles.scroller}
            contentContainerStyle={styles.scrolled}
          >
            {children}
          </ScrollView>
        )}
        <IconAction
          icon={isExpanded ? 'chevron-up' : 'tune-variant'}
          label={isExpanded ? 'Fewer filters' : 'All filters'}
          onPress={() => setExpanded(!isExpanded)}
        />
      </View>
    </FontScaleLimit>
  );
}

const useStyles = themedStyles((palette) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    maxWidth: '100%',
    paddingHorizontal: 15,
    paddingVertical: SPACE.xs,
    borderRadius: SIZE.touch / 2,
    borderWidth: 1,
    borderColor: palette.border,
  },
  selected: { borderColor: palette.ink, backgroundColor: palette.ink },
  label: { flexShrink: 1 },
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  expandable: { flexDirection: 'row', alignItems: 'flex-start', marginRight: -SPACE.md },
  expanded: { flex: 1 },
  scroller: { marginLeft: -LAYOUT.gutter, borderRightWidth: 1, borderRightColor: palette.border },
  scrolled: { gap: SPACE.sm, paddingHorizontal: LAYOUT.gutter },
}));
