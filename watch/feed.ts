// What the Chat and Moments tabs share.
import {WifiOff, type IconNode} from 'lucide';

import {getErrorText} from 'data/api/errorText';
import {common as commonStrings} from 'i18n/en/common';

import {showToast} from './dialog';
import {createButton, createElement, createEmptyState, type Child} from './dom';
import type {TabContext} from './tabs';

export type LoadStatus = 'loading' | 'loaded' | 'failed';

type Feed = {loadStatus: LoadStatus; loadLatestPage(): Promise<void>};
type Notice = {title: string; message: string};

/** Draws a feed that has no posts: loading, failed or empty. */
export function createFeedPlaceholder(
  feed: Feed,
  {icon, empty, failed}: {icon: IconNode; empty: Notice; failed: Notice},
): Child {
  switch (feed.loadStatus) {
    case 'loading':
      return createElement('p', 'empty-state caption', commonStrings.loading);
    case 'failed':
      return createEmptyState(
        WifiOff,
        failed.title,
        failed.message,
        createButton(commonStrings.retry, 'button compact', () =>
          feed.loadLatestPage(),
        ),
      );
    case 'loaded':
      return createEmptyState(icon, empty.title, empty.message);
  }
}

export function createOlderButton(
  label: string,
  loadOlderPage: () => Promise<void>,
): HTMLButtonElement {
  return createButton(label, 'button compact', () =>
    loadOlderPage().catch(error => showToast(getErrorText(error))),
  );
}

/** Returns a function that shows the count of unread `posts`, newest first, on the tab. */
export function createUnreadBadge({initialRound, setBadge}: TabContext) {
  // A post's sequence is the revision at which it was published.
  let lastReadSequence = initialRound.revision;

  return (posts: {sequence: number}[], isActive: boolean): void => {
    if (isActive) {
      lastReadSequence = Math.max(lastReadSequence, posts[0]?.sequence ?? 0);
    }
    const unreadCount = posts.filter(
      ({sequence}) => sequence > lastReadSequence,
    ).length;
    setBadge(unreadCount > 0 ? String(unreadCount) : '');
  };
}
