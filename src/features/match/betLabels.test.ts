import {buildMatch} from 'test/buildMatch';
import {buildSingles, evaluateSingles, getBet} from 'test/nassau';

import {
  formatBetParent,
  formatBetPayout,
  formatBetProgress,
  formatBetStatus,
  formatPassedOver,
  formatPressReason,
  formatSpokenBetStatus,
} from './betLabels';

const getFrontBet = (holeWinners: string) =>
  getBet(evaluateSingles(holeWinners), 'front');

describe('formatBetStatus', () => {
  it.each([
    ['', '–'],
    ['AB', 'AS'],
    ['AA', 'A 2 UP'],
    ['B', 'B 1 UP'],
    ['AAAHHHH', 'A 3&2'],
    ['HHHHHHHHB', 'B 1 UP'],
  ])('labels the front nine after "%s" as %s', (holeWinners, expected) => {
    expect(formatBetStatus(getFrontBet(holeWinners))).toBe(expected);
  });

  it('spells out an early win for screen readers', () => {
    expect(formatSpokenBetStatus(getFrontBet('AAAHHHH'))).toBe(
      'Side A won 3 and 2',
    );
  });
});

describe('formatBetProgress', () => {
  it('marks a lead equal to the holes remaining as dormie', () => {
    expect(formatBetProgress(getFrontBet('AAHHHHH'), null)).toBe(
      'Dormie · 2 to play',
    );
  });

  it.each([
    ['void', 'Void'],
    ['pay', 'Paid as it stood'],
  ] as const)('says what earlyEnd %s did to a live bet', (earlyEnd, text) => {
    expect(formatBetProgress(getFrontBet('A'), earlyEnd)).toBe(text);
  });

  it('calls an unstarted bet void even when live bets are paid', () => {
    expect(formatBetProgress(getFrontBet(''), 'pay')).toBe('Void');
  });
});

describe('a press', () => {
  it('says who was down, by how many and after which hole', () => {
    const result = evaluateSingles('AA', {autoPressMode: 'standard'});

    expect(formatPressReason(getBet(result, 'front/3'))).toBe(
      'Auto · B was 2 down after 2',
    );
  });

  it('says that a manual press was made at all square', () => {
    const result = evaluateSingles('AB', {
      manualPresses: [{parentKey: 'front', startHole: 3}],
    });

    expect(formatPressReason(getBet(result, 'front/3'))).toBe(
      'Manual · All square after 2',
    );
  });

  it('names a parent press by its start hole', () => {
    const result = evaluateSingles('AAAA', {autoPressMode: 'standard'});

    expect(formatBetParent(getBet(result, 'front/3/5'))).toBe(
      'On the press from 3',
    );
  });
});

it('says when Standard mode passed a bet over', () => {
  const result = evaluateSingles('AA', {autoPressMode: 'standard'});

  expect(formatPassedOver(getBet(result, 'total'))).toMatch(
    /^Passed over after 2/,
  );
});

describe('formatBetPayout', () => {
  it.each([
    ['BBBBB', 'B +$10'],
    ['HHHHHHHHH', 'Halved'],
    ['BB', null],
  ])('pays the front nine after "%s" as %s', (holeWinners, expected) => {
    const match = buildMatch(buildSingles(holeWinners));

    expect(formatBetPayout(getBet(match.result, 'front'), match)).toBe(
      expected,
    );
  });
});
