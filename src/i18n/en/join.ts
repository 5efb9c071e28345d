export const join = {
  title: 'Join Round',
  headline: 'Got a code?',
  intro:
    'Type it, or paste the link. You don’t need an account to play or watch.',
  code: 'Code',
  paste: 'Paste',
  codeErrors: {
    empty: 'Enter the 6-character code.',
    length: 'A code has 6 characters.',
    lookalike: 'Codes never contain O, I, 0 or 1. Check those characters.',
    character: 'A code has only letters and digits.',
    link: 'That link has no Two Down code in it.',
  },
  name: 'Your name',
  nameHint: 'The group sees it in chat.',
  submit: 'Join',
  choice: {
    title: 'Are you playing?',
    matchTitle: 'Are you %{name}?',
    player: 'Side %{side} · Handicap %{handicap}',
    claimed: 'Already joined on another phone',
    watch: 'Just watch',
    watchHint: 'Follow the scores and chat',
    joinAs: 'Join as %{name}',
    joinAsViewer: 'Watch the round',
  },
  viewersOnly: 'The host set this code to watch only.',
  link: {
    loading: 'Opening the round',
    notFoundMessage:
      'The link may be incomplete, or the host has deleted the round.',
    failedTitle: 'Couldn’t open the round',
    enterCode: 'Enter a code',
  },
};
