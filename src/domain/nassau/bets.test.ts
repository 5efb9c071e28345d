import {evaluateSingles, getBet, getPressKeys} from 'test/nassau';

import {compareResults, getRunningMargins, getWorstCaseStakeCount} from '.';

const STANDARD = {autoPressMode: 'standard'} as const;
const DEGENERATE = {autoPressMode: 'degenerate'} as const;

describe('bet status', () => {
  it('is dormie when the lead equals the holes remaining', () => {
    expect(getBet(evaluateSingles('AAHHHHH'), 'front')).toMatchObject({
      status: 'live',
      isDormie: true,
    });
  });

  it('closes when the lead exceeds the holes remaining', () => {
    expect(getBet(evaluateSingles('AAHHHHA'), 'front')).toMatchObject({
      status: 'closed',
      result: 'A',
      closedOnHole: 7,
      isDormie: false,
    });
  });

  it('is halved when level after its last hole', () => {
    expect(getBet(evaluateSingles('ABHHHHHHH'), 'front').result).toBe('halved');
  });

  it('closes despite a skipped hole that cannot change the winner', () => {
    expect(getBet(evaluateSingles('AA.HHHHHH'), 'front').result).toBe('A');
  });

  it('lists each bet before its presses, front to total', () => {
    const {bets} = evaluateSingles('AAAA', {
      ...DEGENERATE,
      autoPressTotal: false,
    });

    expect(bets.map(bet => [bet.key, bet.depth])).toEqual([
      ['front', 0],
      ['front/3', 1],
      ['front/3/5', 2],
      ['front/5', 1],
      ['back', 0],
      ['total', 0],
    ]);
  });
});

describe('auto-presses', () => {
  it('opens none when the mode is off', () => {
    expect(getPressKeys(evaluateSingles('AAAA'))).toEqual([]);
  });

  it.each([1, 2, 3, 4])('opens when a side goes %d down', pressTrigger => {
    const result = evaluateSingles('B'.repeat(pressTrigger), {
      ...STANDARD,
      pressTrigger,
    });

    expect(getPressKeys(result)).toEqual([`front/${pressTrigger + 1}`]);
  });

  it("opens none after a bet's last hole", () => {
    const result = evaluateSingles('HHHHHHHAA', {
      ...STANDARD,
      autoPressTotal: false,
    });

    expect(getPressKeys(result)).toEqual([]);
  });

  it('records the margin and the hole that opened a press', () => {
    expect(
      getBet(evaluateSingles('HBB', STANDARD), 'front/4').openedAt,
    ).toEqual({afterHole: 3, margin: -2});
  });

  it('presses only base bets at multiples of the trigger in Degenerate', () => {
    const keys = getPressKeys(evaluateSingles('AAAAAA', DEGENERATE));

    expect(keys).toContain('total/7');
    expect(keys).not.toContain('total/3/7');
  });

  it('does not press a base bet at 4 down in Standard', () => {
    expect(getPressKeys(evaluateSingles('AAAAH', STANDARD))).toEqual([
      'front/3',
      'front/3/5',
    ]);
  });

  it('presses the later start hole when depth and segment tie in Standard', () => {
    const result = evaluateSingles('HHAA', {
      ...STANDARD,
      manualPresses: [
        {parentKey: 'front', startHole: 2},
        {parentKey: 'front', startHole: 3},
      ],
    });

    expect(getPressKeys(result)).toEqual(['front/2', 'front/3', 'front/3/5']);
  });

  it('presses the lower key when the start holes also tie in Standard', () => {
    const result = evaluateSingles('HHHAA', {
      ...STANDARD,
      manualPresses: [
        {parentKey: 'front', startHole: 2},
        {parentKey: 'front', startHole: 3},
        {parentKey: 'front/3', startHole: 4},
        {parentKey: 'front/2', startHole: 4},
      ],
    });

    expect(result.bets.filter(bet => bet.openedBy === 'auto')).toMatchObject([
      {key: 'front/2/4/6'},
    ]);
  });

  it('marks a bet that Standard passed over', () => {
    const result = evaluateSingles('AAA', STANDARD);

    expect(getBet(result, 'total').passedOverAt).toEqual({
      afterHole: 2,
      margin: 2,
    });
  });

  it('clears the mark once the bet is pressed', () => {
    const result = evaluateSingles('AAH', STANDARD);

    expect(getBet(result, 'total').passedOverAt).toBeNull();
  });

  it('starts a front press on hole 1 after hole 9 when play began on hole 8', () => {
    const result = evaluateSingles('.......AA', {...STANDARD, startingHole: 8});

    expect(getBet(result, 'front/1')).toMatchObject({
      endHole: 7,
      holesRemaining: 7,
    });
  });

  it('builds the largest known tree', () => {
    const {bets} = evaluateSingles('AAAAABBBAAABBBAAAA', {
      ...DEGENERATE,
      pressTrigger: 1,
    });

    expect(bets).toHaveLength(605);
  });
});

describe('getWorstCaseStakeCount', () => {
  it.each([
    [1, true, 'AAAABBAAABBBBAAAAA'],
    [2, true, 'HAAAAAAAABBBBAAAAA'],
    [3, true, 'BAAAAAAAAAAAAAAAAA'],
    [4, true, 'AAAAAAAAAAAAAAAAAA'],
    [1, false, 'BBBBAAAAABBBBAAAAA'],
    [2, false, 'BBBBAAAAABBBBAAAAA'],
    [3, false, 'BBBBAAAAABBBBAAAAA'],
    [4, false, 'BBBBAAAAABBBBAAAAA'],
  ])(
    'is reached at trigger %d with autoPressTotal %s by %s',
    (pressTrigger, autoPressTotal, holeWinners) => {
      const rules = {pressTrigger, autoPressTotal, startingHole: 1};

      const result = evaluateSingles(holeWinners, {
        ...DEGENERATE,
        ...rules,
        stakeCents: 1,
      });

      expect(result.netCentsByPlayer.a).toBe(getWorstCaseStakeCount(rules));
    },
  );

  it('rejects a trigger outside 1-4', () => {
    const rules = {pressTrigger: 5, autoPressTotal: true, startingHole: 1};

    expect(() => getWorstCaseStakeCount(rules)).toThrow(RangeError);
  });
});

describe('getRunningMargins', () => {
  it('skips undecided holes', () => {
    const margins = getRunningMargins(evaluateSingles('AA.B'), 'front');

    expect(margins.slice(0, 5)).toEqual([1, 2, null, 1, null]);
  });

  it('stops when the bet closes', () => {
    const margins = getRunningMargins(evaluateSingles('AAAAAB'), 'front');

    expect(margins.slice(4, 6)).toEqual([5, null]);
  });
});

describe('compareResults', () => {
  it('lists the presses that a correction removed', () => {
    const change = compareResults(
      evaluateSingles('AA', STANDARD),
      evaluateSingles('AH', STANDARD),
    );

    expect(change.removedPresses).toMatchObject([{key: 'front/3'}]);
  });

  it('lists the presses that a correction added', () => {
    const change = compareResults(
      evaluateSingles('AH', STANDARD),
      evaluateSingles('AA', STANDARD),
    );

    expect(change.addedPresses).toMatchObject([{key: 'front/3'}]);
  });

  it('reports the bet and the money that changed sides', () => {
    const change = compareResults(
      evaluateSingles('AHHHHHHHH'),
      evaluateSingles('BHHHHHHHH'),
    );

    expect(change).toMatchObject({
      changedBets: [{key: 'front', result: 'B'}],
      netChangeCentsByPlayer: {a: -2000, b: 2000},
    });
  });
});
