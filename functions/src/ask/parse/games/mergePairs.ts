import { NEGATIONS, PRIZE_NOUNS } from '../terms/tagGroups';
import { areAdjacent, hasTag, isTagged, omitTerms, type Meaning, type Term } from '../terms/term';
import { PAYOUT_VERB } from './roles/oddsRules';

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
    return first.tag === 'not' &&
      isTagged(second, 'claimed', 'sold') &&
      hasSubject &&
      !isTagged(earlierTerms.at(-1), 'games')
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
  // the odds that it pays $50
  (first, second, phrase) =>
    isTagged(first, 'return', 'spend') &&
    PAYOUT_VERB.test(first.text) &&
    second.tag === 'prizeAmount' &&
    hasTag(phrase, 'odds')
      ? { tag: 'prizeAmount', prizes: second.prizes }
      : null,
  // the unclaimed prize total
  (first, second, phrase) =>
    first.text === 'prize' && second.text === 'total' && !hasTag(phrase, 'howMany')
      ? { tag: 'money' }
      : null,
  // the second prize; the third largest
  (first, second, phrase) =>
    first.tag === 'quantity' &&
    first.unit === 'ordinal' &&
    isTagged(second, ...PRIZE_NOUNS, 'highest') &&
    hasTag(phrase, 'prize')
      ? { tag: 'prizeAmount', prizes: { kind: 'rank', rank: Math.max(...first.values) } }
      : null,
  // the odds of the biggest prize; the biggest prize is gone
  (first, second, phrase) =>
    first.tag === 'highest' &&
    second.tag === 'prize' &&
    (hasTag(phrase, 'odds', 'howMany') || phrase[phrase.indexOf(second) + 1]?.tag === 'gone')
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
    (first.tag === 'exclude' ||
      (first.text === 'not' && phrase[phrase.indexOf(first) - 1]?.tag === 'overall')) &&
    isTagged(
      second,
      ...PRIZE_NOUNS,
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

export function mergePairs(terms: readonly Term[]): Term[] {
  const phrase = omitTerms(terms, 'auxiliary', 'only');
  return phrase.reduce<Term[]>((result, term) => {
    const last = result.at(-1);
    const meaning = last && PAIR_RULES.map((rule) => rule(last, term, phrase)).find(Boolean);
    return meaning ? result.with(-1, { ...last, ...meaning, end: term.end }) : [...result, term];
  }, []);
}
