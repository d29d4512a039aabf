import type { AskTurn } from '@prizetally/domain/ask';
import {
  useInfiniteQuery,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { fetchTurnPage, prependTurn, storeTurn, TURNS_PER_PAGE } from '../data/askHistory';
import { mergePages, type FetchedList } from '../data/offlineFallback';
import { useAccount } from './useAccount';
import { useServices } from './useServices';

const queryKey = ['askHistory'];

type TurnPages = InfiniteData<FetchedList<AskTurn>>;

export interface AskHistory {
  query: UseInfiniteQueryResult<FetchedList<AskTurn>>;
  /** Newest first. */
  turns: readonly AskTurn[];
  addTurn: (turn: AskTurn) => Promise<void>;
}

export function useAskHistory(): AskHistory {
  const { firebase } = useServices();
  const { userId } = useAccount();
  const queryClient = useQueryClient();
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }: { pageParam: AskTurn | null }) =>
      fetchTurnPage(firebase, userId, pageParam),
    initialPageParam: null,
    getNextPageParam: ({ items }) => (items.length < TURNS_PER_PAGE ? null : items.at(-1)),
    select: mergePages<AskTurn>,
    staleTime: 0,
  });

  async function addTurn(turn: AskTurn): Promise<void> {
    // A failed fetch returns the device's copy, so that copy must hold the turn.
    await storeTurn(userId, turn);
    // A fetch that started before the turn was stored would remove it again.
    await queryClient.cancelQueries({ queryKey });
    const cached = queryClient.getQueryData<TurnPages>(queryKey);
    const [firstPage = { items: [], isFallback: true }, ...olderPages] = cached?.pages ?? [];
    const items = prependTurn(turn, firstPage.items);
    queryClient.setQueryData<TurnPages>(queryKey, {
      pages: [{ ...firstPage, items }, ...olderPages],
      pageParams: cached?.pageParams ?? [null],
    });
    if (firstPage.isFallback) void queryClient.invalidateQueries({ queryKey });
  }

  return { query, turns: query.data?.items ?? [], addTurn };
}
