import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZE, SPACE } from '@/constants/theme';
import { IconAction } from '../controls/IconAction';
import { Text } from '../display/Text';
import { frame } from './frame';

export interface HeaderProps {
  title?: string;
  large?: boolean;
  onBack?: () => void;
  onClose?: () => void;
  /** Icon buttons or a status capsule, at the right. */
  actions?: ReactNode;
}

/** The title bar of a page or sheet. */
export function Header({ title, large, onBack, onClose, actions }: HeaderProps): ReactNode {
  return (
    <View style={[frame.column, styles.header]}>
      {onBack && <IconAction icon="arrow-left" label="Back" onPress={onBack} />}
      <View style={[styles.title, !onBack && styles.first]}>
        {title ? (
          <Text role="heading" variant={large ? 'title' : 'heading'} numberOfLines={2}>
            {title}
          </Text>
        ) : null}
      </View>
      {actions}
      {onClose && <IconAction icon="close" label="Close" onPress={onClose} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', minHeight: SIZE.control, padding: SPACE.xs },
  title: { flex: 1, paddingRight: SPACE.sm },
  first: { paddingLeft: SPACE.md },
});
