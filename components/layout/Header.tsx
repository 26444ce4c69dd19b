import type { ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { SIZE, SPACE, TYPE } from '@/constants/theme';
import { IconAction } from '../controls/IconAction';
import { FontScaleLimit, PINNED_FONT_SCALE } from '../display/fontScale';
import { Text } from '../display/Text';
import { frame } from './frame';

export interface HeaderProps {
  title?: string;
  /** Keeps the title to one line, and so the header to one row. */
  isTitleTruncated?: boolean;
  large?: boolean;
  onBack?: () => void;
  onClose?: () => void;
  /** Icon buttons or a status capsule, at the right. */
  actions?: ReactNode;
}

const LETTER_WIDTH = 0.62;
const MOST_TITLE_ROOM = 200;
/** A longer title, such as a ranch's name, would be truncated at the large size. */
const MAX_LARGE_TITLE_LENGTH = 16;

/** The title bar of a page or sheet. */
export function Header({ title, isTitleTruncated, large, onBack, onClose, actions }: HeaderProps): ReactNode {
  const variant = large && (title ?? '').length <= MAX_LARGE_TITLE_LENGTH ? 'title' : 'heading';
  // The actions drop to a line of their own before a word of the title would have to break.
  const longestWord = Math.max(...(title ?? '').split(' ').map((word) => word.length));
  const fontSize = TYPE[variant].fontSize * Math.min(PixelRatio.getFontScale(), PINNED_FONT_SCALE);
  const flexBasis = isTitleTruncated ? 0 : Math.min(MOST_TITLE_ROOM, longestWord * LETTER_WIDTH * fontSize);
  return (
    <FontScaleLimit>
      <View style={[frame.column, styles.header]}>
        {onBack && <IconAction icon="arrow-left" label="Back" onPress={onBack} />}
        <View style={[styles.title, !onBack && styles.first, { flexBasis }]}>
          {title ? (
            <Text role="heading" variant={variant} numberOfLines={isTitleTruncated ? 1 : 2}>
              {title}
            </Text>
          ) : null}
        </View>
        {actions}
        {onClose && <IconAction icon="close" label="Close" onPress={onClose} />}
      </View>
    </FontScaleLimit>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    minHeight: SIZE.control,
    padding: SPACE.xs,
  },
  title: { flexGrow: 1, flexShrink: 1, paddingRight: SPACE.sm },
  first: { paddingLeft: SPACE.md },
});
