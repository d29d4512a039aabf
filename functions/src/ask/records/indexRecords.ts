import type { ClaimSummary } from '@prizetally/domain/claim';
import { catalogGameSchema, type CatalogGame } from '@prizetally/domain/game';
import type { Store } from '@prizetally/domain/store';
import { createSpellingCorrector, type CorrectSpelling } from '../text/spelling';
import { listTokenizerWords } from '../text/tokenize';
import { getVocabularyWords } from '../vocabulary/concepts';
import { PERIOD_WORDS } from '../vocabulary/periods';
import { getHistoryStartDate, type AskRecords } from './askRecords';
import { buildGameNameIndex, type GameNameIndex } from './gameNameIndex';
import { buildLocationIndex, type LocationIndex } from './locationIndex';

/** What the parser knows of the records: names, and no figure of any game. */
export interface NameIndexes {
  catalogGamesById: ReadonlyMap<string, CatalogGame>;
  gameNames: GameNameIndex;
  locations: LocationIndex;
  correctSpelling: CorrectSpelling;
}

/** A claimed top prize and the store that sold it. */
export interface Sale {
  claim: ClaimSummary;
  store: Store;
}

export interface IndexedRecords extends Omit<AskRecords, 'claims' | 'stores'> {
  /** Newest first. Omits the prizes that the lottery itself gave out. */
  sales: readonly Sale[];
  names: NameIndexes;
}

function listSales({ claims, stores }: AskRecords): Sale[] {
  const storesById = new Map(stores.map((store) => [store.id, store]));
  return claims
    .flatMap((claim) => {
      const store = storesById.get(claim.storeId ?? '');
      return store ? [{ claim, store }] : [];
    })
    .sort((a, b) => b.claim.claimDate.localeCompare(a.claim.claimDate));
}

/** Call once per import. */
export function indexRecords(records: AskRecords): IndexedRecords {
  const games = records.games.toSorted((a, b) => a.gameNumber - b.gameNumber);
  const catalogGames = games.map((game) => catalogGameSchema.parse(game));
  const gameNames = buildGameNameIndex(catalogGames);
  const locations = buildLocationIndex(records.stores);
  const historyStartDate = getHistoryStartDate(records.asOfDate);
  const knownWords = new Set([
    ...gameNames.words,
    ...getVocabularyWords(),
    ...PERIOD_WORDS,
    ...listTokenizerWords(),
    ...locations.words,
  ]);
  return {
    asOfDate: records.asOfDate,
    games,
    scoresByGameId: records.scoresByGameId,
    sales: listSales(records),
    snapshotDetails: records.snapshotDetails
      .filter(({ date }) => date >= historyStartDate)
      .sort((a, b) => a.date.localeCompare(b.date)),
    names: {
      catalogGamesById: new Map(catalogGames.map((game) => [game.id, game])),
      gameNames,
      locations,
      correctSpelling: createSpellingCorrector(knownWords),
    },
  };
}
