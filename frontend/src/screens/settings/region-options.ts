import { CURRENCIES } from '@flatmate/core';
import TIME_ZONES from '@vvo/tzdb/time-zones-names.json';
import CURRENCY_BY_REGION from 'country-to-currency';
import type { Option } from '../../components';

export const CURRENCY_OPTIONS: Option<string>[] = CURRENCIES.map(
  ({ code, name }) => ({
    value: code,
    label: `${code} – ${name}`,
  }),
);

/** Browsers, unlike phones, do not name the user's currency. */
export function currencyOfRegion(regionCode: string | null): string {
  return (CURRENCY_BY_REGION as Record<string, string>)[regionCode ?? ''] ?? '';
}

export function timeZoneLabel(timeZone: string): string {
  return timeZone.replaceAll('_', ' ');
}

/** `current` may be an older name that the list lacks. */
export function timeZoneOptions(current: string): Option<string>[] {
  return [...new Set([current, ...TIME_ZONES, 'UTC'])].map((value) => ({
    value,
    label: timeZoneLabel(value),
  }));
}
