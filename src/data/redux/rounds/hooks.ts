import {skipToken, useQuery} from '@tanstack/react-query';
import {useEffect, useEffectEvent} from 'react';

import {unwrapResponse} from 'data/api/client';
import type {RoundEvent} from 'data/api/types';
import {useDataLayer} from 'data/DataContext';
import {findScore} from 'data/sync/snapshot';

import {useAppSelector} from '../hooks';
import {getMembersQueryKey, getRoundQueryKey} from './requests';
import {selectRound, selectRoundRecord} from './selectors';

/** Returns a round, loading a past one from storage. See `selectRoundAvailability`. */
export function useRound(roundId: string | undefined) {
  const {retainRound} = useDataLayer();
  useEffect(
    () => (roundId ? retainRound(roundId) : undefined),
    [retainRound, roundId],
  );
  return useAppSelector(state =>
    roundId ? selectRound(state, roundId) : undefined,
  );
}

/** Keeps a round live while the caller is mounted. Callers share one socket. */
export function useRoundSync(
  roundId: string,
  onEvent?: (event: RoundEvent) => void,
) {
  const {subscribeToRound} = useDataLayer();
  const handleEvent = useEffectEvent((event: RoundEvent) => onEvent?.(event));
  useEffect(
    () => subscribeToRound(roundId, event => handleEvent(event)),
    [subscribeToRound, roundId],
  );
}

/** Queries who has joined. Host only; it stays current under `useRoundSync`. */
export function useMembers(roundId: string) {
  const {api} = useDataLayer();
  const isListed = useAppSelector(state => {
    const round = selectRound(state, roundId);
    return round?.role === 'host' && round.code !== null;
  });
  return useQuery({
    queryKey: getMembersQueryKey(roundId),
    enabled: isListed,
    queryFn: async () => {
      const {members} = await unwrapResponse(
        api.client.GET('/rounds/{roundId}/members', {
          params: {path: {roundId}},
        }),
      );
      return members;
    },
  });
}

/** Queries the edits of one cell that have reached the server, latest first. */
export function useScoreHistory(
  roundId: string,
  {playerId, hole}: {playerId: string; hole: number},
) {
  const {api} = useDataLayer();
  const code = useAppSelector(state => selectRound(state, roundId)?.code);
  const operationId = useAppSelector(state => {
    const record = selectRoundRecord(state, roundId);
    return findScore(record?.confirmed.scores ?? [], {playerId, hole})
      ?.operationId;
  });
  return useQuery({
    queryKey: [
      ...getRoundQueryKey(roundId),
      'history',
      playerId,
      hole,
      operationId,
    ],
    queryFn:
      code && operationId
        ? async () => {
            const {edits} = await unwrapResponse(
              api.client.GET('/rounds/{code}/score-history', {
                params: {path: {code}, query: {playerId, hole}},
              }),
            );
            return edits;
          }
        : skipToken,
  });
}
