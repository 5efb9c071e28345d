import {WifiOff} from 'lucide';

import type {RoundSnapshot} from 'data/api/types';
import {evaluateRound} from 'domain/nassau';
import {toMatch} from 'features/match';
import {watch as watchStrings} from 'i18n/en/watch';

import {mountChat} from './chat';
import {createElement, createIcon, getElement, setChildren} from './dom';
import {followRound} from './followRound';
import {mountMoments} from './moments';
import {mountPresses} from './presses';
import {mountScorecard} from './scorecard';
import {mountStream} from './stream';
import {renderSummary} from './summary';
import {mountTabs, type WatchedRound} from './tabs';

// "Card updated 5 min ago" changes with no event.
const AGE_REFRESH_INTERVAL_MS = 30_000;

function toWatchedRound(round: RoundSnapshot): WatchedRound {
  return {round, match: toMatch(round, evaluateRound(round))};
}

function renderConnection(isConnected: boolean): void {
  setChildren(
    getElement('connection'),
    !isConnected &&
      createElement(
        'p',
        'banner tone-gold',
        createIcon(WifiOff),
        watchStrings.reconnecting,
      ),
  );
}

export function startRoundPage(initialRound: RoundSnapshot): void {
  const tabs = mountTabs(
    {
      scorecard: mountScorecard,
      presses: mountPresses,
      chat: mountChat,
      moments: mountMoments,
      stream: mountStream,
    },
    initialRound,
  );
  let watchedRound: WatchedRound;

  function renderRound(round: RoundSnapshot) {
    watchedRound = toWatchedRound(round);
    renderSummary(watchedRound);
    tabs.forEach(tab => tab.update?.(watchedRound));
  }

  function refetchTabs() {
    tabs.forEach(tab => tab.refetch?.());
  }

  renderRound(initialRound);
  refetchTabs();
  setInterval(() => renderSummary(watchedRound), AGE_REFRESH_INTERVAL_MS);
  followRound(initialRound, {
    onRoundChange: renderRound,
    onEvent: event => tabs.forEach(tab => tab.handleEvent?.(event)),
    onEventsMissed: refetchTabs,
    onConnectionChange: renderConnection,
    // The server now answers this address with its not-found page.
    onDeleted: () => location.reload(),
  });
}
