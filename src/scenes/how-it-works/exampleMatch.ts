import {evaluateRound, type Outcome} from 'domain/nassau';
import type {Match} from 'features/match';
import {PLACEHOLDER_CARD, toHoles} from 'features/setup/card';
import {translate} from 'i18n';

// prettier-ignore
const HOLE_WINNERS: Outcome[] = [
  'A', 'A', 'halved', 'B', 'halved', 'A', 'B', 'halved', 'halved',
  'halved', 'B', 'halved', 'A', 'halved', 'A', 'halved', 'halved', 'halved',
];

/** The page's worked example, scored by the same engine as a real round. */
export function createExampleMatch(currency: string): Match {
  const players = (['A', 'B'] as const).map(team => ({
    id: team,
    name: translate(`howItWorks.names.${team}`),
    handicapIndex: 0,
    team,
  }));
  const result = evaluateRound({
    stakeCents: 500,
    autoPressMode: 'standard',
    pressTrigger: 2,
    autoPressTotal: false,
    allowancePct: 100,
    startingHole: 1,
    holes: toHoles(PLACEHOLDER_CARD),
    players,
    scores: HOLE_WINNERS.flatMap((winner, index) =>
      players.map(({id, team}) => ({
        playerId: id,
        hole: index + 1,
        gross: winner === team ? 4 : 5,
        isPickedUp: false,
      })),
    ),
    manualPresses: [],
  });
  return {result, players, currency, isFinished: true, earlyEnd: null};
}
