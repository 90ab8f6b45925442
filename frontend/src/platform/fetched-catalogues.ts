import hash from '@emotion/hash';
import type { Catalogue, Language } from '@flatmate/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import axios from 'axios';

/** From the build: it changes with any translation. */
declare const CATALOGUES_FOLDER: string;

const STORED_KEY = 'catalogue';
/** The launch waits for it. */
const TIMEOUT_MS = 5_000;

interface Stored {
  language: Language;
  folder: string;
  /** By the hash of the English, which the page already has. */
  messages: Record<string, string>;
}

async function download(language: Language): Promise<Stored> {
  const { data: messages } = await axios.get<Stored['messages']>(
    `${CATALOGUES_FOLDER}/${language}.json`,
    {
      timeout: TIMEOUT_MS,
      responseType: 'json',
      transitional: { silentJSONParsing: false },
    },
  );
  const stored = { language, folder: CATALOGUES_FOLDER, messages };
  AsyncStorage.setItem(STORED_KEY, JSON.stringify(stored)).catch(
    () => undefined,
  );
  return stored;
}

async function newest(language: Language): Promise<Stored> {
  const stored: Stored | null = JSON.parse(
    (await AsyncStorage.getItem(STORED_KEY)) ?? 'null',
  );
  if (stored?.language !== language) return download(language);
  if (stored.folder === CATALOGUES_FOLDER) return stored;
  // An earlier release's has nearly every message.
  return download(language).catch(() => stored);
}

/** A browser downloads only its own language, and keeps it for when it is offline. */
export async function loadCatalogue(language: Language): Promise<Catalogue> {
  const { messages } = await newest(language);
  document.documentElement.lang = language;
  return (text) => messages[hash(text)];
}
