import {createContext, useContext, useMemo, type ReactNode} from 'react';

import {useAppSelector} from 'data/redux/hooks';
import {type Round, useRound} from 'data/redux/rounds';
import type {Match} from 'features/match';

import {selectMatch} from './selectMatch';

export type LoadedRound = {round: Round; match: Match};

const RoundContext = createContext<LoadedRound | null>(null);

type Props = {
  roundId: string;
  /** Drawn instead of `children` while the round is loading or missing. */
  fallback?: ReactNode;
  children: ReactNode;
};

export function RoundProvider({roundId, fallback = null, children}: Props) {
  const round = useRound(roundId);
  const match = useAppSelector(state => selectMatch(state, roundId));
  const value = useMemo(() => round && match && {round, match}, [round, match]);
  return value ? (
    <RoundContext value={value}>{children}</RoundContext>
  ) : (
    fallback
  );
}

export function useLoadedRound(): LoadedRound {
  const value = useContext(RoundContext);
  if (!value) {
    throw new Error('useLoadedRound was called outside a RoundProvider');
  }
  return value;
}
