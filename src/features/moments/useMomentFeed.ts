import {skipToken, useInfiniteQuery} from '@tanstack/react-query';
import {useMemo} from 'react';

import {unwrapResponse} from 'data/api/client';
import type {Schemas} from 'data/api/types';
import {useDataLayer} from 'data/DataContext';
import {useAppSelector} from 'data/redux/hooks';
import {
  isAuthorBlocked,
  selectBlockedAuthors,
} from 'data/redux/preferencesSlice';
import {selectRound, useRoundSync} from 'data/redux/rounds';

import {getFeedQueryKey, refetchFeed} from './feedQuery';

export type Moment = Schemas['Moment'];

/** A round's Moments, newest first and without blocked authors, kept current by its events. */
export function useMomentFeed(roundId: string) {
  const {api, queryClient} = useDataLayer();
  const code = useAppSelector(state => selectRound(state, roundId)?.code);
  const blockedAuthors = useAppSelector(selectBlockedAuthors);

  const query = useInfiniteQuery({
    queryKey: getFeedQueryKey(roundId),
    queryFn: code
      ? ({pageParam: before}) =>
          unwrapResponse(
            api.client.GET('/rounds/{code}/moments', {
              params: {path: {code}, query: {before}},
            }),
          )
      : skipToken,
    initialPageParam: undefined as number | undefined,
    getNextPageParam: (page: Schemas['MomentPage']) => page.nextBefore,
  });

  useRoundSync(roundId, event => {
    if (event.type === 'moment') {
      void refetchFeed(queryClient, roundId);
    }
  });

  const pages = query.data?.pages;
  const moments = useMemo(
    () =>
      (pages ?? [])
        .flatMap(page => page.moments)
        .filter(moment => !isAuthorBlocked(blockedAuthors, moment)),
    [blockedAuthors, pages],
  );

  return {moments, query};
}

/** Returns a function that deletes a Moment for everyone. */
export function useDeleteMoment(): (moment: Moment) => Promise<void> {
  const {api, queryClient} = useDataLayer();
  return async ({id, roundId}) => {
    await unwrapResponse(
      api.client.DELETE('/moments/{momentId}', {
        params: {path: {momentId: id}},
      }),
    );
    await refetchFeed(queryClient, roundId);
  };
}
