import { CORNER, LAYOUT, SIZE, SPACE, TYPE, TYPEFACE } from '@/constants/theme';
import { themedStyles } from '../theme/palette';

const LABEL_HEIGHT = SPACE.sm + TYPE.caption.lineHeight;

/** The two looks that inputs share: an outlined box with its label inside, and a grey pill. */
export const useBoxStyles = themedStyles((palette) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZE.control,
    borderRadius: CORNER.box,
    borderWidth: 1,
    borderColor: palette.border,
  },
  pill: {
    paddingLeft: 5,
    paddingRight: 7,
    borderRadius: SIZE.control / 2,
    borderColor: palette.tile,
    backgroundColor: palette.tile,
  },
  focused: { borderColor: palette.ink },
  wrong: { borderColor: palette.alert },
  icon: { marginLeft: LAYOUT.inset, marginRight: -SPACE.xs },
  middle: { flex: 1 },
  label: { paddingTop: SPACE.sm, paddingLeft: LAYOUT.inset, paddingRight: SPACE.xs },
  // The input reaches up under its label, so that a tap anywhere in the box lands on it.
  entry: { flexDirection: 'row', alignItems: 'center' },
  entryUnderLabel: { marginTop: -LABEL_HEIGHT },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZE.control - 2,
    paddingHorizontal: LAYOUT.inset,
    paddingVertical: 0,
    fontFamily: TYPEFACE.medium,
    fontSize: TYPE.item.fontSize,
    includeFontPadding: false,
    color: palette.ink,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  underLabel: { minHeight: SIZE.control, paddingTop: LABEL_HEIGHT, paddingBottom: SPACE.sm },
  empty: { fontFamily: TYPEFACE.regular },
  multiline: { maxHeight: 220, paddingBottom: 6, textAlignVertical: 'top' },
  prefix: { paddingTop: LABEL_HEIGHT - SPACE.sm, marginLeft: LAYOUT.inset, marginRight: -LAYOUT.inset },
  suffix: { paddingTop: LABEL_HEIGHT - SPACE.sm, marginLeft: -SPACE.sm, paddingRight: LAYOUT.inset },
  opener: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  // A text input's line is 2 points taller than this text, and the two boxes stand side by side.
  shown: { paddingLeft: LAYOUT.inset, paddingTop: 1, paddingBottom: SPACE.sm + 1 },
  chevron: { paddingLeft: SPACE.xs, paddingRight: LAYOUT.inset },
}));
