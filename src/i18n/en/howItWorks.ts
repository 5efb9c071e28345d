export const howItWorks = {
  title: 'How a Nassau works',
  headline: 'One round,\nthree bets.',
  intro:
    'Two sides play for the front nine, the back nine and the 18-hole total. Each bet is worth the same stake, so a bad start never ends the day.',
  names: {A: 'Maya', B: 'Sam'},
  holes: {
    title: 'Win holes, not strokes',
    body: 'The lower net score wins the hole. In 4-Ball, each side counts its better net. Higher handicaps get their strokes on the hardest holes.',
    noStroke: 'No stroke',
    stroke: 'Gets a stroke here',
    net: 'Net %{net}',
    result: 'Both net 4, so the hole is halved.',
  },
  status: {
    title: 'Read the board',
    up: 'A leads by two holes.',
    allSquare: 'All square: nobody leads.',
    closed: 'B has won: 3 up with only 2 holes left to play.',
    pending: 'The bet hasn’t started.',
  },
  press: {
    title: 'Two down? Press.',
    body: 'A press is a new bet for the same stake, from the next hole to the end of the bet it presses. The first bet keeps running.',
    result:
      'Sam loses the first two holes, so a press opens on 3. Maya wins the nine, but Sam wins the press and breaks even.',
    timelineLabel: 'Front nine: %{holesWon}',
  },
  modes: {
    title: 'Choose how presses open',
    off: 'Only when the scorekeeper taps Press.',
    standard: 'By themselves, at most one a hole.',
    degenerate:
      'On every bet that qualifies, several to a hole. It adds up fast.',
  },
  settle: {
    title: 'Settle on 18',
    body: 'Every bet pays the stake to its winner, and a halved bet pays nothing. In 4-Ball each loser pays each opponent. Two Down nets it all into the fewest payments.',
  },
};
