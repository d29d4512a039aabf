import { buildSearchText, matchesSearchTerms, normalizeText, parseSearchTerms } from './text';

function matchesQuery(name, searchQuery) {
  return matchesSearchTerms(buildSearchText(name), parseSearchTerms(searchQuery));
}

test.each([
  ['LOTERÍA', 'loteria'],
  ['Pin\u0303ata', 'pinata'],
  ['  San \t\u00a0Antonio\n', 'san antonio'],
  ['$1,000!', '$1,000!'],
])('normalizeText(%j) returns %j', (text, expected) => {
  expect(normalizeText(text)).toBe(expected);
});

test('parseSearchTerms splits at white space and drops punctuation', () => {
  expect(parseSearchTerms(' Brisket  &  Bucks! ')).toEqual(['brisket', 'bucks']);
});

test.each([
  ['Lotería del Sol', 'LOTERIA'],
  ['Loteria del Sol', 'lotería'],
  ['Lotería del Sol', 'sol lot'],
  ['Cactus Ca$h', 'cash'],
  ['Comet Cash', 'ca$h'],
  ['$1,000,000 Gusher', '1000000'],
  ['$1,000,000 Gusher', '$1,000,000'],
  ["Rancher's Reserve", 'rancher’s'],
  ['Two-Step Doubler', 'two step'],
  ['Honky Tonk Riches', 'honky-tonk'],
  ['Route No. 9', 'no.9'],
  ['Silver Spur™', 'silver spur'],
  ['Silver Spur™', '  '],
])('%j matches the query %j', (name, searchQuery) => {
  expect(matchesQuery(name, searchQuery)).toBe(true);
});

test.each([
  ['Lotería del Sol', 'loteria luna'],
  ['$500 Downpour', '5000'],
  ['$500 Downpour', 's500'],
  ['Comet Cash', 'c*t'],
  ['Blue Heron', 'H-E-B'],
  ['Game 3021', '1-2-3'],
])('%j does not match the query %j', (name, searchQuery) => {
  expect(matchesQuery(name, searchQuery)).toBe(false);
});
