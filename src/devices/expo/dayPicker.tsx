import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { FullWindowOverlay } from 'react-native-screens';
import { dayDialog, type CalendarProps } from '../dayDialog';
import type { DayPicker, DayRequest } from '../dayPicker';

const localDay = (date: Date): string => dayjs(date).format('YYYY-MM-DD');

function localDates({ value, min, max }: DayRequest): {
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
} {
  return {
    // Noon, since a change of clocks can skip midnight.
    value: dayjs(value).hour(12).toDate(),
    minimumDate: min ? dayjs(min).toDate() : undefined,
    maximumDate: max ? dayjs(max).endOf('day').toDate() : undefined,
  };
}

function IosCalendar({ onChange, ...request }: CalendarProps): ReactElement {
  const { dark, colors } = useTheme();
  return (
    <DateTimePicker
      {...localDates(request)}
      display="inline"
      themeVariant={dark ? 'dark' : 'light'}
      // iOS writes today's number in white on the accent, so the dark theme's white can't be it.
      accentColor={dark ? colors.onSurfaceVariant : colors.primary}
      onValueChange={(_event, date) => onChange(localDay(date))}
      style={styles.calendar}
    />
  );
}

const androidDialog: DayPicker = {
  pickDay: (request) =>
    new Promise((resolve, reject) =>
      DateTimePickerAndroid.open({
        ...localDates(request),
        onValueChange: (_event, date) => resolve(localDay(date)),
        onDismiss: () => resolve(undefined),
        onError: reject,
      }),
    ),
  DayPickerHost: () => null,
};

// Unlike a portal, the overlay also covers screens that are presented as native modals.
export const dayPicker = Platform.OS === 'ios' ? dayDialog(IosCalendar, FullWindowOverlay) : androidDialog;

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
