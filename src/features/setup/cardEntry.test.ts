import {isCellComplete, isPastedRow, parsePastedRow} from './cardEntry';

const PARS = [5, 4, 4, 4, 4, 3, 3, 5, 4, 4, 5, 3, 4, 4, 3, 4, 4, 4];
const STROKE_INDEXES = [
  3, 1, 13, 5, 9, 17, 15, 7, 11, 8, 2, 18, 6, 10, 16, 4, 14, 12,
];

describe('parsePastedRow', () => {
  it.each([
    ['spaces', STROKE_INDEXES.join(' ')],
    ['commas', STROKE_INDEXES.join(',')],
    ['semicolons', STROKE_INDEXES.join('; ')],
    ['tabs and a label', `Handicap\t${STROKE_INDEXES.join('\t')}\t\r\n`],
    ['one value a line', STROKE_INDEXES.join('\r\n')],
    ['table borders', `| SI | ${STROKE_INDEXES.join(' | ')} |`],
    ['spreadsheet decimals', STROKE_INDEXES.map(n => `${n}.0`).join('\t')],
  ])('reads stroke indexes with %s', (_description, text) => {
    expect(parsePastedRow('strokeIndex', text, 0)).toEqual({
      startIndex: 0,
      values: STROKE_INDEXES,
    });
  });

  it('ignores the OUT, IN and TOTAL columns of a par row', () => {
    const text = 'Par 5 4 4 4 4 3 3 5 4 36 4 5 3 4 4 3 4 4 4 35 71';

    expect(parsePastedRow('par', text, 0)).toMatchObject({values: PARS});
  });

  it('reads pars written without separators', () => {
    expect(parsePastedRow('par', '544443354 453443444', 0)).toMatchObject({
      values: PARS,
    });
  });

  it('places 18 values from hole 1 whichever cell received them', () => {
    expect(parsePastedRow('par', PARS.join(' '), 6)).toMatchObject({
      startIndex: 0,
    });
  });

  it('places nine values from the cell that received them', () => {
    expect(parsePastedRow('par', PARS.slice(9).join(' '), 9)).toEqual({
      startIndex: 9,
      values: PARS.slice(9),
    });
  });

  it('rejects nine values that run past hole 18', () => {
    expect(parsePastedRow('par', PARS.slice(9).join(' '), 10)).toEqual({
      error: 'count',
      valueCount: 9,
    });
  });

  it('rejects a row with a missing value, which would shift later holes', () => {
    const text = STROKE_INDEXES.slice(1).join(' ');

    expect(parsePastedRow('strokeIndex', text, 0)).toEqual({
      error: 'count',
      valueCount: 17,
    });
  });

  it('rejects text without numbers', () => {
    expect(parsePastedRow('par', 'Par', 0)).toMatchObject({error: 'empty'});
  });
});

describe('isPastedRow', () => {
  it('treats a two-digit stroke index as one value', () => {
    expect(isPastedRow('strokeIndex', '17')).toBe(false);
  });

  it('detects several values', () => {
    expect(isPastedRow('strokeIndex', '1 7')).toBe(true);
  });
});

describe('isCellComplete', () => {
  it.each(['2', '9', '10', '18', '1 ', '1,'])(
    'completes the stroke index %j',
    text => {
      expect(isCellComplete('strokeIndex', text)).toBe(true);
    },
  );

  it.each(['', '1', '0', '19'])('waits after the stroke index %j', text => {
    expect(isCellComplete('strokeIndex', text)).toBe(false);
  });

  it('waits after a par outside 3 to 6', () => {
    expect(isCellComplete('par', '7')).toBe(false);
  });
});
