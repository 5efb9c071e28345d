import {parseCode} from './parseCode';

describe('parseCode', () => {
  it.each([
    'K7PX4M',
    'k7px4m',
    '  K7PX4M\n',
    'K7P X4M',
    'k7p-x4m',
    'K7P–X4M',
    '“K7PX4M”.',
    '\u200bK7PX4M\u00a0',
    'Ｋ７ＰＸ４Ｍ',
    'The code is k7p x4m, see you on the tee',
    'Code: K7PX4M',
  ])('reads %j as a code of unknown kind', text => {
    expect(parseCode(text)).toEqual({code: 'K7PX4M', kind: null});
  });

  it.each([
    'https://twodown.example/r/K7PX4M',
    'twodown.example/r/k7px4m/',
    'https://twodown.example/r/K7PX4M?utm_source=sms#chat',
    'twodown://r/K7PX4M',
    'Follow our Nassau at Cedar Ridge: https://twodown.example/r/K7PX4M.',
  ])('reads the round code in %j', text => {
    expect(parseCode(text)).toEqual({code: 'K7PX4M', kind: 'round'});
  });

  it('reads the code in a duel link', () => {
    expect(parseCode('https://twodown.example/d/K7PX4M')).toEqual({
      code: 'K7PX4M',
      kind: 'duel',
    });
  });

  it.each([
    ['', 'empty'],
    [' - ', 'empty'],
    ['K7PX4', 'length'],
    ['K7PX4MM', 'length'],
    ['https://twodown.example/r/K7PX4MM', 'length'],
    ['K7PX40', 'lookalike'],
    ['k7pxim', 'lookalike'],
    ['K7P*4M', 'character'],
    ['https://example.com/news', 'link'],
  ])('rejects %j with the error %s', (text, expectedError) => {
    expect(parseCode(text)).toEqual({error: expectedError});
  });
});
