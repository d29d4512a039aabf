import { usePlayerData } from './usePlayerData';

interface Favorites {
  favoriteGameIds: ReadonlySet<string>;
  toggleFavorite: (gameId: string) => void;
}

export function useFavorites(): Favorites {
  const { favoriteGameIds, store, showSaveFailure } = usePlayerData();

  function toggleFavorite(gameId: string): void {
    const type = favoriteGameIds.has(gameId) ? 'removeFavorite' : 'addFavorite';
    store.saveChanges([{ type, gameId }]).catch(showSaveFailure);
  }

  return { favoriteGameIds, toggleFavorite };
}
