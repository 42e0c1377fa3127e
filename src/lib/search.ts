// Letters that Unicode normalisation does not decompose.
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
};

function normalizeText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ßæœøłđıς]/g, (letter) => LETTER_REPLACEMENTS[letter] ?? letter);
}

/** True if every word of `searchText` occurs in `fields`, ignoring case and accents. */
export function matchesSearch(
  searchText: string,
  ...fields: (string | null | undefined)[]
): boolean {
  const words = normalizeText(searchText).split(/\s+/).filter(Boolean);
  if (words.length === 0) return true;
  const content = normalizeText(fields.join(' '));
  return words.every((word) => content.includes(word));
}
