import { claimSchema, type Claim } from '@prizetally/domain/claim';
import type { Game } from '@prizetally/domain/game';
import {
  collection,
  documentId,
  limit,
  orderBy,
  query,
  startAfter,
  where,
} from 'firebase/firestore';
import type { FirebaseClient } from '../../firebase';
import { fetchDocuments } from './server';

export const GAME_CLAIMS_PAGE_SIZE = 10;

/** Returns the game's claims that follow lastClaim, newest first. */
export function fetchGameClaims(
  { firestore }: FirebaseClient,
  game: Game,
  lastClaim: Claim | null,
): Promise<Claim[]> {
  const firstPageQuery = query(
    collection(firestore, 'claims'),
    where('gameId', '==', game.id),
    // The rules accept a Silver query only when it names an unlocked price.
    where('price', '==', game.price),
    orderBy('claimDate', 'desc'),
    orderBy(documentId(), 'desc'),
    limit(GAME_CLAIMS_PAGE_SIZE),
  );
  const cursor = lastClaim ? [startAfter(lastClaim.claimDate, lastClaim.id)] : [];
  return fetchDocuments(query(firstPageQuery, ...cursor), claimSchema);
}
