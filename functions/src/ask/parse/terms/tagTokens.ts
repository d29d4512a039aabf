import type { NameIndexes } from '../../records/indexRecords';
import { buildWordSet, findPhrases, selectLongestMatches } from '../../text/phraseIndex';
import { joinTokens, type Token } from '../../text/token';
import { getConceptIndex } from '../../vocabulary/concepts';
import { ARTICLES } from '../../vocabulary/fillerWords';
import { composeQuantities, TRAILING_COMPARATORS } from './composeQuantities';
import type { Calendar } from './dateRanges';
import { findGameNames, findGameNumbers, findNameWords } from './findGameNames';
import { findLocations } from './findLocations';
import { findPeriods } from './findPeriods';
import { applyCorrections, removeStrayNames } from './removeFalseStarts';
import { resolveGameCounts } from './resolveGameCounts';
import { resolveNegations } from './resolveNegations';
import { resolvePronouns } from './resolvePronouns';
import { resolveTimeReferences } from './resolveTimeReferences';
import { resolveWordSenses } from './resolveWordSenses';
import { getWordAt } from './spans';
import { omitTerms, type Candidate, type Meaning, type Term } from './term';

const ARTICLE_WORDS = buildWordSet(ARTICLES);

/** Added to a candidate's token count. Each is below 1, so they only break ties. */
const PRIORITIES = {
  wholeName: 0.7,
  period: 0.6,
  concept: 0.5,
  filler: 0.45,
  area: 0.4,
  partialName: 0.3,
  storeName: 0.2,
  token: 0,
};

const REFINEMENTS = [
  resolveWordSenses,
  composeQuantities,
  resolveGameCounts,
  applyCorrections,
  removeStrayNames,
  resolvePronouns,
  resolveNegations,
];

function getPriority(meaning: Meaning): number {
  switch (meaning.tag) {
    case 'gameName':
      return meaning.exactGames.length > 0 ? PRIORITIES.wholeName : PRIORITIES.partialName;
    case 'location':
      return meaning.location.kind === 'storeName' ? PRIORITIES.storeName : PRIORITIES.area;
    case 'period':
    case 'filler':
      return PRIORITIES[meaning.tag];
    case 'quantity':
    case 'unknown':
      return PRIORITIES.token;
    default:
      return PRIORITIES.concept;
  }
}

function getTokenMeaning(token: Token): Meaning {
  switch (token.kind) {
    case 'number':
      return { tag: 'quantity', values: [token.value], unit: token.unit, comparator: null };
    case 'serial':
      return { tag: 'ticketCheck' };
    case 'comma':
    case 'stop':
      return { tag: token.kind };
    default:
      // No number precedes it, as in "the dollar tickets".
      return token.text === 'dollar'
        ? { tag: 'quantity', values: [1], unit: 'dollars', comparator: null }
        : { tag: 'unknown' };
  }
}

function findConcepts(tokens: readonly Token[]): Candidate[] {
  return findPhrases(getConceptIndex(), tokens).flatMap(({ value: tag, start, end }) => {
    // "and under" trails in "$5 and under", and leads in "new and under $5".
    const opensComparison =
      tokens[end]?.text === 'than' ||
      (tokens[start]?.text !== 'or' &&
        tokens[start]?.text !== '+' &&
        tokens[end]?.kind === 'number');
    return TRAILING_COMPARATORS.includes(tag) && opensComparison
      ? []
      : [{ meaning: { tag }, start, end }];
  });
}

function createTerm({ meaning, start, end }: Candidate, tokens: readonly Token[]): Term {
  const wordBefore = getWordAt(tokens, start - 1);
  const hasArticle = ARTICLE_WORDS.has(wordBefore);
  return {
    ...meaning,
    text: joinTokens(tokens.slice(start, end)),
    start,
    end,
    previousWord: hasArticle ? getWordAt(tokens, start - 2) : wordBefore,
    article: hasArticle ? wordBefore : '',
    isCapitalized: wordBefore !== '' && (tokens[start]?.isCapitalized ?? false),
    relevance: 1,
  };
}

/** Gives each run of tokens its longest meaning, and drops the filler. */
export function tagTokens(
  tokens: readonly Token[],
  names: NameIndexes,
  calendar: Calendar,
): Term[] {
  const candidates: Candidate[] = [
    ...findConcepts(tokens),
    ...findGameNumbers(tokens, names),
    ...findGameNames(tokens, names.gameNames),
    ...findNameWords(tokens, names.gameNames),
    ...findPeriods(tokens, calendar),
    ...findLocations(tokens, names.locations),
    ...tokens.map((token, start) => ({ meaning: getTokenMeaning(token), start, end: start + 1 })),
  ];
  const terms = selectLongestMatches(
    candidates,
    ({ meaning, start, end }) => end - start + getPriority(meaning),
  ).map((candidate) => createTerm(candidate, tokens));
  const contentTerms = omitTerms(resolveTimeReferences(terms), 'filler');
  return REFINEMENTS.reduce((result, refine) => refine(result), contentTerms);
}
