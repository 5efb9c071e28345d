import {buildDuel, buildOpenDuel, LEE, PRIYA} from 'test/duels';
import {ALEX, buildRoundScore, SAM} from 'test/factories';

import {toDuelView} from './duelView';

const ROUND = {players: [ALEX, SAM]};
const FINISHED = {isFinished: true};
const SETTLEMENT = {
  earlyEnd: null,
  netCentsByPlayer: {},
  lines: [],
  computedAt: '',
};

it('finds its own side by its players', () => {
  expect(toDuelView(buildDuel(), {players: [PRIYA, LEE]}).ownSide).toBe('B');
});

it('has no match while the duel is open', () => {
  expect(toDuelView(buildOpenDuel(), ROUND)).toMatchObject({
    phase: 'open',
    match: null,
  });
});

it('has no match once the duel is void', () => {
  const view = toDuelView(buildDuel({status: 'void'}), ROUND);

  expect(view).toMatchObject({phase: 'void', match: null});
});

it("counts this phone's scores before the server has them", () => {
  const scores = [ALEX, SAM].map(({id}) =>
    buildRoundScore({playerId: id, gross: 3}),
  );

  const view = toDuelView(buildDuel({sideB: {card: [4]}}), {
    ...ROUND,
    scores,
    status: 'active',
  });

  expect(view.match?.result.holeResults[0]).toBe('A');
});

it('is finished as soon as this phone finishes second', () => {
  const round = {...ROUND, scores: [], status: 'finished' as const};

  expect(toDuelView(buildDuel({sideB: FINISHED}), round).phase).toBe(
    'finished',
  );
});

it('voids live bets when a round ended early', () => {
  const duel = buildDuel({
    sideA: {...FINISHED, card: [4]},
    sideB: {...FINISHED, card: [5]},
  });

  expect(toDuelView(duel, ROUND).match?.earlyEnd).toBe('void');
});

it('is under review as soon as this phone reopens its round', () => {
  const duel = buildDuel({
    status: 'finished',
    settlement: SETTLEMENT,
    sideA: FINISHED,
    sideB: FINISHED,
  });

  const view = toDuelView(duel, {...ROUND, scores: [], status: 'active'});

  expect(view.phase).toBe('underReview');
});

it("ignores this phone's edits once the other round is deleted", () => {
  const duel = buildDuel({
    status: 'finished',
    settlement: SETTLEMENT,
    sideA: {card: [5]},
    sideB: {isDeleted: true, card: [4]},
  });
  const scores = [ALEX, SAM].map(({id}) =>
    buildRoundScore({playerId: id, gross: 2}),
  );

  const view = toDuelView(duel, {...ROUND, scores, status: 'active'});

  expect(view.phase).toBe('finished');
  expect(view.match?.result.holeResults[0]).toBe('B');
});
