export const settings = {
  title: 'Settings',
  profile: 'You',
  displayName: 'Display name',
  displayNameHint: 'Used when you start or join a round.',
  theme: 'Theme',
  themes: {dark: 'Dark', sunlight: 'Sunlight'},
  themeHint: 'Sunlight is high contrast, for reading on the course.',
  lists: {
    title: 'On this phone',
    emptyTitle: 'Nothing here yet',
    question: '%{action} %{name}?',
    handicap: 'Handicap %{handicap}',
    courses: {
      title: 'Saved courses',
      empty: 'A course is saved when you start a round on it.',
      action: 'Remove',
      consequence:
        'Its card is no longer offered for new rounds. Past rounds stay as they are.',
    },
    players: {
      title: 'Saved players',
      empty: 'Players are saved, with their handicaps, when you start a round.',
      action: 'Remove',
      consequence:
        'They are no longer offered for new rounds. Past rounds stay as they are.',
    },
    blocked: {
      title: 'Blocked people',
      empty: 'You can block someone from their message or Moment.',
      action: 'Unblock',
      consequence: 'You will see their messages and Moments again.',
    },
  },
  deleteData: {
    action: 'Delete my data',
    hint: 'From this phone and our server',
    title: 'Delete all your data?',
    message:
      'Rounds you host are deleted for everyone, with your messages, Moments, saved courses and players. This can’t be undone. A subscription is cancelled separately, in your app store.',
    confirm: 'Delete everything',
    failed: 'Nothing was deleted. %{reason}',
    done: 'Your data has been deleted',
  },
};
