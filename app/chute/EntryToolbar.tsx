import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, Text, themedStyles, Touchable, type Action } from '@/components';
import { CORNER, SPACE } from '@/constants/theme';

import type { SheetName } from './ChuteSheet';
import type { EntryProps } from './InTheChute';

interface Props extends EntryProps {
  onOpen(sheet: SheetName): void;
}

/** Actions for this animal alone. All five fit in one row, so none needs a swipe. */
export function EntryToolbar({ animal, entry, send, onOpen }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.toolbar}>
      <ToolbarButton
        icon="medical-bag"
        label="Treat"
        isActive={entry.extras.some(({ productId }) => !entry.skipped.includes(productId))}
        onPress={() => onOpen('treat')}
      />
      <ToolbarButton
        icon="note-outline"
        label="Note"
        isActive={!!entry.notes}
        onPress={() => onOpen('note')}
      />
      <ToolbarButton
        icon="call-split"
        label="Sort to"
        isActive={!!entry.groupId}
        onPress={() => onOpen('sort')}
      />
      <ToolbarButton
        icon="tag-outline"
        label="Retag"
        isActive={!!entry.tag && !entry.isNew}
        onPress={() => onOpen('retag')}
      />
      {animal.status === 'active' && !animal.toCull && (
        <ToolbarButton
          role="checkbox"
          icon="flag-outline"
          label="To cull"
          isActive={!!entry.toCull}
          onPress={() => send({ type: 'edit', changes: { toCull: !entry.toCull } })}
        />
      )}
    </View>
  );
}

interface ButtonProps extends Required<Action> {
  isActive: boolean;
  role?: 'button' | 'checkbox';
}

function ToolbarButton({ icon, label, isActive, role, onPress }: ButtonProps): ReactNode {
  const styles = useStyles();
  const tone = isActive ? 'inverse' : 'ink';
  return (
    <Touchable
      {...{ label, role, onPress }}
      aria-checked={role === 'checkbox' ? isActive : undefined}
      style={[styles.button, isActive && styles.active]}
    >
      <Icon name={icon} size={20} tone={tone} />
      <Text variant="badge" tone={tone}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  toolbar: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs },
  button: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 2,
    borderRadius: CORNER.box,
    borderWidth: 1,
    borderColor: palette.border,
  },
  active: { borderColor: palette.ink, backgroundColor: palette.ink },
}));
