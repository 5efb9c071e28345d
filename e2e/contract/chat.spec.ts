import {randomUUID} from 'node:crypto';

import {unwrapResponse} from 'data/api/client';
import type {RoundSnapshot} from 'data/api/types';

import type {ApiDevice} from '../support/api';
import {expect, expectRefusal, test} from './fixtures';

function listMessages(
  device: ApiDevice,
  {code}: RoundSnapshot,
  query: {before?: number; limit?: number} = {},
) {
  return unwrapResponse(
    device.client.GET('/rounds/{code}/chat', {params: {path: {code}, query}}),
  );
}

function reportMessage(
  device: ApiDevice,
  {code}: RoundSnapshot,
  targetId: string,
) {
  const body = {id: randomUUID(), targetType: 'message' as const, targetId};
  return device.client.POST('/rounds/{code}/reports', {
    params: {path: {code}},
    body,
  });
}

test('history is paged, newest first', async ({hostRound}) => {
  const {host, round} = await hostRound();
  for (const text of ['one', 'two', 'three']) {
    await host.postMessage(round, text);
  }

  const first = await listMessages(host, round, {limit: 2});
  const second = await listMessages(host, round, {
    limit: 2,
    before: first.nextBefore ?? 0,
  });

  expect(first.messages).toMatchObject([{text: 'three'}, {text: 'two'}]);
  expect(second).toMatchObject({messages: [{text: 'one'}], nextBefore: null});
});

test('a repeated message is stored once', async ({hostRound}) => {
  const {host, round} = await hostRound();
  const {id} = await host.postMessage(round, 'Fore');

  await host.postMessage(round, 'Fore', id);

  expect((await listMessages(host, round)).messages).toHaveLength(1);
});

test('a message takes 500 characters and no more', async ({hostRound}) => {
  const {host, round} = await hostRound();

  expect((await host.postMessage(round, '🏌'.repeat(500))).text).toBe(
    '🏌'.repeat(500),
  );
  await expectRefusal(
    host.postMessage(round, 'a'.repeat(501)),
    422,
    'invalid_request',
  );
});

test('a removed message leaves the history', async ({hostRound}) => {
  const {host, round} = await hostRound();
  const {id} = await host.postMessage(round, 'Fore');

  await host.client.DELETE('/rounds/{roundId}/chat/{messageId}', {
    params: {path: {roundId: round.id, messageId: id}},
  });

  expect((await listMessages(host, round)).messages).toEqual([]);
});

test('a muted member cannot post', async ({hostRound, createDevice}) => {
  const {host, round} = await hostRound();
  const viewer = await createDevice();
  const {membership} = await viewer.joinRound(round, 'Riley');

  await host.client.PUT('/rounds/{roundId}/members/{memberId}/mute', {
    params: {path: {roundId: round.id, memberId: membership?.id ?? ''}},
  });

  await expectRefusal(viewer.postMessage(round, 'Hello'), 403, 'muted');
});

test('only a message that exists can be reported', async ({hostRound}) => {
  const {host, round} = await hostRound();
  const {id} = await host.postMessage(round, 'Fore');

  expect((await reportMessage(host, round, id)).response.status).toBe(204);
  await expectRefusal(
    unwrapResponse(reportMessage(host, round, randomUUID())),
    404,
    'content_not_found',
  );
});
