export const home = {
  active: 'Active',
  past: 'Past rounds',
  newRound: 'New Round',
  joinRound: 'Join Round',
  duels: 'Duels',
  emptyTitle: 'No rounds yet',
  emptyMessage:
    'Add your group and tee off. Strokes, presses and who pays whom take care of themselves.',
  startRound: 'Start Round',
  roles: {host: 'In play', player: 'Joined', viewer: 'Watching'},
  statuses: {finished: 'Finished', active: 'Unfinished'},
  watched: 'Watched',
};
