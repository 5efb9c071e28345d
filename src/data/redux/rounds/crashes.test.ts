// A change that spans storage keys must lose nothing, whichever write is its last.

import {createTestDataLayer} from 'test/createTestDataLayer';
import {buildChatMessage, buildSnapshot, ROUND_ID} from 'test/factories';
import {createFakeFiles} from 'test/fakeFiles';
import {createMemoryStorage, type MemoryStorage} from 'test/memoryStorage';
import {queueClip} from 'test/momentFactories';

import {
  selectActiveRounds,
  selectRound,
  selectRoundAvailability,
  shareAsNewRound,
} from '.';
import {selectChatItems, sendMessage} from '../chat';
import {chatActions} from '../chat/slice';
import {selectMomentUploads} from '../momentUploadsSlice';
import {archivePastRounds, loadRound} from './archive';

const PAST_ROUND = buildSnapshot({
  status: 'finished',
  finishedAt: '2020-06-06T14:00:00.000Z',
  holeWinners: 'A'.repeat(18),
});

async function startPhone(round = buildSnapshot()) {
  const storage = createMemoryStorage();
  return {...(await createTestDataLayer({storage, rounds: [round]})), storage};
}

function runTimers() {
  return jest.advanceTimersByTimeAsync(1000);
}

/** Runs `change`, and launches the app on a copy of `storage` as each of its writes left it. */
async function launchAfterEachWrite(
  storage: MemoryStorage,
  change: () => unknown,
) {
  await runTimers();
  const copies: MemoryStorage[] = [];
  const {setMany} = storage;
  storage.setMany = async entries => {
    await setMany(entries);
    copies.push(createMemoryStorage(Object.fromEntries(storage.values)));
  };
  change();
  await runTimers();
  expect(copies).not.toHaveLength(0);
  return Promise.all(copies.map(copy => createTestDataLayer({storage: copy})));
}

beforeEach(() => jest.useFakeTimers());

it('keeps the chat of a round that is being archived', async () => {
  const {dispatch, storage} = await startPhone(PAST_ROUND);
  const message = buildChatMessage();
  dispatch(chatActions.messageReceived({roundId: ROUND_ID, message}));

  const launches = await launchAfterEachWrite(storage, () =>
    dispatch(archivePastRounds(() => false)),
  );

  for (const launch of launches) {
    await launch.dispatch(archivePastRounds(() => false));
    await launch.dispatch(loadRound(ROUND_ID));
    expect(selectChatItems(launch.getState(), ROUND_ID)).toHaveLength(1);
  }
});

describe('a round that is shared again', () => {
  it('is one round, with its unsent message', async () => {
    const {dispatch, storage} = await startPhone();
    dispatch(sendMessage(ROUND_ID, {authorName: 'Alex', text: 'Fore'}));

    const launches = await launchAfterEachWrite(storage, () =>
      dispatch(shareAsNewRound(ROUND_ID)),
    );

    for (const {getState} of launches) {
      const threads = selectActiveRounds(getState()).map(({id}) =>
        selectChatItems(getState(), id),
      );
      expect(threads).toMatchObject([[{text: 'Fore'}]]);
    }
  });

  it('is one round, with its queued clip', async () => {
    const phone = await startPhone();
    queueClip(phone, createFakeFiles());

    const launches = await launchAfterEachWrite(phone.storage, () =>
      phone.dispatch(shareAsNewRound(ROUND_ID)),
    );

    for (const {getState} of launches) {
      expect(selectActiveRounds(getState()).map(({id}) => id)).toEqual([
        selectMomentUploads(getState())[0]?.roundId,
      ]);
    }
  });

  async function shareArchivedRoundWithFullStorage() {
    const phone = await startPhone(PAST_ROUND);
    await phone.dispatch(archivePastRounds(() => false));
    await runTimers();
    phone.storage.isFull = true;
    await phone.dispatch(loadRound(ROUND_ID));
    phone.dispatch(shareAsNewRound(ROUND_ID));
    await runTimers();
    return phone;
  }

  it('stays on disk while its copy cannot be saved', async () => {
    const {storage, stop} = await shareArchivedRoundWithFullStorage();
    stop();

    const {dispatch, getState} = await createTestDataLayer({storage});
    await dispatch(loadRound(ROUND_ID));

    expect(selectRound(getState(), ROUND_ID)?.scores).toHaveLength(36);
  });

  it('leaves the screens at once, although its copy cannot be saved', async () => {
    const {getState} = await shareArchivedRoundWithFullStorage();

    expect(selectRoundAvailability(getState(), ROUND_ID)).toBe('missing');
  });

  it('is removed once its copy is saved', async () => {
    const {storage} = await shareArchivedRoundWithFullStorage();

    storage.isFull = false;
    await jest.advanceTimersByTimeAsync(6000);

    expect([...storage.values].join()).not.toContain(ROUND_ID);
  });
});
