/** Returns `text` in lower case, without accents, trimmed, and with single spaces. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();
}

function removePunctuation(text: string): string {
  return normalizeText(text).replace(/[^a-z0-9 ]/g, '');
}

/** Returns the form of `text` that matchesSearchTerms searches. "Ca$h" becomes "cash". */
export function buildSearchText(text: string): string {
  return removePunctuation(text.replace(/(?<=[a-z])\$|\$(?=[a-z])/gi, 's'));
}

/** Punctuation after a word separates terms ("honky-tonk"), but not in "H-E-B" or "1-2-3". */
export function parseSearchTerms(searchQuery: string): string[] {
  const spacedQuery = normalizeText(searchQuery).replace(/(?<=[a-z]{2})[-./]/g, ' ');
  return buildSearchText(spacedQuery).split(' ').filter(Boolean);
}

/** searchText comes from buildSearchText, and searchTerms from parseSearchTerms. */
export function matchesSearchTerms(searchText: string, searchTerms: readonly string[]): boolean {
  return searchTerms.every((term) => searchText.includes(term));
}
