import { GAME_NOUNS, NEGATIONS, PRIZE_NOUNS, PRIZE_STATES, SUPERLATIVES } from '../terms/tagGroups';
import {
  areAdjacent,
  hasTag,
  isTagged,
  omitTerms,
  type Meaning,
  type Tag,
  type Term,
} from '../terms/term';

const PHRASE_OPENERS: Tag[] = [
  'comma',
  'and',
  'but',
  'connector',
  'which',
  'what',
  'when',
  'sortBy',
];
/** A phrase with only these continues the one before it: "prizes | that are not claimed". */
const CONTINUATION_TAGS: Tag[] = [
  ...PHRASE_OPENERS,
  ...PRIZE_STATES,
  'auxiliary',
  'not',
  'all',
  'howMany',
  'howMuch',
  'money',
  'there',
  'statewide',
  'unknown',
  'selection',
  'period',
];

/** Returns the one meaning of two consecutive terms, or null when they have two. */
type PairRule = (first: Term, second: Term, phrase: readonly Term[]) => Meaning | null;

const PAIR_RULES: PairRule[] = [
  // "prizes not claimed" are the prizes left; "not claimed a prize" is a negation.
  (first, second, phrase) => {
    const earlierTerms = phrase.slice(0, phrase.indexOf(first));
    const hasSubject = hasTag(
      earlierTerms,
      ...PRIZE_NOUNS,
      'prizeAmount',
      'money',
      'howMany',
      'percent',
    );
    return first.tag === 'not' && isTagged(second, 'claimed', 'sold') && hasSubject
      ? { tag: 'left' }
      : null;
  },
  // not counting break-even prizes; more than my money back
  (first, second) =>
    isTagged(first, ...NEGATIONS, 'above', 'betterThan') && second.tag === 'breakEven'
      ? { tag: 'profit' }
      : null,
  // a $500 payout
  (first, second) => (first.tag === 'prizeAmount' && second.text === 'payout' ? first : null),
  // the second prize; the third largest
  (first, second, phrase) =>
    first.tag === 'quantity' &&
    first.unit === 'ordinal' &&
    isTagged(second, ...PRIZE_NOUNS, 'highest') &&
    hasTag(phrase, 'prize')
      ? { tag: 'prizeAmount', prizes: { kind: 'rank', rank: Math.max(...first.values) } }
      : null,
  // the odds of the biggest prize
  (first, second, phrase) =>
    first.tag === 'highest' && second.tag === 'prize' && hasTag(phrase, 'odds', 'howMany')
      ? { tag: 'topPrize' }
      : null,
  // the highest number of
  (first, second) => {
    if (second.tag !== 'howMany' || !areAdjacent(first, second)) return null;
    if (isTagged(first, 'highest', 'most')) return { tag: 'most' };
    return isTagged(first, 'lowest', 'fewest') ? { tag: 'fewest' } : null;
  },
  // "Forget the jackpot" only says what is not asked.
  (first, second, phrase) =>
    first.tag === 'exclude' &&
    isTagged(
      second,
      'topPrize',
      'odds',
      'printed',
      'overall',
      'score',
      'return',
      'price',
      'priciest',
      'cheapest',
    ) &&
    !hasTag(phrase.slice(phrase.indexOf(second)), 'gone', 'quantity', 'prizeAmount')
      ? { tag: 'filler' }
      : null,
];

function mergePairs(terms: readonly Term[]): Term[] {
  const phrase = omitTerms(terms, 'auxiliary', 'only');
  return phrase.reduce<Term[]>((result, term) => {
    const last = result.at(-1);
    const meaning = last && PAIR_RULES.map((rule) => rule(last, term, phrase)).find(Boolean);
    return meaning ? result.with(-1, { ...last, ...meaning, end: term.end }) : [...result, term];
  }, []);
}

/** "Without break-even prizes, which has the best odds?" names one metric in two phrases. */
function qualifiesOdds(phrase: readonly Term[], oddsPhrase: readonly Term[]): boolean {
  const isQualifier =
    hasTag(phrase, 'breakEven', 'profit') ||
    (hasTag(phrase, 'topPrize', 'prizeAmount') &&
      omitTerms(phrase, ...PRIZE_NOUNS, 'prizeAmount', 'comma', 'win', 'only').length === 0);
  return (
    isQualifier &&
    !hasTag(phrase, 'odds') &&
    hasTag(oddsPhrase, 'odds') &&
    hasTag(oddsPhrase, ...SUPERLATIVES) &&
    !hasTag(oddsPhrase, 'overall')
  );
}

/** "a $1M top prize | with at least 3 left" */
function countsPrizes(phrase: readonly Term[], prizePhrase: readonly Term[]): boolean {
  return (
    hasTag(prizePhrase, 'topPrize', 'prizeAmount') &&
    hasTag(phrase, 'left') &&
    phrase.every((term) => isTagged(term, ...CONTINUATION_TAGS, 'quantity', 'those'))
  );
}

function continuesPhrase(phrase: readonly Term[], previousPhrase: readonly Term[]): boolean {
  const [opener] = phrase;
  // "odds that I hit the jackpot"; "leave out games that are closing"
  const isComplement =
    opener?.tag === 'connector' &&
    (isTagged(omitTerms(previousPhrase, ...GAME_NOUNS, 'any').at(-1), ...NEGATIONS) ||
      (opener.text === 'that' && hasTag(phrase, 'win', 'profit')));
  const hasOwnNoun = hasTag(phrase, 'money') && !hasTag(previousPhrase, 'prize');
  return (
    isComplement ||
    qualifiesOdds(phrase, previousPhrase) ||
    qualifiesOdds(previousPhrase, phrase) ||
    countsPrizes(phrase, previousPhrase) ||
    (!hasOwnNoun && phrase.every((term) => isTagged(term, ...CONTINUATION_TAGS)))
  );
}

/** Splits the terms into phrases, so that the words of two conditions do not combine. */
export function splitPhrases(terms: readonly Term[]): Term[][] {
  const pieces: Term[][] = [];
  for (const term of terms) {
    if (pieces.length === 0 || isTagged(term, ...PHRASE_OPENERS)) pieces.push([]);
    pieces.at(-1)?.push(term);
  }
  return pieces
    .reduce<Term[][]>((phrases, piece) => {
      const previous = phrases.at(-1);
      return previous && continuesPhrase(piece, previous)
        ? phrases.with(-1, [...previous, ...piece])
        : [...phrases, piece];
    }, [])
    .map(mergePairs);
}
