import {createTestDataLayer} from 'test/createTestDataLayer';
import {
  buildChatMessage,
  buildRoundScore,
  buildSnapshot,
  buildUuid,
  ROUND_CODE,
  ROUND_ID,
} from 'test/factories';
import {createMemoryStorage} from 'test/memoryStorage';

import {
  removeRound,
  reopenRound,
  selectActiveRounds,
  selectPastRounds,
  selectRound,
  selectRoundAvailability,
  setScore,
  watchRound,
} from '.';
import {selectChatItems} from '../chat';
import {chatActions} from '../chat/slice';
import {archivePastRounds} from './archive';

const LONG_AGO = '2020-06-06T14:00:00.000Z';

function buildPastRound(id = ROUND_ID) {
  return buildSnapshot({
    id,
    status: 'finished',
    finishedAt: LONG_AGO,
    holeWinners: 'A'.repeat(18),
  });
}

async function startPhone(rounds = [buildPastRound()]) {
  const storage = createMemoryStorage();
  const phone = await createTestDataLayer({storage, rounds});
  return {
    ...phone,
    storage,
    archiveRounds: () => phone.dispatch(archivePastRounds(() => false)),
    getAvailability: () => selectRoundAvailability(phone.getState(), ROUND_ID),
  };
}

async function archiveRoundAndFailReads() {
  const phone = await startPhone();
  await phone.archiveRounds();
  jest
    .spyOn(phone.storage, 'getItem')
    .mockRejectedValue(new Error('I/O error'));
  return phone;
}

beforeEach(() => jest.useFakeTimers());

it('lists an archived round without loading it', async () => {
  const phone = await startPhone();

  await phone.archiveRounds();

  expect(phone.getAvailability()).toBe('loading');
  expect(selectPastRounds(phone.getState())).toMatchObject([
    {id: ROUND_ID, courseName: 'Guyan'},
  ]);
});

it('opens an archived round whole, with its chat, after a relaunch', async () => {
  const phone = await startPhone();
  phone.dispatch(
    chatActions.messageReceived({
      roundId: ROUND_ID,
      message: buildChatMessage(),
    }),
  );
  const expectedRound = selectRound(phone.getState(), ROUND_ID);
  await phone.archiveRounds();
  await phone.flushState();

  const {retainRound, getState} = await createTestDataLayer({
    storage: phone.storage,
  });
  retainRound(ROUND_ID);
  await jest.advanceTimersByTimeAsync(10);

  expect(selectRound(getState(), ROUND_ID)).toEqual(expectedRound);
  expect(selectChatItems(getState(), ROUND_ID)).toHaveLength(1);
  expect(selectPastRounds(getState())).toHaveLength(1);
});

it('still lists an archived round whose read failed', async () => {
  const phone = await archiveRoundAndFailReads();

  phone.retainRound(ROUND_ID);
  await jest.advanceTimersByTimeAsync(10);

  expect(selectPastRounds(phone.getState())).toMatchObject([{id: ROUND_ID}]);
});

it("opens a link from the server's copy when the archived round's read fails", async () => {
  const phone = await archiveRoundAndFailReads();
  phone.fakeApi.on('GET /rounds/:code', () => buildPastRound());

  await phone.dispatch(watchRound(ROUND_CODE));

  expect(phone.getAvailability()).toBe('ready');
});

it('archives a past round when its last screen closes', async () => {
  const phone = await startPhone();
  const [releaseFirst, releaseSecond] = [
    phone.retainRound(ROUND_ID),
    phone.retainRound(ROUND_ID),
  ];

  releaseFirst();
  await jest.advanceTimersByTimeAsync(10);
  expect(phone.getAvailability()).toBe('ready');

  releaseSecond();
  await jest.advanceTimersByTimeAsync(10);
  expect(phone.getAvailability()).toBe('loading');
});

it('keeps a round loaded while it has a write to send', async () => {
  const phone = await startPhone([buildSnapshot({createdAt: LONG_AGO})]);
  phone.dispatch(reopenRound(ROUND_ID));

  await phone.archiveRounds();

  expect(phone.getAvailability()).toBe('ready');
});

it('keeps a round loaded when its archive cannot be written', async () => {
  const phone = await startPhone();
  phone.storage.isFull = true;

  await phone.archiveRounds();

  expect(phone.getAvailability()).toBe('ready');
});

it('moves a round that was left unfinished for a week to the past rounds', async () => {
  const phone = await startPhone([buildSnapshot({createdAt: LONG_AGO})]);

  await phone.archiveRounds();

  expect(selectActiveRounds(phone.getState())).toEqual([]);
  expect(selectPastRounds(phone.getState())).toMatchObject([
    {status: 'active'},
  ]);
});

it("frees a removed round's storage key", async () => {
  const phone = await startPhone();
  await phone.archiveRounds();

  phone.dispatch(removeRound(ROUND_ID));
  await phone.flushState();

  expect([...phone.storage.values].join()).not.toContain(ROUND_ID);
});

it('writes as many bytes for a score with 500 past rounds as with none', async () => {
  async function measureScoreWrite(pastRoundCount: number) {
    const pastRounds = Array.from({length: pastRoundCount}, (_, index) =>
      buildPastRound(buildUuid(5000 + index)),
    );
    const phone = await startPhone([buildSnapshot(), ...pastRounds]);
    await phone.archiveRounds();
    await phone.flushState();
    const setMany = jest.spyOn(phone.storage, 'setMany');
    phone.dispatch(setScore(ROUND_ID, buildRoundScore()));
    await phone.flushState();
    return setMany.mock.calls.map(
      ([entries]) => JSON.stringify(entries).length,
    );
  }

  expect(await measureScoreWrite(500)).toEqual(await measureScoreWrite(0));
});
