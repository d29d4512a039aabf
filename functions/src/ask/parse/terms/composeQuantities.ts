import { PRICE_POINTS, SILVER_INCLUDED_PRICE } from '@prizetally/domain/access';
import type { Concept } from '../../vocabulary/concepts';
import { CORRECTION_FILLERS } from '../../vocabulary/fillerWords';
import { GAME_NOUNS, PRIZE_NOUNS } from './tagGroups';
import { areAdjacent, isTagged, type Term, type TermOf } from './term';

type QuantityTerm = TermOf<'quantity'>;

export const TICKET_PRICES = [SILVER_INCLUDED_PRICE, ...PRICE_POINTS];
export const MAX_TICKET_PRICE = Math.max(...PRICE_POINTS);

const LEADING_COMPARATORS: Concept[] = [
  'above',
  'below',
  'atLeast',
  'atMost',
  'betterThan',
  'worseThan',
  'between',
  'exactly',
];
export const TRAILING_COMPARATORS: Concept[] = ['orMore', 'orLess', 'orBetter', 'orWorse'];
/** They trail only at the end of a phrase: "$10 max". */
const REVERSIBLE_COMPARATORS: Concept[] = ['atLeast', 'atMost'];

/** In "1 to 3 million", the scale belongs to both numbers. */
function shareScale(value: number, { unit, values: [nextValue = 0] }: QuantityTerm): number {
  const scale = nextValue >= 1e6 ? 1e6 : 1e3;
  const isScaled = unit === 'scaled' || scale === 1e6;
  return isScaled && value * scale < nextValue ? value * scale : value;
}

function mergeQuantities(first: QuantityTerm, second: QuantityTerm): QuantityTerm {
  return {
    ...first,
    values: [...first.values.map((value) => shareScale(value, second)), ...second.values],
    unit: second.unit === 'none' ? first.unit : second.unit,
    text: `${first.text} ${second.text}`,
    end: second.end,
  };
}

function isPriceSized({ values }: QuantityTerm): boolean {
  return Math.max(...values) <= MAX_TICKET_PRICE;
}

function areOneWordApart(first: Term, second: Term): boolean {
  return second.start - first.end <= 2 && second.article === '';
}

/** Joins "1 in 4", before its "1" can join a list: "between 1 in 3 and 1 in 4". */
function joinOdds(terms: readonly Term[]): Term[] {
  return terms.reduce<Term[]>((result, term) => {
    const last = result.at(-1);
    if (term.tag !== 'quantity' || last?.tag !== 'quantity') return [...result, term];
    const isOdds =
      last.text === '1' &&
      term.unit !== 'dollars' &&
      ['in', 'of'].includes(term.previousWord) &&
      areOneWordApart(last, term);
    return isOdds
      ? result.with(-1, { ...mergeQuantities(last, term), values: term.values, unit: 'odds' })
      : [...result, term];
  }, []);
}

/** Joins "$5 to $10" and "$5/$10". */
function joinPair(first: QuantityTerm, second: QuantityTerm): QuantityTerm | null {
  const merged = mergeQuantities(first, second);
  if (areOneWordApart(first, second) && ['to', 'through'].includes(second.previousWord)) {
    return { ...merged, comparator: 'between' };
  }
  const arePrices = first.unit === 'dollars' && isPriceSized(merged);
  return arePrices && second.unit === 'dollars' && areAdjacent(first, second) ? merged : null;
}

/** Joins "$2 and $3" and "5 or 10 dollar". */
function joinList(first: QuantityTerm, separator: Term, second: QuantityTerm): QuantityTerm | null {
  if (first.unit === 'dollars' && second.unit === 'percent') return null;
  if (second.unit === 'odds' && first.unit !== 'odds') return null;
  const isList =
    isTagged(separator, 'and', 'or') ||
    (separator.tag === 'comma' &&
      !CORRECTION_FILLERS.includes(second.previousWord) &&
      first.unit === second.unit &&
      isPriceSized(first) === isPriceSized(second));
  return isList && areAdjacent(first, separator) && second.start - separator.end <= 1
    ? mergeQuantities(first, second)
    : null;
}

function joinValues(terms: readonly Term[]): Term[] {
  return terms.reduce<Term[]>((result, term, index) => {
    const [beforeLast, last] = [result.at(-2), result.at(-1)];
    if (term.tag !== 'quantity' || !last) return [...result, term];
    // "under $50 and 2+ top prizes" has two conditions.
    const isCount = term.unit === 'none' && isTagged(terms[index + 1], 'orMore', 'topPrize');
    const opensCondition = last.tag === 'and' && result.at(-3)?.tag !== 'between';
    if (isCount && (opensCondition || beforeLast?.text.startsWith('$'))) return [...result, term];
    const pair = last.tag === 'quantity' && joinPair(last, term);
    if (pair) return [...result.slice(0, -1), pair];
    const list = beforeLast?.tag === 'quantity' && joinList(beforeLast, last, term);
    return list ? [...result.slice(0, -2), list] : [...result, term];
  }, []);
}

/** Returns false for "between the two", "higher than the one" and "my limit for one ticket". */
function takesComparator(quantity: QuantityTerm, comparator: Concept): boolean {
  const { text, article, previousWord, values } = quantity;
  if (comparator === 'between') return values.length > 1;
  return text !== '1' || (article !== 'the' && previousWord !== 'for');
}

function attachLeadingComparators(terms: readonly Term[]): Term[] {
  return terms.reduce<Term[]>((result, term) => {
    const last = result.at(-1);
    const comparator = LEADING_COMPARATORS.find((tag) => tag === last?.tag);
    if (term.tag !== 'quantity' || !last || !comparator || !takesComparator(term, comparator))
      return [...result, term];
    const { start, previousWord } = last;
    const text = `${last.text} ${term.text}`;
    return [...result.slice(0, -1), { ...term, comparator, start, previousWord, text }];
  }, []);
}

/** A noun may stand between the two: "$500 prizes or more". "That" is the last quantity. */
function attachTrailingComparators(terms: readonly Term[]): Term[] {
  return terms.reduce<Term[]>((result, term) => {
    const comparator = [...TRAILING_COMPARATORS, ...REVERSIBLE_COMPARATORS].find(
      (tag) => tag === term.tag,
    );
    const index = result.findLastIndex((earlier) =>
      term.text.endsWith(' that')
        ? earlier.tag === 'quantity'
        : !isTagged(earlier, ...GAME_NOUNS, ...PRIZE_NOUNS, 'left', 'sold', 'odds', 'price'),
    );
    const quantity = result[index];
    return comparator && quantity?.tag === 'quantity'
      ? result.with(index, { ...quantity, comparator: quantity.comparator ?? comparator })
      : [...result, term];
  }, []);
}

/** "one" is a pronoun in "the cheapest one", and a count in "one top prize". */
function tagPronouns(terms: readonly Term[]): Term[] {
  return terms.map((term, index) => {
    const [previous, next] = [terms[index - 1], terms[index + 1]];
    const isCount =
      (isTagged(next, ...PRIZE_NOUNS, 'left') &&
        areAdjacent(term, next) &&
        !(isTagged(previous, 'gameName') && areAdjacent(previous, term))) ||
      (isTagged(previous, 'only') && !isTagged(next, 'connector'));
    const isPronoun = term.tag === 'quantity' && term.text === '1' && !term.comparator && !isCount;
    return isPronoun ? { ...term, tag: 'pronoun' } : term;
  });
}

/** Gives each quantity its list of values and its comparator. */
export function composeQuantities(terms: readonly Term[]): Term[] {
  const quantities = joinValues(joinOdds(terms));
  return tagPronouns(attachTrailingComparators(attachLeadingComparators(quantities)));
}
