import {Ellipsis, RotateCw, X} from 'lucide';

import type {ChatMessage} from 'data/api/types';
import {chat as chatStrings} from 'i18n/en/chat';
import {interpolate} from 'i18n/interpolate';
import {formatTime} from 'utils/dates';

import {reportContent} from '../api';
import {setAuthorBlocked} from '../blockedAuthors';
import {showActions} from '../dialog';
import {createElement, createIconButton, type Child} from '../dom';
import type {ChatThread, OutgoingMessage} from './thread';

function createBubble(
  name: string,
  details: string,
  text: string,
  error?: Child,
) {
  return createElement(
    'div',
    'bubble',
    createElement(
      'p',
      'caption',
      createElement('strong', '', name),
      details && ` · ${details}`,
    ),
    createElement('p', '', text),
    error,
  );
}

function showMessageActions(
  code: string,
  {id, authorId, authorName: name, text}: ChatMessage,
) {
  showActions(name, text, [
    {
      label: interpolate(chatStrings.block, {name}),
      onSelect: () => setAuthorBlocked(authorId, true),
    },
    {
      label: chatStrings.report,
      onSelect: () => reportContent(code, 'message', id),
    },
  ]);
}

export function createMessage(
  code: string,
  message: ChatMessage,
  isOwn: boolean,
): HTMLElement {
  const {authorName: name, isFromHost, sentAt, text} = message;
  const details = [isFromHost && chatStrings.host, formatTime(sentAt)];
  return createElement(
    'div',
    isOwn ? 'message own' : 'message',
    createBubble(name, details.filter(Boolean).join(' · '), text),
    !isOwn &&
      createIconButton(Ellipsis, interpolate(chatStrings.options, {name}), () =>
        showMessageActions(code, message),
      ),
  );
}

export function createOutgoingMessage(
  thread: ChatThread,
  message: OutgoingMessage,
): HTMLElement {
  const {authorName, text, errorText} = message;
  if (!errorText) {
    return createElement(
      'div',
      'message own',
      createBubble(authorName, chatStrings.pending, text),
    );
  }
  return createElement(
    'div',
    'message own',
    createIconButton(X, chatStrings.discard, () =>
      thread.discardMessage(message),
    ),
    createIconButton(RotateCw, chatStrings.retry, () =>
      thread.deliverMessage(message),
    ),
    createBubble(
      authorName,
      '',
      text,
      createElement(
        'p',
        'error',
        interpolate(chatStrings.failed, {reason: errorText}),
      ),
    ),
  );
}
