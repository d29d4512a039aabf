import type { IsoDate } from '@prizetally/domain/dates';
import { formatCount, formatDollars } from '@prizetally/domain/format';
import type { Game } from '@prizetally/domain/game';
import {
  formatSiteDate,
  renderPage,
  renderTable,
  renderTextElement,
  renderTierCells,
} from './siteText';

const TIER_HEADERS = ['Amount', 'No. in Game*', 'No. Prizes Claimed'];

/** A null field of `game` has no sentence. */
function buildSentences(game: Game, asOfDate: IsoDate): string[] {
  const { name, packSize, packGuarantee, ticketsPrinted, overallOdds } = game;
  return [
    packSize !== null && `Pack Size: ${packSize} tickets`,
    packGuarantee !== null &&
      `Guaranteed Total Prize Amount = ${formatDollars(packGuarantee)} per pack`,
    `( Scratch Ticket Prizes Claimed as of ${formatSiteDate(asOfDate, 'MMMM d, yyyy')}. )`,
    ticketsPrinted !== null &&
      `There are approximately ${formatCount(ticketsPrinted)}* tickets in ${name}.`,
    overallOdds !== null &&
      `Overall odds of winning any prize in ${name} are 1 in ${overallOdds.toFixed(2)}**`,
  ].filter((sentence) => sentence !== false);
}

export function renderDetailPage(game: Game, asOfDate: IsoDate): string {
  return renderPage('Scratch Ticket Details', [
    renderTextElement('h2', `Game No. ${game.gameNumber} - ${game.name}`),
    `<img alt="${formatDollars(game.price)} Dollar Game">`,
    ...buildSentences(game, asOfDate).map((sentence) => renderTextElement('p', sentence)),
    renderTable(TIER_HEADERS, game.prizeTiers.map(renderTierCells)),
  ]);
}
