import { foldText } from '../fold-text.ts';

/** These have no accent to take off. */
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
};

/** Without what people leave out when they search: capitals, accents, apostrophes and hyphens. Entries store it, so a change needs a migration. */
export function searchFormOf(text: string): string {
  return foldText(text)
    .replace(/['‘’ʼ`‐–-]/g, '')
    .replace(/[ßæœøł]/g, (letter) => PLAIN_LETTERS[letter] ?? letter);
}
