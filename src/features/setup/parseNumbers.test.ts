import {parseHandicapIndex, parseStake} from './parseNumbers';

describe('parseHandicapIndex', () => {
  it.each([
    ['12.4', 12.4],
    ['12,4', 12.4],
    [' 12 ', 12],
    ['12.', 12],
    ['12.40', 12.4],
    ['.5', 0.5],
    ['07', 7],
    ['0', 0],
    ['54', 54],
    ['１２．４', 12.4],
  ])('reads %j as %d', (text, expectedValue) => {
    expect(parseHandicapIndex(text)).toEqual({value: expectedValue});
  });

  it.each([
    [' ', 'empty'],
    ['+2', 'plus'],
    ['+ 1,5', 'plus'],
    ['-2', 'plus'],
    ['−0.4', 'plus'],
    ['12.45', 'precision'],
    ['12.405', 'precision'],
    ['54.1', 'range'],
    ['124', 'range'],
    ['ten', 'format'],
    ['1 2', 'format'],
    ['1e1', 'format'],
    ['1.2.3', 'format'],
  ])('rejects %j with the error %s', (text, expectedError) => {
    expect(parseHandicapIndex(text)).toEqual({error: expectedError});
  });
});

describe('parseStake', () => {
  it.each([
    ['5', 5],
    ['$5', 5],
    ['$ 5', 5],
    ['US$5', 5],
    ['5 €', 5],
    ['5.00', 5],
    ['5,00', 5],
    [' 1,000 ', 1000],
    ['1\u202f000', 1000],
    ['1’000', 1000],
    ['$10,000.00', 10_000],
  ])('reads %j as %d', (text, expectedValue) => {
    expect(parseStake(text)).toEqual({value: expectedValue});
  });

  it.each([
    ['', 'empty'],
    ['2.50', 'fraction'],
    ['2,5', 'fraction'],
    ['.50', 'fraction'],
    ['1.000', 'ambiguous'],
    ['0', 'range'],
    ['-5', 'range'],
    ['10001', 'range'],
    ['$', 'format'],
    ['five', 'format'],
    ['5k', 'format'],
    ['5-5-10', 'format'],
    ['1,00,0', 'format'],
  ])('rejects %j with the error %s', (text, expectedError) => {
    expect(parseStake(text)).toEqual({error: expectedError});
  });
});
