import Constants from 'expo-constants';
import { getLocales } from 'expo-localization';
import type { NumberStyle, Region } from '../locale';

const [locale] = getLocales();
const decimal = locale.decimalSeparator ?? '.';

export const numberStyle: NumberStyle = {
  decimal,
  group: locale.digitGroupingSeparator ?? (decimal === ',' ? '.' : ','),
};

export const region: Region = {
  currency: locale.currencyCode ?? 'USD',
  // British phones report a system of their own, but British stock is weighed in kilograms.
  metric: locale.measurementSystem ? locale.measurementSystem !== 'us' : locale.regionCode !== 'US',
};

export const appVersion = Constants.expoConfig?.version ?? '';
