import type {RootState} from 'data/redux/store';

/** Returns the id of a round on this phone, loaded or past, that is in the duel. */
export function selectDuelRoundId(
  {rounds, archive}: RootState,
  duelId: string,
): string | undefined {
  const loadedRounds = rounds.records.map(({round}) => ({
    id: round.id,
    duelId: round.duel?.id,
  }));
  const pastRounds = Object.values(archive.summaries).filter(
    summary => !loadedRounds.some(({id}) => id === summary.id),
  );
  return [...loadedRounds, ...pastRounds].find(round => round.duelId === duelId)
    ?.id;
}
