import type {Hono} from 'hono';

import type {ChatMessage, Schemas} from 'data/api/types';

import {type Access, getRoundByCode, requireMember, requireUnmuted} from './access';
import {readBody} from './body';
import {HttpError} from './errors';
import {takePage} from './paging';
import {getTimestamp, publishWrite, type State} from './state';

const DEFAULT_PAGE_SIZE = 50;

function postMessage(
  state: State,
  access: Access,
  {id, text, authorName}: Schemas['ChatMessageCreate'],
): ChatMessage {
  const {round, member} = access;
  const existingMessage = round.messages.find(message => message.id === id);
  if (existingMessage) {
    if (existingMessage.authorId !== member.id) {
      throw new HttpError(409, 'id_conflict', `Message id ${id} belongs to another member`);
    }
    return existingMessage;
  }
  requireUnmuted(access);
  member.displayName = authorName ?? member.displayName;
  const message = {
    id,
    sequence: round.revision + 1,
    authorId: member.id,
    authorName: member.displayName,
    isFromHost: member.role === 'host',
    text,
    isRemoved: false,
    sentAt: getTimestamp(),
  };
  round.messages.push(message);
  publishWrite(state, round, {type: 'chat', message});
  return message;
}

function removeMessage(state: State, {round, member}: Access, messageId: string): void {
  const message = round.messages.find(({id}) => id === messageId);
  if (!message) {
    throw new HttpError(404, 'message_not_found', 'Message not found');
  }
  if (member.role !== 'host' && message.authorId !== member.id) {
    throw new HttpError(403, 'host_only', 'Only the host or the author can remove a message');
  }
  if (!message.isRemoved) {
    message.isRemoved = true;
    message.text = '';
    publishWrite(state, round, {type: 'chat', message});
  }
}

export function addChatRoutes(app: Hono, state: State): void {
  state.contentFinders.set('message', (round, messageId) =>
    round.messages.some(({id, isRemoved}) => id === messageId && !isRemoved),
  );

  app.get('/rounds/:code/chat', context => {
    const round = getRoundByCode(state, context.req.param('code'));
    const messages = round.messages.filter(({isRemoved}) => !isRemoved);
    const {page, nextBefore} = takePage(context, messages, DEFAULT_PAGE_SIZE);
    return context.json({messages: page, nextBefore});
  });

  app.post('/rounds/:roundId/chat', async context => {
    const body = await readBody(context, 'ChatMessageCreate');
    return context.json(postMessage(state, requireMember(state, context), body), 201);
  });

  app.delete('/rounds/:roundId/chat/:messageId', context => {
    removeMessage(state, requireMember(state, context), context.req.param('messageId'));
    return context.body(null, 204);
  });

  app.post('/rounds/:code/reports', async context => {
    const {targetType, targetId} = await readBody(context, 'ReportCreate');
    const round = getRoundByCode(state, context.req.param('code'));
    if (!state.contentFinders.get(targetType)?.(round, targetId)) {
      throw new HttpError(404, 'content_not_found', 'The reported message or Moment does not exist');
    }
    console.log(`Reported ${targetType} ${targetId} in round ${round.code}`);
    return context.body(null, 204);
  });
}
