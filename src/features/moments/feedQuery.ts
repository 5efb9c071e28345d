import type {QueryClient} from '@tanstack/react-query';

import {getRoundQueryKey} from 'data/redux/rounds';

/** Under the round's key, so that the round's channel refetches the feed after a missed event. */
export function getFeedQueryKey(roundId: string) {
  return [...getRoundQueryKey(roundId), 'moments'];
}

export async function refetchFeed(
  queryClient: QueryClient,
  roundId: string,
): Promise<void> {
  const filters = {queryKey: getFeedQueryKey(roundId)};
  // A first fetch that is under way may predate the change, and invalidation alone would keep it.
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}
