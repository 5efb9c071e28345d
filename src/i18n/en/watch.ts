/** The watch page's script. The text that the server renders is in its templates. */
export const watch = {
  inPlay: 'In play',
  updated: 'Card updated %{age}',
  closedBets: 'Closed bets so far',
  showAllBets: 'Show all %{count} bets',
  showFewerBets: 'Show fewer bets',
  reconnecting: 'Reconnecting – the card may be behind',
  useSunlight: 'Use the Sunlight theme',
  useDark: 'Use the dark theme',
  chatFailed: 'Messages didn’t load',
  unblock: {
    one: 'Show 1 blocked person',
    other: 'Show %{count} blocked people',
  },
};
