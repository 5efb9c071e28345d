export const join = {
  code: 'Code',
  paste: 'Paste',
  codeErrors: {
    empty: 'Enter the 6-character code.',
    length: 'A code has 6 characters.',
    lookalike: 'Codes never contain O, I, 0 or 1. Check those characters.',
    character: 'A code has only letters and digits.',
    link: 'That link has no Two Down code in it.',
  },
};
