/** The length that every limit refers to: Unicode code points after trimming. */
export function countCharacters(text: string): number {
  return Array.from(text.trim()).length;
}

/** PostgreSQL cannot store NUL, and a lone surrogate has no UTF-8 encoding. */
export function hasUnstorableCharacters(text: string): boolean {
  return /[\0\uD800-\uDFFF]/u.test(text);
}

export function hasVisibleCharacters(text: string): boolean {
  // U+2800 is the blank Braille pattern, which Unicode classes as a symbol.
  return /[^\s\p{Cc}\p{Cf}\p{M}\p{Default_Ignorable_Code_Point}\u2800]/u.test(text);
}

/** Wraps user text for use inside a sentence, so that its direction cannot affect the rest. */
export function isolateText(text: string): string {
  return `\u2068${text.replace(/[\u202A-\u202E\u2066-\u2069]/g, '')}\u2069`;
}

// Latin, Greek and Cyrillic accents, Hebrew points and Arabic vowel marks. Other scripts' marks
// distinguish letters, so they stay.
const OPTIONAL_MARKS = /[\u0300-\u036F]|[\u0591-\u05BD]|[\u05C1-\u05C2]|[\u064B-\u065F]/g;

const LETTERS_WITHOUT_DECOMPOSITION: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '’': "'",
};

/** Removes case, accents and repeated white space. Apply it to both the text and the query. */
export function normalizeForSearch(text: string): string {
  const unaccented = text.normalize('NFKD').toLowerCase().replace(OPTIONAL_MARKS, '');
  return Array.from(unaccented, letter => LETTERS_WITHOUT_DECOMPOSITION[letter] ?? letter)
    .join('')
    .normalize('NFC')
    .replace(/\s+/g, ' ')
    .trim();
}
