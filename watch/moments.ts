import './styles/moments.css';

import {Clapperboard, WifiOff} from 'lucide';

import {getErrorText} from 'data/api/errorText';
import {common} from 'i18n/en/common';
import {moments as strings} from 'i18n/en/moments';

import {isAuthorBlocked, subscribeToBlockedAuthors} from './blockedAuthors';
import {showToast} from './dialog';
import {
  createButton,
  createElement,
  createEmptyState,
  setChildren,
  type Child,
} from './dom';
import {MomentFeed} from './momentFeed';
import {createMomentTile, openMomentPlayer} from './momentViews';
import type {MountTab} from './tabs';
import {createUnblockButton} from './unblockButton';

function createPlaceholder(feed: MomentFeed): Child {
  switch (feed.loadStatus) {
    case 'loading':
      return createElement('p', 'empty-state caption', common.loading);
    case 'failed':
      return createEmptyState(
        WifiOff,
        strings.loadFailed.title,
        strings.loadFailed.message,
        createButton(common.retry, 'button compact', () =>
          feed.loadLatestPage(),
        ),
      );
    case 'loaded':
      return createEmptyState(
        Clapperboard,
        strings.empty.title,
        strings.empty.viewer,
      );
  }
}

export const mountMoments: MountTab = ({panel, initialRound, setBadge}) => {
  const feed = new MomentFeed(initialRound.code, render);
  let player: {momentId: string; dialog: HTMLDialogElement} | undefined;
  let isActive = false;
  // A Moment's sequence is the revision at which it was published.
  let lastSeenSequence = initialRound.revision;

  function render() {
    const moments = feed
      .getMoments()
      .filter(({authorId}) => !isAuthorBlocked(authorId));
    if (isActive) {
      lastSeenSequence = Math.max(lastSeenSequence, moments[0]?.sequence ?? 0);
    }
    const unseenCount = moments.filter(
      ({sequence}) => sequence > lastSeenSequence,
    ).length;
    setBadge(unseenCount > 0 ? String(unseenCount) : '');

    if (!moments.some(({id}) => id === player?.momentId)) {
      player?.dialog.close();
    }

    const tiles = moments.map(moment =>
      createMomentTile(initialRound.code, moment, () => {
        player = {momentId: moment.id, dialog: openMomentPlayer(moment)};
      }),
    );
    setChildren(
      panel,
      tiles.length > 0
        ? createElement('ul', 'moment-grid', ...tiles)
        : createPlaceholder(feed),
      feed.hasOlderPage &&
        createButton(strings.loadOlder, 'button compact', () =>
          feed.loadOlderPage().catch(error => showToast(getErrorText(error))),
        ),
      createUnblockButton(feed.getMoments()),
    );
  }

  subscribeToBlockedAuthors(render);

  return {
    refetch: () => feed.loadLatestPage(),
    handleEvent(event) {
      if (event.type === 'moment') {
        feed.applyEvent(event);
      }
    },
    setActive(nextIsActive) {
      isActive = nextIsActive;
      render();
    },
    dispose: () => player?.dialog.close(),
  };
};
