export { ColumnChart, type Column } from './charts/ColumnChart';
export { TrendChart } from './charts/TrendChart';
export type { TrendPoint } from './charts/trendLayout';

export { ActionButton } from './controls/ActionButton';
export { ChipButton, ChipBar } from './controls/ChipButton';
export { FeatureButton } from './controls/FeatureButton';
export { IconAction } from './controls/IconAction';
export { Keypad, LetterPad } from './controls/Keypad';
export { MenuTile, MenuGrid } from './controls/MenuTile';
export { RECORD_CLEARANCE, RecordButton } from './controls/RecordButton';
export { StatusCapsule } from './controls/StatusCapsule';
export { TextLink } from './controls/TextLink';
export { Touchable, type Action } from './controls/Touchable';
export { TouchDownDetector } from './controls/TouchDownDetector';

export { EarTag } from './display/EarTag';
export { EmptyState } from './display/EmptyState';
export { FigureStrip, FigureTile } from './display/FigureTile';
export { FontScaleLimit } from './display/fontScale';
export { HistoryEntry } from './display/HistoryEntry';
export { Icon, type IconName } from './display/Icon';
export { ListLine } from './display/ListLine';
export { Marker } from './display/Marker';
export { Notice } from './display/Notice';
export { ProgressLine, Waiting } from './display/Progress';
export { ResultsBox, type ResultLine } from './display/ResultsBox';
export { Section, SectionHeading } from './display/SectionHeading';
export { Strong, Text } from './display/Text';

export { useEntryForm, useFormChanged, useFormValues, type EntryForm } from './forms/entryForm';
export { useEntryField } from './forms/fieldState';
export { showProblems } from './forms/showProblems';

export { CalendarProvider, useCalendar } from './inputs/Calendar';
export { ChoiceChips } from './inputs/ChoiceChips';
export { DayPicker } from './inputs/DayPicker';
export { FieldFrame } from './inputs/FieldFrame';
export { MenuChip } from './inputs/MenuChip';
export { NumberBox } from './inputs/NumberBox';
export { OptionBox } from './inputs/OptionBox';
export { SearchBox } from './inputs/SearchBox';
export { SelectBox } from './inputs/SelectBox';
export { TextBox } from './inputs/TextBox';

export { CrashBoundary } from './layout/CrashBoundary';
export { Inline } from './layout/Inline';
export { Page } from './layout/Page';
export { RecyclingList } from './layout/RecyclingList';
export { useColumnWidth } from './layout/useColumnWidth';

export { ActionSheet, type MenuAction } from './overlays/ActionSheet';
export { useFeedback } from './overlays/feedback';
export { FeedbackHost } from './overlays/FeedbackHost';
export { OptionSheet, type Option } from './overlays/OptionSheet';
export { Sheet } from './overlays/Sheet';

export { FONT_ASSETS } from './theme/fonts';
export { navigationTheme } from './theme/libraryThemes';
export { themedStyles, usePalette } from './theme/palette';
export { ThemeRoot } from './theme/ThemeRoot';
