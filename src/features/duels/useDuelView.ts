import {useMemo} from 'react';

import {selectDuel} from 'data/duels';
import {useAppSelector} from 'data/redux/hooks';
import type {Round} from 'data/redux/rounds';

import {type DuelView, toDuelView} from './duelView';

/** Returns the round's duel, or undefined if it has none or it has yet to load. */
export function useDuelView(round: Round | undefined): DuelView | undefined {
  const duel = useAppSelector(state => selectDuel(state, round?.duel?.id));
  return useMemo(() => duel && round && toDuelView(duel, round), [duel, round]);
}
