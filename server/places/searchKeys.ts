/** Characters that NFKD does not decompose. */
const REPLACEMENTS: Record<string, string> = {
  ...{ æ: 'ae', œ: 'oe', ß: 'ss', þ: 'th', '&': ' and ' },
  ...{ ø: 'o', ł: 'l', đ: 'd', ð: 'd', ħ: 'h', ı: 'i', ə: 'a', ς: 'σ' },
};
const REPLACEMENT_PATTERN = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');
const ACCENT_OR_APOSTROPHE_PATTERN = /[\p{M}'`‘’ʻʼʹʾʿ]/gu;

const ABBREVIATIONS = [
  ['saint', 'st'],
  ['sainte', 'ste'],
  ['mount', 'mt'],
  ['fort', 'ft'],
] as const;
const VARIANT_BY_WORD = new Map<string, string>([
  ...ABBREVIATIONS,
  ...ABBREVIATIONS.map(([word, abbreviation]) => [abbreviation, word] as const),
  ['sankt', 'st'],
]);

/** Returns lower-case words without accents or punctuation. */
export function splitIntoWords(text: string): string[] {
  const normalizedText = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENT_OR_APOSTROPHE_PATTERN, '')
    .replace(REPLACEMENT_PATTERN, (character) => REPLACEMENTS[character] ?? character);
  return normalizedText.match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** A search key is a name's words, concatenated. "St. John's" has the keys "stjohns" and "saintjohns". */
export function createSearchKeys(name: string): string[] {
  const words = splitIntoWords(name);
  if (words.length === 0) return [];
  const key = words.join('');
  const variantKey = words.map((word) => VARIANT_BY_WORD.get(word) ?? word).join('');
  return key === variantKey ? [key] : [key, variantKey];
}
