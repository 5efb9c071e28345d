export const settlement = {
  title: 'Settlement',
  share: 'Share result',
  shareFailed: 'The picture could not be shared. Try again.',
  brand: 'Scored with Two Down',
  showScorecard: 'Show the scorecard',
  everyBet: 'Every bet',
  rematch: 'Rematch',
  reopen: 'Reopen Hole',
  reopenTitle: 'Reopen a hole?',
  reopenMessage:
    'This clears the settlement for everyone and returns to scoring. No score is lost.',
  hole: 'Hole',
  confirmReopen: 'Reopen hole %{hole}',
  notSettledTitle: 'Back in play',
  notSettledMessage:
    'This round is open, so nothing is settled until the host finishes it.',
  backToRound: 'Back to the round',
};
