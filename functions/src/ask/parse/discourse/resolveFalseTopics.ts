import { buildWordSet } from '../../text/phraseIndex';
import { PRIZE_NOUNS, STORE_NOUNS } from '../terms/tagGroups';
import { createImpliedTerm, hasTag, hasText, type Term } from '../terms/term';

const STOCK_VERBS = buildWordSet('carry carries carrying');

/** "What odds does it carry?" is not about stock, and "if I won, when…" checks no ticket. */
function isFalseTopic({ text }: Term, terms: readonly Term[]): boolean {
  if (/^where .* (find|get)$/.test(text)) return hasTag(terms, 'odds', 'return', 'score');
  if (text === 'who won') return hasTag(terms, 'where', ...STORE_NOUNS);
  if (text === 'if i won') return hasTag(terms, 'when', 'deadline', 'lastDay', 'redeem');
  return (
    STOCK_VERBS.has(text) &&
    hasTag(terms, 'odds', 'return', 'score', 'price', ...PRIZE_NOUNS) &&
    !hasTag(terms, ...STORE_NOUNS, 'location', 'nearMe', 'where')
  );
}

/** "Did any store sell a winner?" is about a past sale. */
function isPastSale({ tag, text }: Term, terms: readonly Term[]): boolean {
  return (
    tag === 'stock' &&
    text.endsWith(' sell') &&
    (hasText(terms, 'did', 'any') || text.startsWith('any')) &&
    hasTag(terms, ...PRIZE_NOUNS)
  );
}

/** Resolves the wordings of unsupported topics that the rest of the question contradicts. */
export function resolveFalseTopics(terms: readonly Term[]): Term[] {
  return terms
    .filter((term) => !isFalseTopic(term, terms))
    .flatMap((term): Term[] =>
      isPastSale(term, terms)
        ? [{ ...term, tag: 'stores' }, createImpliedTerm({ tag: 'sold' })]
        : [term],
    );
}
