import type { Game } from '@prizetally/domain/game';
import { SourceFormatError } from '../importErrors';
import type { SourceFile } from '../sourceFiles';
import { assertElementClosed, getVisibleText, parseHtml } from './parseHtml';
import { parseInteger } from './sourceText';

export type GameDetails = Pick<
  Game,
  'gameNumber' | 'overallOdds' | 'ticketsPrinted' | 'packSize' | 'packGuarantee'
>;

const GAME_NUMBER_PATTERN = /Game No\.? ?(\d+)/i;
/** The game's name lies between the two phrases, and can hold digits, periods and "In". */
const OVERALL_ODDS_PATTERN = /Overall odds of winning.{0,200}? are 1 in (\d+(?:[.,]\d+)*)/i;
const TICKETS_PRINTED_PATTERN = /approximately ([\d,]+) ?\** ?tickets/i;
const PACK_SIZE_PATTERN = /Pack Size ?: ?(\d+)/i;
const PACK_GUARANTEE_PATTERN = /Guaranteed Total Prize Amount ?= ?\$ ?([\d,.]+) per pack/i;

/**
 * A figure that the page does not state is null.
 * Throws for a truncated page, where "1 in 3.87" can read "1 in 3".
 */
export function parseDetailPage(file: SourceFile): GameDetails {
  assertElementClosed(file, 'html');
  const text = getVisibleText(parseHtml(file.text));
  const findInteger = (pattern: RegExp): number | null =>
    parseInteger(pattern.exec(text)?.[1] ?? '');

  const gameNumber = findInteger(GAME_NUMBER_PATTERN);
  if (gameNumber === null) {
    throw new SourceFormatError(`${file.name} is not a detail page: it has no "Game No." heading`);
  }
  // NaN when the sentence is absent or its number is malformed, such as "3,87".
  const overallOdds = Number(OVERALL_ODDS_PATTERN.exec(text)?.[1]);
  return {
    gameNumber,
    overallOdds: overallOdds >= 1 ? overallOdds : null,
    ticketsPrinted: findInteger(TICKETS_PRINTED_PATTERN),
    packSize: findInteger(PACK_SIZE_PATTERN),
    packGuarantee: findInteger(PACK_GUARANTEE_PATTERN),
  };
}
