import {MessageCircle, WifiOff} from 'lucide';

import {getErrorText} from 'data/api/errorText';
import {chat as chatStrings} from 'i18n/en/chat';
import {common as commonStrings} from 'i18n/en/common';
import {errors as errorsStrings} from 'i18n/en/errors';
import {watch as watchStrings} from 'i18n/en/watch';

import {isAuthorBlocked, subscribeToBlockedAuthors} from '../blockedAuthors';
import {showToast} from '../dialog';
import {
  createButton,
  createElement,
  createEmptyState,
  setChildren,
  type Child,
} from '../dom';
import type {MountTab} from '../tabs';
import {createUnblockButton} from '../unblockButton';
import {createComposer} from './composer';
import {createMessage, createOutgoingMessage} from './messages';
import {ChatThread} from './thread';

function createPlaceholder(thread: ChatThread): Child {
  switch (thread.loadStatus) {
    case 'loading':
      return createElement('p', 'empty-state caption', commonStrings.loading);
    case 'failed':
      return createEmptyState(
        WifiOff,
        watchStrings.chatFailed,
        errorsStrings.network_error,
        createButton(commonStrings.retry, 'button compact', () =>
          thread.loadLatestPage(),
        ),
      );
    case 'loaded':
      return createEmptyState(
        MessageCircle,
        chatStrings.emptyTitle,
        chatStrings.emptyMessage,
      );
  }
}

function createOlderButton(thread: ChatThread): Child {
  const {nextBefore} = thread;
  return (
    nextBefore !== null &&
    createButton(chatStrings.loadOlder, 'button compact', () =>
      thread
        .loadOlderPage(nextBefore)
        .catch(error => showToast(getErrorText(error))),
    )
  );
}

export const mountChat: MountTab = ({panel, initialRound, setBadge}) => {
  const thread = new ChatThread(initialRound, renderHistory);
  const history = createElement('div', {
    class: 'chat-history',
    role: 'group',
    tabindex: '0',
    'aria-label': chatStrings.history,
  });
  let isActive = false;
  // A message's sequence is the revision at which it was posted.
  let lastReadSequence = initialRound.revision;

  function renderHistory() {
    const messages = thread
      .getMessages()
      .filter(({authorId}) => !isAuthorBlocked(authorId));
    if (isActive) {
      lastReadSequence = Math.max(lastReadSequence, messages[0]?.sequence ?? 0);
    }
    const unreadCount = messages.filter(
      ({sequence}) => sequence > lastReadSequence,
    ).length;
    setBadge(unreadCount > 0 ? String(unreadCount) : '');
    // Newest first: the column is reversed.
    setChildren(
      history,
      ...thread.outgoing
        .map(message => createOutgoingMessage(thread, message))
        .reverse(),
      ...messages.map(message =>
        createMessage(initialRound.code, message, thread.isOwn(message)),
      ),
      messages.length + thread.outgoing.length === 0 &&
        createPlaceholder(thread),
      createOlderButton(thread),
      createUnblockButton(thread.getMessages()),
    );
  }

  const composer = createComposer((authorName, text) => {
    thread.sendMessage(authorName, text);
    history.scrollTop = 0;
  });
  panel.append(createElement('div', 'chat', history, composer));
  subscribeToBlockedAuthors(renderHistory);

  return {
    refetch: () => thread.loadLatestPage(),
    handleEvent(event) {
      if (event.type === 'chat') {
        thread.addMessages([event.message]);
      }
    },
    setActive(nextIsActive) {
      isActive = nextIsActive;
      renderHistory();
    },
  };
};
