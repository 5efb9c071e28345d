// The fixture is what version 1 of the app leaves on a phone. Never regenerate
// it: when a schema changes, add a migration, and a second fixture beside it.

import {selectDuel} from 'data/duels/slice';
import {loadDuel} from 'data/duels/storage';
import {createTestDataLayer} from 'test/createTestDataLayer';
import storedValues from 'test/fixtures/phoneStorage.v1.json';
import {createMemoryStorage} from 'test/memoryStorage';

import {selectChatItems} from './chat';
import {
  selectActiveRounds,
  selectMatchResult,
  selectPastRounds,
  selectRound,
} from './rounds';
import {loadRound} from './rounds/archive';
import {selectHasUnreadableState} from './statusSlice';

async function openFixture() {
  const phone = await createTestDataLayer({
    storage: createMemoryStorage(storedValues),
  });
  const [activeRound] = selectActiveRounds(phone.getState());
  return {...phone, activeRound, activeId: activeRound?.id ?? ''};
}

it('opens with nothing set aside', async () => {
  const {getState} = await openFixture();

  expect(selectHasUnreadableState(getState())).toBe(false);
});

it('keeps the round in play with its unsent edit, press and score', async () => {
  const {getState, activeRound, activeId} = await openFixture();

  expect(activeRound).toMatchObject({
    courseName: 'Guyan',
    role: 'host',
    stakeCents: 2000,
  });
  expect(activeRound?.scores).toHaveLength(9);
  expect(selectMatchResult(getState(), activeId)?.bets).toContainEqual(
    expect.objectContaining({key: 'total/3', openedBy: 'manual'}),
  );
});

it('keeps sent and unsent messages', async () => {
  const {getState, activeId} = await openFixture();

  expect(selectChatItems(getState(), activeId)).toMatchObject([
    {text: 'No signal here', status: 'pending'},
    {text: 'Two up', status: 'sent'},
  ]);
});

it('lists the archived round and the one that was finished offline', async () => {
  const {getState} = await openFixture();

  expect(selectPastRounds(getState())).toMatchObject([
    {
      courseName: 'Pitch and putt',
      players: [{netCents: -2000}, {netCents: 2000}],
    },
    {courseName: 'Mid Pines', players: [{netCents: 1000}, {netCents: -1000}]},
  ]);
});

it('opens the archived round with its whole card', async () => {
  const {dispatch, getState} = await openFixture();
  const roundId = selectPastRounds(getState())[1]?.id ?? '';

  await dispatch(loadRound(roundId));

  expect(selectRound(getState(), roundId)?.scores).toHaveLength(36);
});

it("opens the round's duel", async () => {
  const {dispatch, getState, activeRound} = await openFixture();
  const duelId = activeRound?.duel?.id ?? '';

  await dispatch(loadDuel(duelId));

  expect(selectDuel(getState(), duelId)).toMatchObject({
    format: 'bestBall4',
    status: 'open',
  });
});

it('keeps preferences, saved set-up, the subscription and queued Moments', async () => {
  const {getState} = await openFixture();

  expect(getState()).toMatchObject({
    preferences: {
      themeName: 'sunlight',
      displayName: 'Alex',
      blockedAuthors: [{name: 'Morgan'}],
    },
    savedSetup: {
      courses: [{name: 'Guyan'}],
      players: [{name: 'Sam', handicapIndex: 12.4}],
    },
    entitlement: {active: true, plan: 'yearly'},
    momentUploads: {uploads: [{caption: 'Chip-in', stage: 'queued'}]},
  });
});
