import {buildSingles, evaluateSingles, getBet, getPressKeys} from 'test/nassau';

import {evaluateRound} from '.';

it('acceptance check 1: handicaps 4 and 10 give B strokes on indexes 1-6 and A none', () => {
  const round = buildSingles('', {
    players: [
      {id: 'a', handicapIndex: 4, team: 'A'},
      {id: 'b', handicapIndex: 10, team: 'B'},
    ],
  });

  expect(evaluateRound(round).strokesByPlayer).toEqual({
    a: round.holes.map(() => 0),
    b: round.holes.map(hole => (hole.strokeIndex <= 6 ? 1 : 0)),
  });
});

it('acceptance check 2: Standard opens one front press over holes 3-9 when A is 2 up', () => {
  const result = evaluateSingles('AA', {autoPressMode: 'standard'});

  expect(result.bets.filter(bet => bet.kind === 'press')).toMatchObject([
    {segment: 'front', startHole: 3, endHole: 9},
  ]);
  expect(getBet(result, 'front').margin).toBe(2);
});

it('acceptance check 3: Degenerate presses the base bet and the first press after hole 4', () => {
  const result = evaluateSingles('AAAA', {autoPressMode: 'degenerate'});

  expect(getPressKeys(result)).toEqual(
    expect.arrayContaining(['front/5', 'front/3/5']),
  );
});

it('acceptance check 4: after hole 1 the back is pending and the total counts the hole', () => {
  const result = evaluateSingles('A');

  expect(getBet(result, 'back').status).toBe('pending');
  expect(getBet(result, 'total')).toMatchObject({status: 'live', margin: 1});
});

it('acceptance check 5: B pays A 10 when A wins front and total and B wins back', () => {
  const result = evaluateSingles('AAHHHHHHHBHHHHHHHH', {stakeCents: 1000});

  expect(result.settlementLines).toEqual([
    {fromPlayerId: 'b', toPlayerId: 'a', amountCents: 1000},
  ]);
});
