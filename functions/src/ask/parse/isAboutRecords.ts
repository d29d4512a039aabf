import { filterQuantities } from './games/quantityRoles';
import { OWN_TICKET_TAGS } from './terms/tagGroups';
import { filterTerms, hasSequence, hasTag, omitTerms, type Term } from './terms/term';

/** Returns true when the terms name or ask for particular games, stores or tickets. */
export function isAboutRecords(terms: readonly Term[]): boolean {
  return (
    filterTerms(terms, 'gameName').some(
      ({ exactGames, text }) => exactGames.length > 0 || !/^luck/.test(text),
    ) ||
    hasSequence(
      omitTerms(terms, 'closed', 'new').filter(({ article }) => article !== 'a'),
      ['what', 'request'],
      ['games'],
    ) ||
    hasTag(terms, 'which', 'location', 'favorites', ...OWN_TICKET_TAGS) ||
    filterQuantities(terms, 'price').some(({ unit }) => unit === 'dollars')
  );
}
