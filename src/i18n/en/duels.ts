export const duels = {
  title: 'Duels',
  create: 'Create Duel',
  join: 'Join Duel',
  terms: '%{stake} Nassau · %{format}',
  deleteWarning: 'Its duel becomes void, unless it has already been settled.',
  endEarlyWarning: 'The duel’s unfinished bets are void, whichever you choose.',
  editNote:
    'Changes apply to your own match. The duel keeps the handicaps and terms it was linked with.',
  needsConnection: 'Duels need a connection to create or join.',

  intro: {
    title: 'Take on another group',
    message:
      'A duel is a second Nassau, your group against theirs, even at a different tee time. You keep one scorecard, and it counts for both games.',
    steps: {
      create: {title: 'Set the terms', hint: 'Pick a format and a stake'},
      share: {title: 'Send the code', hint: 'The other group links its round'},
      play: {
        title: 'Play your own round',
        hint: 'A hole counts once both groups score it',
      },
    },
    finishedTitle: 'No duel this round',
    finishedMessage: 'Next time, challenge another group before you finish.',
  },

  formats: {
    bestBall2: {
      name: 'Two-man Best Ball',
      hint: 'Pair against pair. The lower net counts.',
    },
    bestBall4: {
      name: 'Best Ball of Four',
      hint: 'Four against four. The lowest net counts.',
    },
    aggregate2: {
      name: 'Aggregate Best Two',
      hint: 'Equal groups. The two lowest nets add up.',
    },
  },

  phases: {
    open: 'Waiting',
    live: 'In play',
    underReview: 'Under review',
    finished: 'Settled',
    void: 'Void',
  },

  lineup: {
    round: 'Your round',
    inDuel: 'Already in a duel',
    ownDuel: 'This round created the duel',
    wrongSize: 'Needs %{required} players. This round has %{count}.',
    pair: 'Your pair',
    pairHint: 'These two play the duel for your group.',
    pairError: 'Pick two players.',
    notSynced: 'Waiting for this round to sync.',
    noRoundTitle: 'Start a round first',
    noRoundMessage:
      'A duel runs on the scores of a round that you host. Start one, then set the duel’s terms.',
    allInDuelsMessage:
      'Every round that you host is already in a duel, and a round takes one.',
    startRound: 'Start Round',
  },

  form: {
    format: 'Format',
    stake: 'Stake',
    stakeHint:
      'One bet moves %{amount} a player: each loser pays each opponent %{stake}.',
  },

  invitation: {
    codeLabel: 'Duel code',
    codeHint: 'The other group’s scorekeeper has it on the Duel tab.',
    find: 'Find Duel',
    previewTitle: 'See the terms first',
    previewHint: 'You check the stake and everyone’s strokes before you join.',
    title: 'You’re challenged',
    ownTitle: 'Your group’s challenge',
    ownMessage: 'The other group joins with this code.',
    lineup: 'You field %{names}. Joining is final.',
    changeCode: 'Change code',
    fullMessage:
      'Two groups have already joined this duel. Create one of your own and send them the code.',
    joinedTitle: 'You’re in this duel',
    joinedMessage: 'Your group is already linked to it.',
    show: 'Show Duel',
    startOnCourse: 'Start a Round There',
    noRoundMessage: 'Join with a round of your own, on their course.',
    cardDiffers: {
      one: 'Your card differs from theirs on 1 hole. The duel uses their stroke indexes.',
      other:
        'Your card differs from theirs on %{count} holes. The duel uses their stroke indexes.',
    },
    startDiffers:
      'They start on hole %{hole}, and the duel’s bets follow their order.',
    currencyDiffers: 'The duel is played in %{currency}.',
  },

  termsCard: {
    title: 'Terms',
    course: 'Course',
    format: 'Format',
    stake: 'Stake',
    stakeValue: '%{stake} · moves %{amount} a player',
    autoPress: 'Auto-press',
    autoPressValue: '%{mode} · %{trigger} down',
    autoPressNinesValue: '%{mode} · %{trigger} down · nines only',
    allowance: 'Handicap allowance',
    startingHole: 'Starting hole',
    fixed: 'Terms and handicaps were fixed when the groups linked.',
  },

  open: {
    title: 'Waiting for the other group',
    caption: 'They tap Duels, then Join Duel, and enter this code.',
    shareTitle: 'Two Down duel',
    shareMessage:
      'We challenge your group at %{courseName}: %{terms}. Duel code: %{code}',
    cancel: 'Cancel Duel',
    cancelTitle: 'Cancel this duel?',
    cancelMessage: 'Its code stops working. Your round carries on.',
    confirmCancel: 'Yes, cancel it',
    keep: 'Keep it',
  },

  tab: {
    loadFailedTitle: 'The duel hasn’t loaded yet',
    loadFailedMessage: 'It appears here as soon as you have a connection.',
    us: 'Us',
    them: 'Them',
    thru: 'Thru %{count}',
    notStarted: 'Not started',
    finished: 'Finished',
    showPlayers: 'Show every player',
    showTeams: 'Show team nets',
    spokenNet: '%{group}, hole %{hole}, net %{net}',
    spokenPickedUp: '%{group}, hole %{hole}, picked up',
    spokenUnplayed: '%{group}, hole %{hole}, not played',
    spokenUndecided: 'Hole %{hole}: waiting for both groups',
    waitingForThem: 'The duel settles when the other group finishes.',
    waitingForUs: 'The other group has finished. Finish your round to settle.',
    stale: 'Their scores are as you last saw them.',
    underReview:
      'Under review until the reopened round is finished again. Your last result: %{net}.',
    standing: 'The other group deleted its round. This result stands.',
    voidTitle: 'Duel void',
    voidMessage:
      'The other group deleted its round before the duel was settled, so nobody pays.',
    caption: 'Duel · %{courseName} · %{date}',
    share: 'Share duel result',
  },

  switch: {label: 'Result', round: 'Round', duel: 'Duel'},

  notices: {
    linked: {
      title: 'The duel is on',
      message: 'Another group has joined. Follow it on the Duel tab.',
    },
    void: {
      title: 'Duel void',
      message: 'The other group deleted its round, so nobody pays.',
    },
  },
};
