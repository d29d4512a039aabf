import { createLazyGetter } from '../collections';
import { JARGON } from '../vocabulary/jargon';
import { MISHEARD_WORDS } from '../vocabulary/misheardWords';
import { NUMBER_VOCABULARY } from '../vocabulary/numberWords';
import { REPLACEMENTS } from '../vocabulary/replacements';
import { SPANISH_REPLACEMENTS } from '../vocabulary/spanish';
import { mergeNumbers } from './mergeNumbers';
import { buildPhraseIndex, findPhrases, listIndexWords, selectLongestMatches } from './phraseIndex';
import { scanText } from './scanText';
import type { CorrectSpelling } from './spelling';
import type { TextToken, Token } from './token';

const getReplacementIndex = createLazyGetter(() =>
  buildPhraseIndex(
    [REPLACEMENTS, JARGON, MISHEARD_WORDS, SPANISH_REPLACEMENTS].flatMap((table) =>
      Object.entries(table),
    ),
  ),
);

/** Returns the words that tokenizeText interprets, which a spelling corrector must know. */
export function listTokenizerWords(): string[] {
  return [...NUMBER_VOCABULARY, ...listIndexWords(getReplacementIndex())];
}

function replacePhrases(tokens: readonly TextToken[]): TextToken[] {
  const matches = selectLongestMatches(findPhrases(getReplacementIndex(), tokens));
  return tokens.flatMap((token, index): TextToken[] => {
    const match = matches.find(({ start, end }) => start <= index && index < end);
    if (!match) return [token];
    const words = match.start === index ? match.value.split(' ') : [];
    return words.map((text) => ({ ...token, kind: 'word', text, sourceText: text }));
  });
}

/** Returns the tokens of `text` in standard English, with one token for each number. */
export function tokenizeText(
  text: string,
  correctSpelling: CorrectSpelling = (word) => word,
): Token[] {
  const tokens = scanText(text).flatMap((token) => {
    const words = token.kind === 'word' ? correctSpelling(token.text).split(' ') : [token.text];
    return words.map((word) => ({
      ...token,
      text: word,
      sourceText: words.length > 1 ? word : token.text,
    }));
  });
  return mergeNumbers(replacePhrases(tokens));
}
