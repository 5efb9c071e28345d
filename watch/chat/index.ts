import {MessageCircle} from 'lucide';

import {chat as chatStrings} from 'i18n/en/chat';
import {errors as errorsStrings} from 'i18n/en/errors';
import {watch as watchStrings} from 'i18n/en/watch';

import {isAuthorBlocked, subscribeToBlockedAuthors} from '../blockedAuthors';
import {createElement, setChildren} from '../dom';
import {
  createFeedPlaceholder,
  createOlderButton,
  createUnreadBadge,
} from '../feed';
import type {MountTab} from '../tabs';
import {createUnblockButton} from '../unblockButton';
import {createComposer} from './composer';
import {createMessage, createOutgoingMessage} from './messages';
import {ChatThread} from './thread';

const PLACEHOLDER = {
  icon: MessageCircle,
  empty: {title: chatStrings.emptyTitle, message: chatStrings.emptyMessage},
  failed: {
    title: watchStrings.chatFailed,
    message: errorsStrings.network_error,
  },
};

export const mountChat: MountTab = context => {
  const {panel, initialRound} = context;
  const updateBadge = createUnreadBadge(context);
  const thread = new ChatThread(initialRound, renderHistory);
  const history = createElement('div', {
    class: 'chat-history',
    role: 'group',
    tabindex: '0',
    'aria-label': chatStrings.history,
  });
  let isActive = false;

  function renderHistory() {
    const messages = thread
      .getMessages()
      .filter(({authorId}) => !isAuthorBlocked(authorId));
    const {nextBefore} = thread;
    updateBadge(messages, isActive);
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
        createFeedPlaceholder(thread, PLACEHOLDER),
      nextBefore !== null &&
        createOlderButton(chatStrings.loadOlder, () =>
          thread.loadOlderPage(nextBefore),
        ),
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
