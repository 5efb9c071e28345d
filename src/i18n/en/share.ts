export const share = {
  title: 'Share',
  codeLabel: 'Code %{characters}',
  qrLabel: 'QR code of the link',
  caption: 'Scan to watch in the app or any browser.',
  copy: 'Copy link',
  copied: 'Link copied',
  send: 'Send',
  message: 'Follow our Nassau at %{courseName} on Two Down. Code %{code}',
  sheetFailed: 'The share sheet didn’t open. Copy the link instead.',
  pending: 'Getting the round’s code',
  obstacles: {
    offline: {
      title: 'The code needs a connection',
      message:
        'Keep scoring. The round is saved on this phone, and its code appears here once you’re back online.',
      action: 'Back to the round',
    },
    paused: {
      title: 'This round isn’t shared',
      message:
        'It’s saved on this phone, but its code no longer works. Go back to the round to share it again.',
      action: 'Back to the round',
    },
    missing: {
      title: 'Round not found',
      message: 'The host has deleted it.',
      action: 'Back to Home',
    },
  },
  access: 'The code lets people',
  joinRoles: {player: 'Play or watch', viewer: 'Watch only'},
  joinRoleHints: {
    player: 'Your group can join as their players.',
    viewer: 'Everyone new joins as a viewer. Players who have joined stay.',
  },
  members: {
    title: 'Who has joined',
    empty: 'Nobody yet. Names appear here as people join.',
    playsAs: 'Playing as %{name}',
    watching: 'Watching',
    showAll: 'Show all %{count}',
    release: 'Release',
    releaseLabel: 'Release %{name}',
    releaseTitle: 'Release %{name}?',
    releaseMessage:
      '%{memberName} becomes a viewer, and another phone can join as %{name}. Scores stay as they are.',
    released: '%{name} is free to claim',
  },
};
