import { createSpellingCorrector } from './spelling';
import { joinTokens } from './token';
import { tokenizeText } from './tokenize';

test.each([
  ['$1,000,000', '$1000000'],
  ['2.5M', '2500000'],
  ['a mil', '1000000'],
  ['half a million', '500000'],
  ['a quarter of a million dollars', '$250000'],
  ['two and a half million', '2500000'],
  ['two point five million', '2500000'],
  ['two hundred and fifty thousand', '250000'],
  ['one million five hundred thousand', '1500000'],
  ['a hundred bucks', '$100'],
  ['ten grand', '10000'],
  ['5 grand prizes left', '5 grand prizes left'],
  ['top three two dollar tickets', 'top 3 $2 tickets'],
  ['three point four five', '3.45'],
  ['thirty oh four', '3004'],
  ['seven eight two one one', '78211'],
  ['twenty eighth', '28th'],
  ['the twenties', 'the 20s'],
  ['fifty x', '50x'],
  ['10$', '$10'],
  ['$5-$10', '$5 to $10'],
  ['3034 million dollar gusher', '3034 $1000000 gusher'],
  ['Lotería Ca$h', 'loteria cash'],
  ["aren't", 'are not'],
  ['Dec. 5', 'dec 5'],
  ['cuántos premios quedan', 'how many prizes left'],
])('tokenizes "%s" as "%s"', (text, expected) => {
  expect(joinTokens(tokenizeText(text))).toBe(expected);
});

describe('createSpellingCorrector', () => {
  const correctSpelling = createSpellingCorrector(new Set(['jackpot', 'stock', 'bluebonnet']));

  test.each([
    ['jakcpot', 'jackpot'],
    ['blubonet', 'bluebonnet'],
    ['floatin', 'floating'],
  ])('corrects "%s" to "%s"', (word, expected) => {
    expect(correctSpelling(word)).toBe(expected);
  });

  test.each(['stack', 'narnia', '100x'])('leaves "%s" unchanged', (word) => {
    expect(correctSpelling(word)).toBe(word);
  });
});
