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

function splitWords(searchText: string): string[] {
  return normalizeText(searchText).split(/\s+/).filter(Boolean);
}

/** True if every word of `searchText` occurs in `fields`, ignoring case and accents. */
export function matchesSearch(
  searchText: string,
  ...fields: (string | null | undefined)[]
): boolean {
  const words = splitWords(searchText);
  if (words.length === 0) return true;
  const content = normalizeText(fields.join(' '));
  return words.every((word) => content.includes(word));
}

/**
 * Returns a search that matches as `matchesSearch` does, and normalises each entry only once.
 * Entries that start with the first search word come first.
 */
export function createSearch<Entry>(entries: readonly Entry[], getText: (entry: Entry) => string) {
  let index: { entry: Entry; content: string }[] | undefined;
  return function searchEntries(searchText: string): readonly Entry[] {
    const words = splitWords(searchText);
    const [firstWord] = words;
    if (firstWord === undefined) return entries;
    index ??= entries.map((entry) => ({ entry, content: normalizeText(getText(entry)) }));
    const matches = index.filter(({ content }) => words.every((word) => content.includes(word)));
    return [
      ...matches.filter(({ content }) => content.startsWith(firstWord)),
      ...matches.filter(({ content }) => !content.startsWith(firstWord)),
    ].map(({ entry }) => entry);
  };
}
