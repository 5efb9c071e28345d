import {
  buildScores,
  buildSingles,
  evaluateSingles,
  getBet,
  getPressKeys,
} from 'test/nassau';

import {
  evaluateRound,
  getAvailablePresses,
  getCancellablePresses,
  MAX_MANUAL_PRESSES,
  type RoundInput,
} from '.';

function listAvailable(round: RoundInput) {
  return getAvailablePresses(round, evaluateRound(round));
}

function listCancellable(round: RoundInput) {
  return getCancellablePresses(round, evaluateRound(round));
}

describe('manual presses', () => {
  it("uses up its parent's margin for auto-presses", () => {
    const result = evaluateSingles('AAH', {
      autoPressMode: 'standard',
      manualPresses: [{parentKey: 'total', startHole: 3}],
    });

    expect(getPressKeys(result)).toEqual(['front/3', 'total/3']);
  });

  it('may press twice at the same margin', () => {
    const result = evaluateSingles('AH', {
      manualPresses: [
        {parentKey: 'front', startHole: 2},
        {parentKey: 'front', startHole: 3},
      ],
    });

    expect(getPressKeys(result)).toEqual(['front/2', 'front/3']);
  });

  it('makes one bet of a press that is stored twice', () => {
    const press = {parentKey: 'front', startHole: 2};

    const result = evaluateSingles('AA', {manualPresses: [press, press]});

    expect(getBet(result, 'front/2').margin).toBe(1);
  });

  it('opens after a skipped hole', () => {
    const result = evaluateSingles('A.B', {
      manualPresses: [{parentKey: 'front', startHole: 3}],
    });

    expect(getBet(result, 'front/3').margin).toBe(-1);
  });

  it.each([
    {parentKey: 'front', startHole: 12},
    {parentKey: 'middle', startHole: 2},
  ])('ignores the impossible press %j', press => {
    const result = evaluateSingles('A', {manualPresses: [press]});

    expect(getPressKeys(result)).toEqual([]);
  });
});

describe('getAvailablePresses', () => {
  it('offers each live bet from the next hole', () => {
    expect([...listAvailable(buildSingles('AH')).values()]).toEqual([
      {parentKey: 'front', startHole: 3},
      {parentKey: 'total', startHole: 3},
    ]);
  });

  it('starts after a hole that only one player has scored', () => {
    const round = buildSingles('', {
      scores: [...buildScores('a', [4, 4]), ...buildScores('b', [5])],
    });

    expect(listAvailable(round).get('front')?.startHole).toBe(3);
  });

  it('offers a bet that the latest hole has just closed', () => {
    expect(listAvailable(buildSingles('AAAAA')).has('front')).toBe(true);
  });

  it('does not offer a bet that closed earlier', () => {
    expect(listAvailable(buildSingles('AAAAAH')).has('front')).toBe(false);
  });

  it("offers nothing once the segment's last hole has a score", () => {
    expect(listAvailable(buildSingles('HHHHHHHHH')).has('front')).toBe(false);
  });

  it('does not offer a press that is already open', () => {
    const round = buildSingles('AA', {autoPressMode: 'standard'});

    expect([...listAvailable(round).keys()]).toEqual(['total']);
  });

  it('offers nothing at the limit', () => {
    const manualPresses = Array.from({length: MAX_MANUAL_PRESSES}, () => ({
      parentKey: 'front',
      startHole: 2,
    }));

    expect(listAvailable(buildSingles('AH', {manualPresses})).size).toBe(0);
  });
});

describe('getCancellablePresses', () => {
  const press = {parentKey: 'front', startHole: 2};

  it('offers a press whose start hole has no score', () => {
    const round = buildSingles('A', {manualPresses: [press]});

    expect(listCancellable(round).get('front/2')).toEqual([press]);
  });

  it('offers nothing once one player has scored the start hole', () => {
    const round = buildSingles('', {
      manualPresses: [press],
      scores: [...buildScores('a', [4, 'X']), ...buildScores('b', [5])],
    });

    expect(listCancellable(round).size).toBe(0);
  });

  it('maps a re-attached bet to every stored press behind it', () => {
    const manualPresses = [
      {parentKey: 'front/3', startHole: 5},
      {parentKey: 'front', startHole: 5},
    ];

    const round = buildSingles('HHHH', {manualPresses});

    expect(listCancellable(round).get('front/5')).toEqual(manualPresses);
  });
});
