/** One line as a person meant it: composed accents, single spaces, none at the ends. */
export const cleanLine = (text: string): string =>
  text.normalize('NFC').replace(/\s+/g, ' ').trim();

/** Several lines, with their breaks kept. */
export const cleanParagraphs = (text: string): string => text.replace(/\r\n?/g, '\n').trim();

// NFD leaves these letters whole, and people type them without the stroke.
const PLAIN_LETTERS: Record<string, string> = {
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ı: 'i',
  ς: 'σ',
  ي: 'ی',
  ك: 'ک',
};
const WHOLE_LETTERS = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');
const MARKS_AND_APOSTROPHES = /[\u0300-\u036f]|[\u064b-\u0655]|['‘’`ʼ]/g;

/** Arabic, Persian and full-width digits as 0–9, since keypads type them in those locales. */
export const latinDigits = (text: string): string =>
  text.replace(/[\u0660-\u0669\u06f0-\u06f9\uff10-\uff19]/g, (digit) =>
    String(digit.charCodeAt(0) % 16),
  );

/** Text reduced to what search and sorting compare: no case, accents or punctuation. */
export const foldText = (text: string): string =>
  latinDigits(text)
    .normalize('NFD')
    .toLowerCase()
    .replace(MARKS_AND_APOSTROPHES, '')
    .replace(WHOLE_LETTERS, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(/[\s\-–.,/]+/g, ' ')
    .trim();

/** Code-unit order, for keys and ISO times. `localeCompare` is far too slow on Hermes. */
export const compareText = (a: string, b: string): number => (a < b ? -1 : a > b ? 1 : 0);

export const countOf = (count: number, noun: string): string =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;
