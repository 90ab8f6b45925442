/** Each by its own name. A new one needs a line here and a catalogue in `locales/`. */
export const LANGUAGE_NAMES = {
  en: 'English',
  de: 'Deutsch',
  es: 'Español',
  fr: 'Français',
  pl: 'Polski',
};
export type Language = keyof typeof LANGUAGE_NAMES;

export const LANGUAGES = Object.keys(LANGUAGE_NAMES) as Language[];

/** The first of `tags`, such as "de-AT", that the app speaks. */
export function firstSpoken(tags: readonly string[]): Language | undefined {
  const codes = tags.map((tag) => tag.split('-')[0]?.toLowerCase() as Language);
  return codes.find((code) => LANGUAGES.includes(code));
}
