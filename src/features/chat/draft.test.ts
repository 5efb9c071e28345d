import {getNameError, getTextError} from './draft';

it('accepts 500 emoji, which are 1,000 UTF-16 units', () => {
  expect(getTextError('🏌'.repeat(500))).toBeUndefined();
});

it('does not count surrounding spaces', () => {
  expect(getTextError(` ${'a'.repeat(500)} `)).toBeUndefined();
});

it('says how far a message is over the limit', () => {
  expect(getTextError('a'.repeat(503))).toBe('3 over the 500-character limit.');
});

it('rejects a name of spaces', () => {
  expect(getNameError('  ')).toMatch(/^Add your name/);
});

it('rejects a name over 24 characters', () => {
  expect(getNameError('a'.repeat(25))).toBe('Keep your name to 24 characters.');
});
