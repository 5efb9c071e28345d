/** A Singles round with 605 bets. */
export const LARGEST_TREE = {
  holeWinners: 'AAAAABBBAAABBBAAAA',
  autoPressMode: 'degenerate',
  pressTrigger: 1,
} as const;
