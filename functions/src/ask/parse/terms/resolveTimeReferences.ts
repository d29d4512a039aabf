import { OWN_TICKET_TAGS, PAST_AUXILIARIES, PUNCTUATION } from './tagGroups';
import { hasTag, hasText, isTagged, type Tag, type Term } from './term';

const RECORD_EVENTS: Tag[] = ['claimed', 'change', ...OWN_TICKET_TAGS];
const EVENTS: Tag[] = [...RECORD_EVENTS, 'sold', 'gone', 'start', 'new', 'closed'];

/** Returns true for "what was claimed then?", and false for "what are the odds then?". */
function refersToTime(term: Term, earlierTerms: readonly Term[]): boolean {
  const sentence = earlierTerms.slice(earlierTerms.findLastIndex(({ tag }) => tag === 'stop') + 1);
  if (!hasTag(sentence, ...EVENTS) || hasTag(sentence, 'when')) return false;
  return (
    term.text === 'since' ||
    hasTag(earlierTerms, 'period') ||
    hasTag(sentence, 'other') ||
    (hasText(sentence, ...PAST_AUXILIARIES) &&
      hasTag(sentence, ...RECORD_EVENTS) &&
      !hasTag(sentence, 'where'))
  );
}

/** A lone "since" or "then" is filler, unless it ends a clause about an event. */
export function resolveTimeReferences(terms: readonly Term[]): Term[] {
  return terms.map((term, index) => {
    if (!['since', 'then'].includes(term.text)) return term;
    const next = terms[index + 1];
    const endsClause = !next || isTagged(next, ...PUNCTUATION);
    return endsClause && refersToTime(term, terms.slice(0, index))
      ? term
      : { ...term, tag: 'filler' };
  });
}
