import type { IsoDate } from '@prizetally/domain/dates';
import { formatDollars } from '@prizetally/domain/format';
import { isGameOnSale, type Game } from '@prizetally/domain/game';
import { getDetailFileName, SITE_PATH } from './siteLayout';
import {
  formatSiteDate,
  renderCells,
  renderPage,
  renderTable,
  renderTextElement,
  renderTierCells,
} from './siteText';

const GAME_HEADERS = ['Game Number', 'Start Date', 'Ticket Price', '', 'Game Name'];
const TIER_HEADERS = ['Prize Amount', 'Prizes Printed', 'Prizes Claimed'];
const LISTED_TIER_COUNT = 3;
const EMPTY_GAME_CELLS = renderCells(GAME_HEADERS.map(() => ''));

function renderGameCells({ gameNumber, startDate, price, closeDate, name }: Game): string {
  const href = SITE_PATH + getDetailFileName(gameNumber);
  const link = `<a title="View details for Game Number ${gameNumber}" href="${href}">${gameNumber}</a>`;
  const textCells = renderCells([
    startDate === null ? '' : formatSiteDate(startDate, 'MM/dd/yy'),
    formatDollars(price),
    closeDate === null ? '' : '*',
    name,
  ]);
  return `<td>${link}</td>${textCells}`;
}

function renderGameRows(game: Game): string[] {
  return game.prizeTiers.slice(0, LISTED_TIER_COUNT).map((tier, tierIndex) => {
    const gameCells = tierIndex === 0 ? renderGameCells(game) : EMPTY_GAME_CELLS;
    return gameCells + renderTierCells(tier);
  });
}

/** Returns all.html, which holds the games on sale only. */
export function renderGameList(games: readonly Game[], asOfDate: IsoDate): string {
  const asOfText = formatSiteDate(asOfDate, 'MMMM d, yyyy');
  const rowMarkups = games
    .filter(isGameOnSale)
    .sort((first, second) => first.name.localeCompare(second.name, 'en-US'))
    .flatMap(renderGameRows);
  return renderPage('Current Games', [
    renderTextElement('p', `Scratch Ticket Prizes Claimed as of ${asOfText}`),
    renderTable([...GAME_HEADERS, ...TIER_HEADERS], rowMarkups),
  ]);
}
