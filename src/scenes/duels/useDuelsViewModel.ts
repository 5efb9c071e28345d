import {useMemo} from 'react';

import {selectDuelsById, usePastDuels} from 'data/duels';
import {useAppSelector} from 'data/redux/hooks';
import {selectActiveRounds, selectPastRounds} from 'data/redux/rounds';
import {type DuelView, toDuelView} from 'features/duels';

export type DuelEntry = {roundId: string; view: DuelView};

export function useDuelsViewModel() {
  const isLoaded = usePastDuels();
  const duelsById = useAppSelector(selectDuelsById);
  const activeRounds = useAppSelector(selectActiveRounds);
  const pastRounds = useAppSelector(selectPastRounds);

  const entries = useMemo(
    () =>
      [
        ...activeRounds.map(round => ({round, duelId: round.duel?.id})),
        ...pastRounds.map(round => ({round, duelId: round.duelId})),
      ].flatMap(({round, duelId}): DuelEntry[] => {
        const duel = duelId ? duelsById[duelId] : undefined;
        return duel ? [{roundId: round.id, view: toDuelView(duel, round)}] : [];
      }),
    [activeRounds, pastRounds, duelsById],
  );

  return {isLoaded, entries};
}
