import './styles/moments.css';

import {Clapperboard} from 'lucide';

import {moments as strings} from 'i18n/en/moments';

import {isAuthorBlocked, subscribeToBlockedAuthors} from './blockedAuthors';
import {createElement, setChildren} from './dom';
import {
  createFeedPlaceholder,
  createOlderButton,
  createUnreadBadge,
} from './feed';
import {MomentFeed} from './momentFeed';
import {createMomentTile, openMomentPlayer} from './momentViews';
import type {MountTab} from './tabs';
import {createUnblockButton} from './unblockButton';

const PLACEHOLDER = {
  icon: Clapperboard,
  empty: {title: strings.empty.title, message: strings.empty.viewer},
  failed: strings.loadFailed,
};

export const mountMoments: MountTab = context => {
  const {panel, initialRound} = context;
  const updateBadge = createUnreadBadge(context);
  const feed = new MomentFeed(initialRound.code, render);
  let player: {momentId: string; dialog: HTMLDialogElement} | undefined;
  let isActive = false;

  function render() {
    const moments = feed
      .getMoments()
      .filter(({authorId}) => !isAuthorBlocked(authorId));
    updateBadge(moments, isActive);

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
        : createFeedPlaceholder(feed, PLACEHOLDER),
      feed.hasOlderPage &&
        createOlderButton(strings.loadOlder, () => feed.loadOlderPage()),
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
  };
};
