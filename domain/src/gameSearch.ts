import type { CatalogGame } from './game';
import { buildSearchText, matchesSearchTerms, parseSearchTerms } from './text';

/** Returns the games whose name or number holds every word of searchQuery. */
export function searchGames(games: readonly CatalogGame[], searchQuery: string): CatalogGame[] {
  const searchTerms = parseSearchTerms(searchQuery);
  return games.filter((game) =>
    matchesSearchTerms(buildSearchText(`${game.name} ${game.gameNumber}`), searchTerms),
  );
}
