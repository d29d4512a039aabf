import { loggedTicketSchema } from '@prizetally/domain/ticket';
import { z } from 'zod';
import { CACHE_PREFIX, getUserStorageKey, readStoredValue, writeOptionalValue } from '../storage';
import type { PlayerChange, PlayerData } from './playerChange';

/** Keeps each value far below Android's 2 MB limit, and lets one change rewrite one small page. */
const PAGE_COUNT = 16;
const PAGE_INDEXES = Array.from({ length: PAGE_COUNT }, (_, pageIndex) => pageIndex);

const cachePageSchema = z.object({
  isComplete: z.boolean(),
  tickets: z.array(loggedTicketSchema),
  favoriteGameIds: z.array(z.string()),
});

type CachePage = z.infer<typeof cachePageSchema>;

/** The documents that the server is known to hold. */
export interface ConfirmedData extends PlayerData {
  /** False when documents can be missing: before the first load, or after a page was lost. */
  isComplete: boolean;
}

function getPageKey(userId: string, pageIndex: number): string {
  return getUserStorageKey(userId, `${CACHE_PREFIX}player/${pageIndex}`);
}

function getPageIndex(documentId: string): number {
  return [...documentId].reduce((sum, character) => sum + character.charCodeAt(0), 0) % PAGE_COUNT;
}

export async function readPlayerCache(userId: string): Promise<ConfirmedData> {
  const pages = await Promise.all(
    PAGE_INDEXES.map((pageIndex) =>
      readStoredValue(getPageKey(userId, pageIndex), cachePageSchema),
    ),
  );
  return {
    isComplete: pages.every((page) => page?.isComplete),
    tickets: pages.flatMap((page) => page?.tickets ?? []),
    favoriteGameIds: new Set(pages.flatMap((page) => page?.favoriteGameIds ?? [])),
  };
}

function splitIntoPages(data: ConfirmedData): CachePage[] {
  const pages = PAGE_INDEXES.map((): CachePage => ({
    isComplete: data.isComplete,
    tickets: [],
    favoriteGameIds: [],
  }));
  for (const ticket of data.tickets) pages[getPageIndex(ticket.id)]?.tickets.push(ticket);
  for (const id of data.favoriteGameIds) pages[getPageIndex(id)]?.favoriteGameIds.push(id);
  return pages;
}

export async function writePlayerCache(userId: string, data: ConfirmedData): Promise<void> {
  await Promise.all(
    splitIntoPages(data).map((page, pageIndex) =>
      writeOptionalValue(getPageKey(userId, pageIndex), page),
    ),
  );
}

/** Writes only the page of `data` that holds the document of `change`. */
export function writeChangedPage(
  userId: string,
  data: ConfirmedData,
  change: PlayerChange,
): Promise<void> {
  const pageIndex = getPageIndex('ticket' in change ? change.ticket.id : change.gameId);
  return writeOptionalValue(getPageKey(userId, pageIndex), splitIntoPages(data)[pageIndex]);
}
