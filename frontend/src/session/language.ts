import {
  addCatalogue,
  firstSpoken,
  setLanguage,
  type Language,
} from '@flatmate/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import { getLocales } from 'expo-localization';
import { loadCatalogue } from '../platform/catalogues';

const CHOICE_KEY = 'language';

let chosen: Language | null = null;

/** Null while the app follows the device. */
export function chosenLanguage(): Language | null {
  return chosen;
}

export function deviceLanguage(): Language {
  return (
    firstSpoken(getLocales().map(({ languageTag }) => languageTag)) ?? 'en'
  );
}

async function speak(language: Language): Promise<void> {
  if (language !== 'en') addCatalogue(language, await loadCatalogue(language));
  setLanguage(language);
}

/** Without its catalogue the app still opens, in English. */
export async function restoreLanguage(): Promise<void> {
  chosen =
    firstSpoken([(await AsyncStorage.getItem(CHOICE_KEY)) ?? '']) ?? null;
  await speak(chosen ?? deviceLanguage()).catch(() => undefined);
}

/** Starts the app again, so that nothing keeps the old words. Rejects, and changes nothing, if the catalogue cannot be had. */
export async function chooseLanguage(language: Language | null): Promise<void> {
  await speak(language ?? deviceLanguage());
  await AsyncStorage.setItem(CHOICE_KEY, language ?? '');
  await reloadAppAsync();
}
