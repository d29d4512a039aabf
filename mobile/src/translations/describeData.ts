import { STATE_SOURCE_NAME, type Catalog } from '@prizetally/domain/catalog';
import type { IsoDate } from '@prizetally/domain/dates';
import { formatDate, formatOdds } from '@prizetally/domain/format';
import type { CatalogGame, Game } from '@prizetally/domain/game';
import { translate } from './translate';

/** Joins the parts that are present: "#2743 · $5" */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function formatGameNumber({ gameNumber }: Pick<CatalogGame, 'gameNumber'>): string {
  return `#${gameNumber}`;
}

/** "Data as of Jan 1, 2027", or "Sample data as of Jan 1, 2027" for a source of that name. */
export function describeAsOfDate({
  asOfDate,
  sourceName,
}: Pick<Catalog, 'asOfDate' | 'sourceName'>): string {
  const key = sourceName === STATE_SOURCE_NAME ? 'common.dataAsOf' : 'common.sourceAsOf';
  return translate(key, { sourceName, date: formatDate(asOfDate) });
}

/** A null figure reads "Not published". */
export function describeFigure<Figure>(
  figure: Figure | null,
  formatFigure: (figure: Figure) => string,
): string {
  return figure === null ? translate('common.notPublished') : formatFigure(figure);
}

export function describeAnnouncedDate(date: IsoDate | null): string {
  return date === null ? translate('gameDetail.facts.notAnnounced') : formatDate(date);
}

/** Current odds are null when the game's odds are not published, or when no such prize remains. */
export function describeCurrentOdds(game: Pick<Game, 'overallOdds'>, odds: number | null): string {
  if (odds === null && game.overallOdds !== null) return translate('common.noneLeft');
  return describeFigure(odds, formatOdds);
}
