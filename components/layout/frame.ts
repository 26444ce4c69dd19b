import { StyleSheet } from 'react-native';
import { LAYOUT } from '@/constants/theme';

/** What pages and sheets share: a centred column, and content inside the gutters. */
export const frame = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  column: { width: '100%', maxWidth: LAYOUT.column, alignSelf: 'center' },
  content: { gap: LAYOUT.gap, paddingHorizontal: LAYOUT.gutter },
});
