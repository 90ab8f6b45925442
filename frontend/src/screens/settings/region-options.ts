import {
  CURRENCIES,
  currentLanguage,
  remember,
  type Language,
} from '@flatmate/core';
import TIME_ZONES from '@vvo/tzdb/time-zones-names.json';
import CURRENCY_BY_REGION from 'country-to-currency';
import type { Option } from '../../components';

const currenciesIn = remember((language: Language) => {
  // Hermes has no `Intl.DisplayNames`, so phones show the standard's English names.
  const names =
    language !== 'en' && Intl.DisplayNames
      ? new Intl.DisplayNames(language, { type: 'currency', fallback: 'none' })
      : undefined;
  return CURRENCIES.map(({ code, name }) => ({
    code,
    name: names?.of(code) ?? name,
  }));
});

export function namedCurrencies(): { code: string; name: string }[] {
  return currenciesIn(currentLanguage());
}

export function currencyOptions(): Option<string>[] {
  return namedCurrencies().map(({ code, name }) => ({
    value: code,
    label: `${code} – ${name}`,
  }));
}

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
