interface Favorites {
  favoriteGameIds: ReadonlySet<string>;
  toggleFavorite: (gameId: string) => void;
}

export function useFavorites(): Favorites {
  return { favoriteGameIds: new Set(), toggleFavorite: () => undefined };
}
