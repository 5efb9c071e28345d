import {skipToken, useQuery} from '@tanstack/react-query';

import {useDataLayer} from 'data/DataContext';
import {useAppDispatch} from 'data/redux/hooks';
import {selectPastRounds} from 'data/redux/rounds/selectors';

import {fetchDuel, refreshDuel} from './requests';
import {selectDuel} from './slice';
import {loadDuel} from './storage';

/** Returns a function that resolves a code to its duel, or to null. */
export function useFindDuel() {
  const dispatch = useAppDispatch();
  return (code: string) => dispatch(fetchDuel(code));
}

/** Queries the duel with `code` for a group that may join it. Null data is an unknown code. */
export function useDuelLookup(code: string | undefined) {
  const findDuel = useFindDuel();
  return useQuery({
    queryKey: ['duel', code],
    queryFn: code ? () => findDuel(code) : skipToken,
    gcTime: 0,
    retry: false,
  });
}

/**
 * Loads the duels of past rounds, which have no socket, and refetches those
 * that were unsettled when last seen. Returns whether storage has been read.
 */
export function usePastDuels(): boolean {
  const {store, reportError} = useDataLayer();

  async function loadPastDuel(roundId: string, duelId: string) {
    await store.dispatch(loadDuel(duelId));
    const duel = selectDuel(store.getState(), duelId);
    if (duel && duel.status !== 'finished' && duel.status !== 'void') {
      store.dispatch(refreshDuel(roundId, duel)).catch(reportError);
    }
  }

  const {isPending} = useQuery({
    queryKey: ['pastDuels'],
    queryFn: () =>
      Promise.all(
        selectPastRounds(store.getState()).map(
          ({id, duelId}) => duelId && loadPastDuel(id, duelId),
        ),
      ),
    gcTime: 0,
  });
  return !isPending;
}
