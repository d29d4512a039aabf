import { formatDate } from '@prizetally/domain/format';
import { isOpenGame, type Game } from '@prizetally/domain/game';
import { translate } from '../translations/translate';
import { useGameData } from './useGameData';

/** Words the game's own as-of date, or returns null when that is the catalog's date. */
export function useOlderCountsText(game: Game): string | null {
  const { catalog } = useGameData();
  if (catalog === null || game.asOfDate >= catalog.asOfDate) return null;
  const key = isOpenGame(game) ? 'game.notices.olderCounts' : 'game.notices.finalCounts';
  return translate(key, { date: formatDate(game.asOfDate) });
}
