import { gameDailySeriesSchema, type GameDaily } from '@prizetally/domain/gameDaily';
import type { Game } from '@prizetally/domain/game';
import { doc } from 'firebase/firestore';
import type { FirebaseClient } from '../../firebase';
import { fetchDocument } from './server';

/** Omits the days after game.asOfDate, which a newer import can already have written. */
export async function fetchGameDailies(
  { firestore }: FirebaseClient,
  game: Game,
): Promise<GameDaily[]> {
  const series = await fetchDocument(doc(firestore, 'gameDailies', game.id), gameDailySeriesSchema);
  return series?.days.filter((day) => day.date <= game.asOfDate) ?? [];
}
