import {buildMatch} from 'test/buildMatch';
import {buildCard, buildFourBall, buildScores, buildSingles} from 'test/nassau';

import {getScoreboard} from './scoreboard';
import {getPayments, getSettlementSummary} from './settlement';

const FRONT_WON_BY_A = buildFourBall({
  scores: [
    ...['a1', 'a2'].flatMap(id => buildScores(id, buildCard('AAAAA', 'A'))),
    ...['b1', 'b2'].flatMap(id => buildScores(id, buildCard('AAAAA', 'B'))),
  ],
});

it('names the winning side and what each of its players receives', () => {
  expect(getSettlementSummary(buildMatch(FRONT_WON_BY_A))).toMatchObject({
    headline: 'Maya & Theo win',
    amount: '$20',
    hasSeveralWinners: true,
  });
});

it('has no amount when the money is level', () => {
  const match = buildMatch(buildSingles('H'.repeat(18)));

  expect(getSettlementSummary(match)).toMatchObject({
    headline: 'All square',
    amount: null,
  });
});

it('includes live bets in the payments when an early end pays them', () => {
  const match = buildMatch(buildSingles('B'), {earlyEnd: 'pay'});

  expect(getPayments(match).map(payment => payment.sentence)).toEqual([
    'Maya pays Sam $20',
  ]);
});

it('shows the total bet and the closed money on the scoreboard', () => {
  expect(getScoreboard(buildMatch(FRONT_WON_BY_A))).toMatchObject({
    sides: {
      A: {names: 'Maya · Theo', net: 'A · +$20'},
      B: {names: 'Jordan · Sam', net: 'B · −$20'},
    },
    status: 'A 5 UP',
    progress: 'Thru 5',
  });
});
