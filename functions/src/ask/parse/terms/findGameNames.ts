import { isGameOnSale } from '@prizetally/domain/game';
import measureDistance from 'damerau-levenshtein';
import {
  buildNameKey,
  isDistinctiveWord,
  listNameWords,
  MAX_NAME_WORD_COUNT,
  type GameNameEntry,
  type GameNameIndex,
} from '../../records/gameNameIndex';
import type { NameIndexes } from '../../records/indexRecords';
import { getCommonWords, isEnglishWord } from '../../text/englishWords';
import { buildPhraseIndex, buildWordSet, findPhrases } from '../../text/phraseIndex';
import { isPunctuation, joinTokens, type Token } from '../../text/token';
import { isConceptWord } from '../../vocabulary/concepts';
import { NAME_PREPOSITIONS } from '../../vocabulary/fillerWords';
import { NAME_STOP_WORDS, WORDS_AFTER_NAME } from '../../vocabulary/names';
import { MAX_TICKET_PRICE } from './composeQuantities';
import { listSpans, type Span } from './spans';
import type { Candidate } from './term';

/** Leaves room for the stop words and commas inside a name. */
const MAX_NAME_TOKEN_COUNT = MAX_NAME_WORD_COUNT + 2;
const MIN_ABBREVIATION_LENGTH = 3;
const MIN_WORD_SIMILARITY = 0.6;

const WORDS_BEFORE_NAME = buildWordSet(`${NAME_PREPOSITIONS} the and or does did which no except`);
const WORDS_BEFORE_AMOUNT_NAME = buildWordSet('on for about does did is game called');
const GENERIC_ADJECTIVES = buildWordSet(
  'big high easy fabulous spectacular super miss mrs lady lottery number times triple slot football',
);
const WORDS_AFTER_POSSESSIVE = buildWordSet('score top jackpot{,s} overall price');
const WORDS_BEFORE_FAMILY = buildWordSet('the all 3 4');
const IN_THE_NAME = buildPhraseIndex([[true, 'in {the,its,their} {name,names,title,titles}']]);
const WORDS_BEFORE_GAME_NUMBER = buildWordSet('game number no');

function isNameBoundary(token: Token | undefined): boolean {
  return token !== undefined && !isPunctuation(token) && !NAME_STOP_WORDS.has(token.text);
}

/** Punctuation and conjunctions occur inside a name only before a number: "$50, $100 or $500". */
function isContinuous(tokens: readonly Token[]): boolean {
  return tokens.every((token, index) => {
    const isSeparator = isPunctuation(token) || ['or', 'and'].includes(token.text);
    const nextToken = tokens[index + 1];
    return !isSeparator || nextToken?.kind === 'number' || nextToken?.text === 'or';
  });
}

function isMisspelling(word: string, nameWord: string): boolean {
  return (
    word[0] === nameWord[0] &&
    /^[a-z]+$/.test(word) &&
    !isConceptWord(word) &&
    ((word.length >= MIN_ABBREVIATION_LENGTH && nameWord.startsWith(word)) ||
      measureDistance(word, nameWord).similarity >= MIN_WORD_SIMILARITY)
  );
}

/** Finds a whole name with one word wrong, which may be another real word: "brake the bank". */
function findMisspelledName(words: string[], index: GameNameIndex): GameNameEntry | undefined {
  const name = index.multiWordNames.find((nameWords) => {
    if (nameWords.length !== words.length) return false;
    const wrongWords = words.filter((word, wordIndex) => word !== nameWords[wordIndex]);
    const [wrongWord = ''] = wrongWords;
    return (
      wrongWords.length === 1 &&
      !index.words.has(wrongWord) &&
      isMisspelling(wrongWord, nameWords[words.indexOf(wrongWord)] ?? '')
    );
  });
  return name && index.entriesByKey.get(buildNameKey(name));
}

/** Finds the plural or possessive of a name's rare word: "Royales", "Gnome's". */
function findInflectedName(words: string[], index: GameNameIndex): GameNameEntry | undefined {
  const stem = buildNameKey(words).replace(/(?<=[a-z]{4})s$/, '');
  const entry = index.words.has(stem) ? index.entriesByKey.get(stem) : undefined;
  const opensOneName =
    entry?.familyGames.size === 1 && index.multiWordNames.some(([word]) => word === stem);
  return opensOneName || !getCommonWords().has(stem) ? entry : undefined;
}

/** An ordinary word ("lucky") or an amount ("$250 grand") is a name only where a name would stand. */
function isUsedAsName({ tokens, previousText, nextText }: Span, entry: GameNameEntry): boolean {
  const [token] = tokens;
  if (!token || token.text === 'is') return false;
  if (tokens.length > 1) return true;
  if (token.kind === 'number') {
    if (token.unit === 'plural' && token.value <= MAX_TICKET_PRICE) return false;
    // "the top prize is 250k or more"
    const isPredicate = previousText === 'is' && ['', 'or', 'and', '+'].includes(nextText);
    return token.unit === 'none' || (WORDS_BEFORE_AMOUNT_NAME.has(previousText) && !isPredicate);
  }
  if (token.text.length === 1)
    return entry.exactGames.size > 0 && WORDS_BEFORE_AMOUNT_NAME.has(previousText);
  const isWholeName = [...entry.exactGames].some(({ name }) => !name.includes(' '));
  if (isWholeName || !isEnglishWord(token.text)) return true;
  const isGeneric =
    GENERIC_ADJECTIVES.has(token.text) && !(previousText === 'the' && nextText === '1');
  if (isGeneric || !isDistinctiveWord(token.text)) return false;

  const standsAsName =
    WORDS_BEFORE_NAME.has(previousText) ||
    previousText.startsWith('$') ||
    (['has', 'is'].includes(previousText) && nextText !== '') ||
    WORDS_AFTER_NAME.has(nextText);
  // "The green one" describes a ticket, though a game that has closed had the word in its name.
  const isOnSale = [...entry.familyGames].some(isGameOnSale);
  return getCommonWords().has(token.text) ? standsAsName && isOnSale : standsAsName || isOnSale;
}

/** Even with games named "$500 Payout" and "$200,000 Jackpot", "a $500 payout" is a prize. */
function describesPrize({ tokens, previousText, nextText }: Span): boolean {
  const words = listNameWords(tokens);
  if (words.length !== 2 || tokens[0]?.kind !== 'number' || words.some(isDistinctiveWord))
    return false;
  return (
    (/^[a-z]+s$/.test(words[1] ?? '') && !WORDS_AFTER_POSSESSIVE.has(nextText)) ||
    (previousText === 'a' && !WORDS_AFTER_NAME.has(nextText)) ||
    (previousText === 'the' && ['on', 'in'].includes(nextText))
  );
}

/** "The Lucky 7s" are all the games with "Lucky 7" in their names. */
function isPluralOfName({ tokens, previousText }: Span, { exactGames }: GameNameEntry): boolean {
  return (
    WORDS_BEFORE_FAMILY.has(previousText) &&
    /\ds$/.test(joinTokens(tokens)) &&
    [...exactGames].every(({ name }) => / \d$/.test(name))
  );
}

/** "The town had a millionaire" names a person. */
function isCommonNoun(
  { start, end, tokens: [token], nextText }: Span,
  tokens: readonly Token[],
): boolean {
  if (!token || end - start > 1 || token.isCapitalized || WORDS_AFTER_NAME.has(nextText))
    return false;
  return (
    isEnglishWord(token.text) &&
    /^(had|made|became) (a|\d)$/.test(joinTokens(tokens.slice(Math.max(0, start - 2), start)))
  );
}

/** "In the Green" is a name, though "green" alone is none. */
function hasLeadingStopWords(
  { end }: Span,
  tokens: readonly Token[],
  { exactGames }: GameNameEntry,
): boolean {
  const text = joinTokens(tokens.slice(0, end));
  return [...exactGames].some(
    ({ name }) => name.split(' ').length > 2 && text.endsWith(name.toLowerCase()),
  );
}

export function findGameNames(tokens: readonly Token[], index: GameNameIndex): Candidate[] {
  return listSpans(tokens, MAX_NAME_TOKEN_COUNT).flatMap((span): Candidate[] => {
    const hasBoundaries = isNameBoundary(span.tokens[0]) && isNameBoundary(span.tokens.at(-1));
    if (!hasBoundaries || !isContinuous(span.tokens)) return [];

    const words = listNameWords(span.tokens);
    // The spelling corrector may have chosen another name's word: "suger" is near "super" too.
    const typedWords = listNameWords(
      span.tokens.map((token) =>
        token.kind === 'word' ? { ...token, text: token.sourceText } : token,
      ),
    );
    const entry =
      index.entriesByKey.get(buildNameKey(words)) ??
      findInflectedName(words, index) ??
      findMisspelledName(words, index) ??
      findMisspelledName(typedWords, index);
    if (!entry || describesPrize(span) || isCommonNoun(span, tokens)) return [];
    if (!isUsedAsName(span, entry) && !hasLeadingStopWords(span, tokens, entry)) return [];
    const exactGames = isPluralOfName(span, entry) ? [] : [...entry.exactGames];
    const games = { exactGames, familyGames: [...entry.familyGames] };
    return [{ meaning: { tag: 'gameName', ...games }, start: span.start, end: span.end }];
  });
}

/** Finds "cash in the name", which stands for every game with that word. */
export function findNameWords(tokens: readonly Token[], index: GameNameIndex): Candidate[] {
  return findPhrases(IN_THE_NAME, tokens).flatMap(({ start, end }) =>
    listSpans(tokens, MAX_NAME_WORD_COUNT)
      .filter((span) => span.end === start && span.tokens.every(isNameBoundary))
      .flatMap((span): Candidate[] => {
        const entry = index.entriesByKey.get(buildNameKey(listNameWords(span.tokens)));
        const games = { exactGames: [], familyGames: [...(entry?.familyGames ?? [])] };
        return entry ? [{ meaning: { tag: 'gameName', ...games }, start: span.start, end }] : [];
      }),
  );
}

export function findGameNumbers(tokens: readonly Token[], names: NameIndexes): Candidate[] {
  return tokens.flatMap((token, index): Candidate[] => {
    // The tokenizer drops the apostrophe of "2653's".
    const text = token.text.replace(/s$/, '');
    if (!/^\d{4}$/.test(text) || token.sourceText.includes(',')) return [];

    const start = tokens
      .slice(0, index)
      .findLastIndex(({ text }) => !WORDS_BEFORE_GAME_NUMBER.has(text));
    const span = { start: start + 1, end: index + 1 };
    const game = names.catalogGamesById.get(text);
    if (game) {
      return [{ meaning: { tag: 'gameName', exactGames: [game], familyGames: [game] }, ...span }];
    }
    // A prize amount is round, and a game number rarely is.
    const isGameNumber = span.start < index || !/(00|50|777)$|^20[1-3]\d$/.test(text);
    return isGameNumber ? [{ meaning: { tag: 'unknownGameNumber' }, ...span }] : [];
  });
}
