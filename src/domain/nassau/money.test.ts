import {
  buildCard,
  buildFourBall,
  buildScores,
  evaluateSingles,
  getBet,
} from 'test/nassau';

import {evaluateRound, getBetNetCents, settleMatch} from '.';
import {matchTransfers} from './money';

function evaluateFourBall(holeWinners: string) {
  const round = buildFourBall({stakeCents: 500});
  return evaluateRound({
    ...round,
    scores: round.players.flatMap(({id, team}) =>
      buildScores(id, buildCard(holeWinners, team)),
    ),
  });
}

describe('payout', () => {
  it('moves the stake to or from each opponent in 4-Ball', () => {
    expect(evaluateFourBall('AAAAA').netCentsByPlayer).toEqual({
      a1: 1000,
      a2: 1000,
      b1: -1000,
      b2: -1000,
    });
  });

  it('settles a 4-Ball with two transfers, in player order', () => {
    expect(evaluateFourBall('BBBBB').settlementLines).toEqual([
      {fromPlayerId: 'a1', toPlayerId: 'b1', amountCents: 1000},
      {fromPlayerId: 'a2', toPlayerId: 'b2', amountCents: 1000},
    ]);
  });

  it('pays nothing for halved bets', () => {
    expect(evaluateSingles('H'.repeat(18)).settlementLines).toEqual([]);
  });

  it('leaves live bets out of the running net', () => {
    expect(evaluateSingles('AA').netCentsByPlayer).toEqual({a: 0, b: 0});
  });

  it('gives the amount of one bet for each side', () => {
    const result = evaluateFourBall('AAAAA');
    const front = getBet(result, 'front');

    expect(getBetNetCents(result, front, 'A')).toBe(1000);
    expect(getBetNetCents(result, front, 'B')).toBe(-1000);
  });
});

describe('ending early', () => {
  // A has won the front and leads the total; the back has not started.
  const result = evaluateSingles('AAAAA');

  it('pays only closed bets when live bets are void', () => {
    expect(settleMatch(result, 'void').netCentsByPlayer.a).toBe(1000);
  });

  it('pays live bets to their leader when they pay as they stand', () => {
    expect(settleMatch(result, 'pay').netCentsByPlayer.a).toBe(2000);
  });
});

describe('matchTransfers', () => {
  it('pairs the largest debtor with the largest creditor', () => {
    const lines = matchTransfers([
      {playerId: 'p1', cents: -100},
      {playerId: 'p2', cents: 200},
      {playerId: 'p3', cents: -600},
      {playerId: 'p4', cents: 500},
    ]);

    expect(lines).toEqual([
      {fromPlayerId: 'p3', toPlayerId: 'p4', amountCents: 500},
      {fromPlayerId: 'p1', toPlayerId: 'p2', amountCents: 100},
      {fromPlayerId: 'p3', toPlayerId: 'p2', amountCents: 100},
    ]);
  });
});
