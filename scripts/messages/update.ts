// Brings the catalogues in line with the source. A new message is empty until someone translates it.
import { withoutHint } from '../../core/src/language/translate.ts';
import {
  readCatalogue,
  TRANSLATIONS,
  writeCatalogue,
  type Messages,
} from './catalogue-files.ts';
import { everyMessage } from './find.ts';

const texts = [...new Set(everyMessage().map(({ text }) => text))];
const catalogueOf = (say: (text: string) => string): Messages =>
  Object.fromEntries(texts.map((text) => [text, say(text)]));

writeCatalogue('en', catalogueOf(withoutHint));
for (const language of TRANSLATIONS) {
  const known = readCatalogue(language);
  writeCatalogue(
    language,
    catalogueOf((text) => known[text] ?? ''),
  );
  const missing = texts.filter((text) => !known[text]).length;
  console.log(`${language}: ${missing} of ${texts.length} to translate`);
}
