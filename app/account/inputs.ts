import type { Option } from '@/components';
import { CURRENCIES, type CurrencyCode } from '@/src/records/currencies';
import type { UnitSystem } from '@/src/records/measures';

export const UNIT_OPTIONS: Option<UnitSystem>[] = [
  { value: 'imperial', label: 'lb, in, acres' },
  { value: 'metric', label: 'kg, mm, hectares' },
];

export function currencyOptions(codes: readonly CurrencyCode[]): Option<CurrencyCode>[] {
  return codes.map((code) => ({ value: code, label: `${CURRENCIES[code].name} (${code})` }));
}

export const EMAIL_INPUT = {
  label: 'Email',
  keyboardType: 'email-address',
  autoCapitalize: 'none',
  autoComplete: 'email',
  // iOS Password AutoFill takes the account name from the field of this type.
  textContentType: 'username',
} as const;

export const NAME_INPUT = {
  label: 'Your name',
  hint: 'The crew sees it on what you record.',
  autoCapitalize: 'words',
  autoComplete: 'name',
} as const;
