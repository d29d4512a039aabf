import {
  claimPageSchema,
  unpackClaimPages,
  type ClaimData,
  type ClaimPage,
} from '@prizetally/domain/claimPages';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { collection } from 'firebase/firestore';
import type { FirebaseClient } from '../../firebase';
import { fetchDocuments } from './server';
import {
  CLAIM_PAGE_CACHE_PREFIX,
  getUserStorageKey,
  removeStoredValues,
  STORAGE_FORMAT_VERSION,
} from './storage';

/** Of Android's 6 MB, this leaves 2 MB for tickets and 1.5 MB for the other caches. */
const MAX_STORED_BYTES = 2_500_000;

/** Every claim and store of one import. */
export type ImportedClaimData = ClaimData & Pick<ClaimPage, 'importId' | 'asOfDate'>;

function getKeyPrefix(userId: string): string {
  return getUserStorageKey(userId, `${CLAIM_PAGE_CACHE_PREFIX}v${STORAGE_FORMAT_VERSION}/`);
}

/** Throws unless `pages` are all the pages of one import. */
function unpackImport(pages: readonly ClaimPage[]): ImportedClaimData {
  const [firstPage] = pages;
  if (!firstPage) throw new Error('pages must not be empty');
  return { importId: firstPage.importId, asOfDate: firstPage.asOfDate, ...unpackClaimPages(pages) };
}

/** Returns null when the stored pages are missing, unreadable, incomplete or of two imports. */
export async function readStoredClaimData(userId: string): Promise<ImportedClaimData | null> {
  try {
    const keys = await AsyncStorage.getAllKeys();
    const entries = await AsyncStorage.multiGet(
      keys.filter((key) => key.startsWith(getKeyPrefix(userId))),
    );
    return unpackImport(entries.map(([, text]) => claimPageSchema.parse(JSON.parse(text ?? ''))));
  } catch {
    return null;
  }
}

/**
 * Replaces the pages of every user of the device. Pages above MAX_STORED_BYTES are not stored.
 * Unlike writeStoredValue, it evicts no other cache when storage is full.
 */
export async function storeClaimPages(userId: string, pages: readonly ClaimPage[]): Promise<void> {
  const texts = pages.map((page) => JSON.stringify(page));
  try {
    await removeStoredValues((key) => key.includes(`/${CLAIM_PAGE_CACHE_PREFIX}`));
    if (new TextEncoder().encode(texts.join('')).length > MAX_STORED_BYTES) return;
    await AsyncStorage.multiSet(texts.map((text, index) => [getKeyPrefix(userId) + index, text]));
  } catch (error) {
    console.warn('Storing the claim pages failed', error);
  }
}

/** Fetches and stores the newest import's pages. One query sees one import, so they never mix. */
export async function refreshClaimData(
  { firestore }: FirebaseClient,
  userId: string,
): Promise<ImportedClaimData> {
  const pages = await fetchDocuments(collection(firestore, 'claimPages'), claimPageSchema);
  const claimData = unpackImport(pages);
  await storeClaimPages(userId, pages);
  return claimData;
}
