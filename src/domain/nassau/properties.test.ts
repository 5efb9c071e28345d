import fc from 'fast-check';

import {buildFourBall, buildScores, buildTerms} from 'test/nassau';

import {
  evaluateDuel,
  evaluateRound,
  getAvailablePresses,
  getWorstCaseStakeCount,
  type RoundInput,
  SEGMENTS,
} from '.';

fc.configureGlobal({seed: 20270110, numRuns: 300});

const holeNumber = fc.integer({min: 1, max: 18});

const card = fc.array(
  fc.oneof(
    {weight: 30, arbitrary: fc.integer({min: 3, max: 7})},
    {weight: 2, arbitrary: fc.constant('X' as const)},
    {weight: 1, arbitrary: fc.constant(null)},
  ),
  {minLength: 18, maxLength: 18},
);

const manualPress = fc
  .tuple(
    fc.constantFrom(...SEGMENTS),
    fc.array(holeNumber, {maxLength: 2}),
    holeNumber,
  )
  .map(([segment, path, startHole]) => ({
    parentKey: [segment, ...path].join('/'),
    startHole,
  }));

const rounds: fc.Arbitrary<RoundInput> = fc
  .record({
    autoPressMode: fc.constantFrom('off', 'standard', 'degenerate'),
    pressTrigger: fc.integer({min: 1, max: 4}),
    autoPressTotal: fc.boolean(),
    startingHole: holeNumber,
    manualPresses: fc.array(manualPress, {maxLength: 6}),
    isSingles: fc.boolean(),
    entries: fc.array(fc.tuple(fc.integer({min: 0, max: 540}), card), {
      minLength: 4,
      maxLength: 4,
    }),
  })
  .map(({isSingles, entries, ...rules}) => {
    const round = buildFourBall(
      rules,
      entries.map(([handicapTenths]) => handicapTenths / 10),
    );
    return {
      ...round,
      players: round.players.filter(({id}) => !isSingles || id.endsWith('1')),
      scores: round.players.flatMap(({id}, index) =>
        buildScores(id, entries[index]?.[1] ?? []),
      ),
    };
  });

function checkProperty(check: (round: RoundInput) => void) {
  fc.assert(fc.property(rounds, check));
}

it('sums the nets to zero', () => {
  checkProperty(round => {
    const nets = Object.values(evaluateRound(round).netCentsByPlayer);

    expect(nets.reduce((sum, cents) => sum + cents)).toBe(0);
  });
});

it('clears every net with the settlement lines', () => {
  checkProperty(round => {
    const {netCentsByPlayer, settlementLines} = evaluateRound(round);

    for (const {id} of round.players) {
      const receivedCents = settlementLines.reduce(
        (sum, {fromPlayerId, toPlayerId, amountCents}) =>
          sum +
          (toPlayerId === id ? amountCents : 0) -
          (fromPlayerId === id ? amountCents : 0),
        0,
      );
      expect(receivedCents).toBe(netCentsByPlayer[id]);
    }
  });
});

it('mirrors the margins and keeps the money when the sides swap', () => {
  checkProperty(round => {
    const result = evaluateRound(round);

    const swapped = evaluateRound({
      ...round,
      players: round.players.map(player => ({
        ...player,
        team: player.team === 'A' ? 'B' : 'A',
      })),
    });

    expect(swapped.bets.map(bet => [bet.key, 0 - bet.margin])).toEqual(
      result.bets.map(bet => [bet.key, bet.margin]),
    );
    expect(swapped.netCentsByPlayer).toEqual(result.netCentsByPlayer);
  });
});

it('does not depend on the order of entry', () => {
  const shuffle = <T>(items: readonly T[]) =>
    fc.shuffledSubarray([...items], {minLength: items.length});
  const roundPairs = rounds.chain(round =>
    fc.tuple(
      fc.constant(round),
      fc.record({
        scores: shuffle(round.scores),
        manualPresses: shuffle(round.manualPresses),
      }),
    ),
  );

  fc.assert(
    fc.property(roundPairs, ([round, shuffled]) => {
      expect(evaluateRound({...round, ...shuffled})).toEqual(
        evaluateRound(round),
      );
    }),
  );
});

it('gives every bet its own key', () => {
  checkProperty(round => {
    const {bets} = evaluateRound(round);

    expect(new Set(bets.map(bet => bet.key)).size).toBe(bets.length);
  });
});

it('opens at most one auto-press after a hole in Standard', () => {
  checkProperty(round => {
    const {bets} = evaluateRound({...round, autoPressMode: 'standard'});

    const holes = bets
      .filter(bet => bet.openedBy === 'auto')
      .map(bet => bet.openedAt?.afterHole);
    expect(new Set(holes).size).toBe(holes.length);
  });
});

it('adds exactly one pending bet for each press that it offers', () => {
  checkProperty(fullRound => {
    const round = {
      ...fullRound,
      startingHole: 1,
      manualPresses: [],
      scores: fullRound.scores.filter(score => score.hole <= 6),
    };
    const result = evaluateRound(round);

    for (const press of getAvailablePresses(round, result).values()) {
      const {bets} = evaluateRound({...round, manualPresses: [press]});
      expect(bets).toHaveLength(result.bets.length + 1);
      expect(bets.find(bet => bet.openedBy === 'manual')?.status).toBe(
        'pending',
      );
    }
  });
});

it('never moves more than the worst case in Degenerate', () => {
  checkProperty(round => {
    const {bets} = evaluateRound({
      ...round,
      autoPressMode: 'degenerate',
      manualPresses: [],
    });

    const countWins = (side: string) =>
      bets.filter(bet => bet.result === side).length;
    expect(Math.abs(countWins('A') - countWins('B'))).toBeLessThanOrEqual(
      getWorstCaseStakeCount(round),
    );
  });
});

it('scores a best-ball duel as the round between the same sides', () => {
  checkProperty(round => {
    const getSide = (team: string) => ({
      players: round.players.filter(player => player.team === team),
      scores: round.scores,
    });

    const duelResult = evaluateDuel({
      ...buildTerms(round),
      format: 'bestBall2',
      sideA: getSide('A'),
      sideB: getSide('B'),
    });

    expect(duelResult).toEqual(evaluateRound({...round, manualPresses: []}));
  });
});
