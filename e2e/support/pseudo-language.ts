import hash from '@emotion/hash';
import { compileMessage } from '@lingui/message-utils/compileMessage';
import type { Page } from '@playwright/test';
import { readCatalogue } from '../../scripts/messages/catalogue-files.ts';

const GROWTH = 1.4;
/** Tells the app's words from those of its users, which may be cut. */
const MARK = 'é';

function lengthen(text: string): string {
  const letters = text.match(/\p{L}/gu)?.length ?? 0;
  const extra = ((GROWTH - 1) * text.length) / letters;
  return text.replace(
    /\p{L}+/gu,
    (word) => word + MARK.repeat(Math.round(word.length * extra)),
  );
}

function spell(tokens): string {
  return tokens
    .map((token) => {
      if (typeof token === 'string') {
        return lengthen(token).replaceAll("'", '’');
      }
      const [name, type, format] = token;
      if (typeof format !== 'object') return `{${token.filter(Boolean)}}`;
      const { offset, ...cases } = format;
      const spelt = Object.entries(cases).map(
        ([label, words]) => `${label} {${spell([words].flat())}}`,
      );
      return `{${name}, ${type}, ${spelt.join(' ')}}`;
    })
    .join('');
}

/** Replaces the catalogue that a page has stored with English that is 40% longer. */
export async function speakPseudoLanguage(page: Page) {
  const messages = Object.fromEntries(
    Object.entries(readCatalogue('en')).map(([text, english]) => [
      hash(text),
      spell(compileMessage(english)),
    ]),
  );
  await page.evaluate((messages) => {
    const stored = JSON.parse(localStorage.catalogue);
    localStorage.catalogue = JSON.stringify({ ...stored, messages });
  }, messages);
}

/** How many texts in the pseudo-language are on the screen, and those that are cut off. */
export function pseudoTextsOn(page: Page) {
  return page.evaluate((mark) => {
    const hides = (element) =>
      ['hidden', 'clip'].includes(getComputedStyle(element).overflow);
    function isClipped(text) {
      const range = document.createRange();
      range.selectNodeContents(text);
      const words = range.getBoundingClientRect();
      for (let box = text; box; box = box.parentElement) {
        if (/auto|scroll/.test(getComputedStyle(box).overflow)) return false;
        const { left, right, bottom } = box.getBoundingClientRect();
        const isOutside =
          words.left < left - 1 ||
          words.right > right + 1 ||
          words.bottom > bottom + 3;
        if (hides(box) && isOutside) return true;
      }
      return false;
    }
    const texts = [...document.querySelectorAll('[dir=auto]')].filter(
      (text) =>
        text.textContent.includes(mark) &&
        text.checkVisibility({ visibilityProperty: true }) &&
        !text.closest('[inert]'),
    );
    return {
      count: texts.length,
      clipped: texts.filter(isClipped).map((text) => text.textContent),
    };
  }, MARK);
}
