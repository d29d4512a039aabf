import { isOpenGame, type Game } from '@prizetally/domain/game';
import { translate } from '../../translations/translate';

/** A closed game cannot be bought, so its odds are not labeled as current. */
export function getOddsLabel(game: Game): string {
  return translate(
    isOpenGame(game) ? 'gameDetail.prizeTable.odds' : 'gameDetail.prizeTable.finalOdds',
  );
}
