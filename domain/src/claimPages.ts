import { z } from 'zod';
import type { ClaimSummary } from './claim';
import { isoDateSchema, type IsoDate } from './dates';
import type { Position, Store } from './store';

/** A code point takes at most 4 bytes, so a page cannot reach Firestore's limit of 1 MiB. */
const MAX_PAGE_CODE_POINTS = 250_000;
const PAGE_PAYLOAD_PATTERN = `[^]{1,${MAX_PAGE_CODE_POINTS}}`;

/** The document claimPages/{pageIndex}. */
export const claimPageSchema = z.object({
  importId: z.string(),
  asOfDate: isoDateSchema,
  pageIndex: z.number(),
  pageCount: z.number(),
  /** One slice of a JSON text. Only the slices of all pages together can be parsed. */
  payload: z.string(),
});
export type ClaimPage = z.infer<typeof claimPageSchema>;

export interface ClaimData {
  stores: Store[];
  claims: ClaimSummary[];
}

type Area = [city: string, zipCode: string, position: Position | null];
type Prize = [gameId: string, amount: number];

/** Values that repeat are stored once and referenced by index. */
interface PackedTables {
  areas: Area[];
  prizes: Prize[];
  dates: IsoDate[];
  stores: [id: string, name: string, address: string, areaIndex: number, winnerCount: number][];
  claims: [prizeIndex: number, dateIndex: number, storeIndex: number | null][];
}

/** Returns a table of distinct values. addValue returns the index of its argument in `values`. */
function createValueTable<Value>(): { values: Value[]; addValue: (value: Value) => number } {
  const values: Value[] = [];
  const indexesByKey = new Map<string, number>();
  function addValue(value: Value): number {
    const key = JSON.stringify(value);
    const index = indexesByKey.get(key) ?? values.push(value) - 1;
    indexesByKey.set(key, index);
    return index;
  }
  return { values, addValue };
}

function packTables({ stores, claims }: ClaimData): PackedTables {
  const areas = createValueTable<Area>();
  const prizes = createValueTable<Prize>();
  const dates = createValueTable<IsoDate>();
  const storeIndexesById = new Map(stores.map((store, index) => [store.id, index]));
  function getStoreIndex(storeId: string): number {
    const index = storeIndexesById.get(storeId);
    if (index === undefined) throw new Error(`A claim's storeId "${storeId}" is not in stores`);
    return index;
  }

  return {
    stores: stores.map(({ id, name, address, city, zipCode, position, winnerCount }) => [
      id,
      name,
      address,
      areas.addValue([city, zipCode, position]),
      winnerCount,
    ]),
    claims: claims.map(({ gameId, amount, claimDate, storeId }) => [
      prizes.addValue([gameId, amount]),
      dates.addValue(claimDate),
      storeId === null ? null : getStoreIndex(storeId),
    ]),
    areas: areas.values,
    prizes: prizes.values,
    dates: dates.values,
  };
}

/** Returns at least one page. unpackClaimPages restores stores and claims in the same order. */
export function packClaimPages(
  claimData: ClaimData,
  { importId, asOfDate }: Pick<ClaimPage, 'importId' | 'asOfDate'>,
): ClaimPage[] {
  const json = JSON.stringify(packTables(claimData));
  const payloads = json.match(new RegExp(PAGE_PAYLOAD_PATTERN, 'gu')) ?? [];
  return payloads.map((payload, pageIndex) => ({
    importId,
    asOfDate,
    pageIndex,
    pageCount: payloads.length,
    payload,
  }));
}

function joinPayloads(pages: readonly ClaimPage[]): string {
  const importIds = [...new Set(pages.map((page) => page.importId))];
  if (importIds.length > 1) {
    throw new Error(`Claim pages must share one importId, received ${importIds.join(', ')}`);
  }
  const sortedPages = [...pages].sort((first, second) => first.pageIndex - second.pageIndex);
  const isComplete =
    pages.length > 0 &&
    sortedPages.every((page, index) => page.pageIndex === index && page.pageCount === pages.length);
  if (!isComplete) {
    const pageIndexes = sortedPages.map((page) => page.pageIndex).join(', ');
    throw new Error(`Claim pages are incomplete, received pageIndex values [${pageIndexes}]`);
  }
  return sortedPages.map((page) => page.payload).join('');
}

function getRow<Row>(table: readonly Row[], index: number): Row {
  const row = table[index];
  if (row === undefined) throw new Error(`Claim pages are corrupt: no row has index ${index}`);
  return row;
}

/**
 * Throws unless `pages` are all the pages of one import, in any order.
 * Rows are read by index: array destructuring runs an iterator, which is slow without a JIT.
 */
export function unpackClaimPages(pages: readonly ClaimPage[]): ClaimData {
  const tables: PackedTables = JSON.parse(joinPayloads(pages));
  const stores = tables.stores.map((row): Store => {
    const area = getRow(tables.areas, row[3]);
    return {
      id: row[0],
      name: row[1],
      address: row[2],
      city: area[0],
      zipCode: area[1],
      position: area[2],
      winnerCount: row[4],
    };
  });
  const claims = tables.claims.map((row): ClaimSummary => {
    const prize = getRow(tables.prizes, row[0]);
    return {
      gameId: prize[0],
      amount: prize[1],
      claimDate: getRow(tables.dates, row[1]),
      storeId: row[2] === null ? null : getRow(stores, row[2]).id,
    };
  });
  return { stores, claims };
}
