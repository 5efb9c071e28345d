export const subscription = {
  name: 'Two Down Live',
  headline: 'Put the gallery\non your bag.',
  benefits: {
    stream: {
      title: 'Stream the round live',
      detail: 'With the score on screen',
    },
    moments: {
      title: 'Post Moments',
      detail: '30-second clips the group sees at once',
    },
    viewers: {
      title: 'Free for everyone watching',
      detail: 'In the app or any browser',
    },
  },
  stores: {apple: 'the App Store', google: 'Google Play'},
  planChoice: 'Plan',
  plans: {monthly: 'Monthly', yearly: 'Yearly'},
  periods: {monthly: 'a month', yearly: 'a year'},
  saving: 'Save %{percent}%',
  trialBanner: {one: 'First day free', other: 'First %{count} days free'},
  loadingPlans: 'Loading plans',
  startTrial: 'Start free trial',
  subscribe: 'Subscribe',
  awaitingApproval: 'Waiting for approval',
  confirmPurchase: 'Confirm purchase',
  restore: 'Restore',
  trialTerms:
    '%{days} days free, then %{price} %{period}.\nAuto-renews. Cancel at any time.',
  paidTerms: '%{price} %{period}, auto-renewing.\nCancel at any time.',
  terms: 'Terms',
  privacy: 'Privacy',
  linkFailed: 'That page couldn’t be opened.',
  unlocked: 'Two Down Live is on',
  unavailable: {
    store: {
      title: 'Can’t reach %{store}',
      message:
        'Check your connection and that you’re signed in to %{store}. Scoring works as usual.',
    },
    server: {
      title: 'Can’t reach Two Down',
      message: 'Subscribing needs a connection. Scoring works without one.',
    },
    notOnSale: {
      title: 'Not on sale right now',
      message:
        'Two Down Live can’t be bought on this phone yet. Check back later.',
    },
  },
  notices: {
    pending:
      'Your purchase is waiting for approval. Two Down Live turns on as soon as it goes through.',
    cancelled: 'Purchase cancelled. You haven’t been charged.',
    failed:
      'The purchase didn’t go through. Check your payment method and try again.',
    unconfirmed:
      'Your purchase is safe, but we couldn’t confirm it yet. You won’t be charged twice.',
    nothingToRestore:
      'No active subscription was found for your account in %{store}.',
    restoreFailed: 'Couldn’t restore. Check your connection and try again.',
  },
  section: {
    freePlan: 'Free plan',
    freeDetail: 'Go live and post Moments with Two Down Live',
    lapsedDetail: 'Your subscription has ended',
    activePlans: {monthly: 'Monthly plan', yearly: 'Yearly plan'},
    active: 'Active',
    trial: 'Free trial',
    trialEnds: 'Free until %{date}',
    renews: 'Renews %{date}',
    ends: 'Ends %{date}',
    paidThrough: 'Paid through %{date}',
    seePlans: 'See plans',
    manage: 'Manage or cancel',
    manageDetail: 'Opens %{store}',
  },
};
