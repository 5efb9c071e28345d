import {getNameError, getTextError, normalizeMessage} from './draft';

it('accepts 500 emoji, which are 1,000 UTF-16 units', () => {
  expect(getTextError('🏌'.repeat(500))).toBeUndefined();
});

it('does not count surrounding spaces', () => {
  expect(getTextError(` ${'a'.repeat(500)} `)).toBeUndefined();
});

it('says how far a message is over the limit', () => {
  expect(getTextError('a'.repeat(503))).toBe('3 over the 500-character limit.');
});

it('keeps the line breaks of a pasted message', () => {
  expect(normalizeMessage('Front: A\r\nBack: B\n')).toBe('Front: A\nBack: B');
});

it('replaces the control characters that the server refuses', () => {
  expect(normalizeMessage('Nice\u000bputt\u0000')).toBe('Nice putt');
});

it('rejects a name of spaces', () => {
  expect(getNameError('  ')).toMatch(/^Add your name/);
});

it('rejects a name over 24 characters', () => {
  expect(getNameError('a'.repeat(25))).toBe('Keep your name to 24 characters.');
});
