import type {ChatMessage, RoundSnapshot, Schemas} from 'data/api/types';
import {createTestDataLayer} from 'test/createTestDataLayer';
import {
  buildChatMessage,
  buildRoundScore,
  buildSnapshot,
  ROUND_ID,
} from 'test/factories';
import {buildErrorResponse, type RecordedRequest} from 'test/fakeApi';

import {
  loadOlderMessages,
  markChatRead,
  retryMessage,
  selectChatItems,
  selectHasOlderMessages,
  selectUnreadCount,
  sendMessage,
} from '.';
import {blockAuthor} from '../preferencesSlice';
import {setScore, shareAsNewRound} from '../rounds';
import {chatActions} from './slice';

const POST_MESSAGE = 'POST /rounds/:id/chat';
const DRAFT = {authorName: 'Alex', text: 'Fore'};

function acceptMessage({body}: RecordedRequest) {
  const {id, text} = body as Schemas['ChatMessageCreate'];
  return buildChatMessage({id, text, authorId: ROUND_ID});
}

function buildMessages(...sequences: number[]) {
  return sequences.map(sequence => buildChatMessage({sequence}));
}

async function startPhone(snapshot: RoundSnapshot = buildSnapshot()) {
  const phone = await createTestDataLayer({rounds: [snapshot]});
  const getItems = () => selectChatItems(phone.getState(), ROUND_ID);
  return {
    ...phone,
    getItems,
    getTexts: () => getItems().map(item => item.text),
    receiveMessage: (message: ChatMessage) =>
      phone.dispatch(chatActions.messageReceived({roundId: ROUND_ID, message})),
    receiveLatestPage: (
      messages: ChatMessage[],
      revision: number,
      nextBefore: number | null = null,
    ) =>
      phone.dispatch(
        chatActions.latestPageReceived({
          roundId: ROUND_ID,
          page: {messages, nextBefore},
          revision,
        }),
      ),
  };
}

beforeEach(() => jest.useFakeTimers());

describe('sending', () => {
  it('shows a message as pending, then as sent', async () => {
    const phone = await startPhone();
    phone.fakeApi.on(POST_MESSAGE, acceptMessage);

    phone.dispatch(sendMessage(ROUND_ID, DRAFT));
    expect(phone.getItems()).toMatchObject([{status: 'pending'}]);
    await jest.advanceTimersByTimeAsync(10);

    expect(phone.getItems()).toMatchObject([
      {text: 'Fore', status: 'sent', isOwn: true},
    ]);
  });

  it('keeps a refused message as failed until it is retried', async () => {
    const phone = await startPhone();
    phone.fakeApi.on(POST_MESSAGE, () => buildErrorResponse(403, 'muted'));
    phone.dispatch(sendMessage(ROUND_ID, DRAFT));
    await jest.advanceTimersByTimeAsync(10);
    const [failed] = phone.getItems();
    expect(failed).toMatchObject({status: 'failed', errorCode: 'muted'});

    phone.fakeApi.on(POST_MESSAGE, acceptMessage);
    phone.dispatch(
      retryMessage({roundId: ROUND_ID, messageId: failed?.id ?? ''}),
    );
    await jest.advanceTimersByTimeAsync(10);

    expect(phone.getItems()).toMatchObject([{status: 'sent'}]);
  });

  it('joins a round that was opened by link before posting', async () => {
    const phone = await startPhone(buildSnapshot({membership: null}));
    phone.fakeApi.on('POST /rounds/:code/join', () =>
      buildSnapshot({role: 'viewer'}),
    );

    phone.dispatch(sendMessage(ROUND_ID, DRAFT));
    await jest.advanceTimersByTimeAsync(10);

    expect(
      phone.fakeApi.requests.map(({path}) => path.split('/').at(-1)),
    ).toEqual(['join', 'chat']);
  });

  it('moves an unsent message along when the round is shared again', async () => {
    const phone = await startPhone();
    phone.dispatch(sendMessage(ROUND_ID, DRAFT));

    const newRoundId = phone.dispatch(shareAsNewRound(ROUND_ID));

    expect(selectChatItems(phone.getState(), newRoundId)).toMatchObject([
      {text: 'Fore', status: 'pending'},
    ]);
  });

  it('sends a score while a message is stuck', async () => {
    const phone = await startPhone();

    phone.dispatch(sendMessage(ROUND_ID, DRAFT));
    phone.dispatch(setScore(ROUND_ID, buildRoundScore()));
    await jest.advanceTimersByTimeAsync(10);

    expect(phone.fakeApi.requests.map(({method}) => method)).toEqual([
      'POST',
      'PUT',
    ]);
  });
});

describe('reading', () => {
  it("counts other people's messages since the last read", async () => {
    const phone = await startPhone();
    phone.receiveMessage(buildChatMessage({sequence: 2}));
    phone.dispatch(markChatRead(ROUND_ID));

    phone.receiveMessage(buildChatMessage({sequence: 3}));
    phone.receiveMessage(buildChatMessage({sequence: 4, authorId: ROUND_ID}));

    expect(selectUnreadCount(phone.getState(), ROUND_ID)).toBe(1);
  });

  it('hides a blocked author', async () => {
    const phone = await startPhone();
    const message = buildChatMessage();
    phone.receiveMessage(message);

    phone.dispatch(
      blockAuthor({authorId: message.authorId, name: message.authorName}),
    );

    expect(phone.getItems()).toEqual([]);
  });

  it('drops a message that was removed while the phone was away', async () => {
    const phone = await startPhone();
    phone.receiveLatestPage(buildMessages(3, 2), 3);

    phone.receiveLatestPage(buildMessages(2), 4);

    expect(phone.getTexts()).toEqual(['Message 2']);
  });

  it('does not let a slow page bring back a removed message', async () => {
    const phone = await startPhone();
    phone.receiveMessage(buildChatMessage({isRemoved: true}));

    phone.receiveLatestPage(buildMessages(2), 2);

    expect(phone.getItems()).toEqual([]);
  });

  it('keeps a message that is newer than a slow page', async () => {
    const phone = await startPhone();
    phone.receiveMessage(buildChatMessage({sequence: 3}));

    phone.receiveLatestPage(buildMessages(2), 2);

    expect(phone.getTexts()).toEqual(['Message 3', 'Message 2']);
  });

  it('leaves no hole in the history after a long absence', async () => {
    const phone = await startPhone();
    phone.receiveLatestPage(buildMessages(2), 2);

    phone.receiveLatestPage(buildMessages(91, 90), 91, 90);

    expect(phone.getTexts()).toEqual(['Message 91', 'Message 90']);
    expect(selectHasOlderMessages(phone.getState(), ROUND_ID)).toBe(true);
  });

  it('loads older messages beneath the latest', async () => {
    const phone = await startPhone();
    phone.receiveLatestPage(buildMessages(9), 9, 9);
    phone.fakeApi.on('GET /rounds/:code/chat', () => ({
      messages: buildMessages(5),
      nextBefore: null,
    }));

    await phone.dispatch(loadOlderMessages(ROUND_ID));

    expect(phone.fakeApi.requests[0]?.query.get('before')).toBe('9');
    expect(phone.getTexts()).toEqual(['Message 9', 'Message 5']);
  });
});
