export const home = {
  active: 'Active',
  past: 'Past rounds',
  newRound: 'New Round',
  joinRound: 'Join Round',
  duels: 'Duels',
  emptyTitle: 'No rounds yet',
  emptyMessage:
    'Add your group and tee off. We’ll keep track of strokes, presses and money.',
  startRound: 'Start Round',
  roles: {host: 'In play', player: 'Joined', viewer: 'Watching'},
  statuses: {finished: 'Finished', active: 'Unfinished'},
  watched: 'Watched',
};
