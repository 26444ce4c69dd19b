import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CORNER, SPACE } from '@/constants/theme';
import { ActionButton } from '../controls/ActionButton';
import type { Action } from '../controls/Touchable';
import { themedStyles } from '../theme/palette';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  message?: string;
  /** The first is the main one. */
  actions?: readonly Action[];
}

/** What an empty list shows: why it is empty, and the first thing to do. */
export function EmptyState({ icon, title, message, actions }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.empty}>
      <View style={styles.disc}>
        <Icon name={icon} size={36} />
      </View>
      <Text role="heading" aria-level={2} variant="heading" align="center">
        {title}
      </Text>
      {message ? (
        <Text tone="muted" align="center">
          {message}
        </Text>
      ) : null}
      {actions && (
        <View style={styles.actions}>
          {actions.map((action, index) => (
            <ActionButton key={action.label} look={index === 0 ? 'solid' : 'outline'} {...action} />
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  empty: { width: '100%', maxWidth: 360, alignSelf: 'center', gap: SPACE.sm, paddingVertical: SPACE.xl },
  disc: {
    alignSelf: 'center',
    marginBottom: SPACE.sm,
    padding: 20,
    borderRadius: CORNER.pill,
    backgroundColor: palette.tile,
  },
  actions: { gap: SPACE.sm, paddingTop: SPACE.md },
}));
