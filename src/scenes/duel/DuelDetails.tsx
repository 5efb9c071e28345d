import type {Duel} from 'data/duels';
import {listDuelPlayers, TermsCard} from 'features/duels';
import {StrokesCard} from 'features/setup/fields/StrokesCard';

/** The strokes and the terms, as they were fixed when the groups linked. */
export function DuelDetails({duel}: {duel: Duel}) {
  return (
    <>
      <StrokesCard
        players={listDuelPlayers(duel.sideA.players, duel.sideB?.players ?? [])}
        allowancePct={duel.allowancePct}
      />
      <TermsCard duel={duel} />
    </>
  );
}
