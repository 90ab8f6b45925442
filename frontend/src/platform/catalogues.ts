import type { Catalogue, Language } from '@flatmate/core';

/** Metro bundles every catalogue, and runs only the one that is asked for. The web build has `fetched-catalogues.ts` instead. */
export async function loadCatalogue(language: Language): Promise<Catalogue> {
  const messages: Record<string, string> = require.context(
    '../../../core/locales',
    false,
    /(?<!en)\.json$/,
  )(`./${language}.json`);
  return (text) => messages[text];
}
