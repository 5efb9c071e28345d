// Four phones play a round over a faulty network. SEED_COUNT sets the number of
// rounds. A seed fixes the script and the faults, but not the server's timing.

import {expect, test} from '@playwright/test';

import {unwrapResponse} from 'data/api/client';
import {selectChatItems} from 'data/redux/chat/selectors';
import {sendMessage} from 'data/redux/chat/thunks';
import {joinRound, watchRound} from 'data/redux/rounds/requests';
import {selectSyncStatus} from 'data/redux/rounds/selectors';
import {createRound, finishRound, reopenRound} from 'data/redux/rounds/writes';
import {findScore} from 'data/sync/snapshot';
import {evaluateRound, settleMatch} from 'domain/nassau';
import {buildRoundSetup, CASEY, FOUR_BALL, SAM} from 'test/factories';

import {type ApiDevice, registerDevice} from '../support/api';
import {injectFaults} from './faultyNetwork';
import {createPhone, type Phone} from './phone';
import {
  type Group,
  isRefusalShown,
  type PlayedRound,
  playRound,
  skewClock,
} from './playRound';
import {createRandom, type Random} from './random';

const SEED_COUNT = Number(process.env.SEED_COUNT ?? 10);

type ServerRound = Awaited<ReturnType<ApiDevice['getRound']>>;

function pollValue<Value>(getValue: () => Value) {
  return expect.poll(getValue, {intervals: [20, 50, 100]});
}

async function waitUntilSynced({
  phones,
  roundId,
}: Pick<Group, 'phones' | 'roundId'>) {
  for (const phone of phones) {
    await pollValue(() => selectSyncStatus(phone.getState(), roundId)).toBe(
      'synced',
    );
  }
}

async function gatherGroup(
  host: Phone,
  players: Phone[],
  viewer: Phone,
  random: Random,
) {
  const autoPressMode = random.pickItem([
    'off',
    'standard',
    'degenerate',
  ] as const);
  const setup = buildRoundSetup({
    ...FOUR_BALL,
    autoPressMode,
    pressTrigger: 1,
    playersMayScore: true,
  });
  const roundId = host.dispatch(createRound(setup));
  await waitUntilSynced({phones: [host], roundId});
  const code = host.getRound(roundId)?.code ?? '';
  for (const [index, phone] of players.entries()) {
    const {id, name} = index === 0 ? SAM : CASEY;
    await phone.dispatch(joinRound(code, {displayName: name, playerId: id}));
  }
  await viewer.dispatch(watchRound(code));
  const phones = [host, ...players, viewer];
  phones.forEach(phone => phone.openRound(roundId));
  await Promise.all(phones.map(phone => phone.flushState()));
  return {host, scorers: [host, ...players], phones, roundId, code};
}

async function listAcceptedIds(
  observer: ApiDevice,
  {code, scores}: ServerRound,
) {
  const histories = await Promise.all(
    scores.map(({playerId, hole}) =>
      unwrapResponse(
        observer.client.GET('/rounds/{code}/score-history', {
          params: {path: {code}, query: {playerId, hole}},
        }),
      ),
    ),
  );
  return histories.flatMap(({edits}) => edits.map(edit => edit.operationId));
}

/** Excludes the messages that reached neither the disk nor the server before a crash. */
async function listExpectedTexts(
  observer: ApiDevice,
  code: string,
  {messageTexts, unsavedValues}: PlayedRound,
) {
  const {messages} = await unwrapResponse(
    observer.client.GET('/rounds/{code}/chat', {params: {path: {code}}}),
  );
  return messageTexts.filter(
    text =>
      !unsavedValues.includes(text) ||
      messages.some(message => message.text === text),
  );
}

/** Each saved entry is on the server and outranks what it replaced, or its user was told. */
function expectNoLostEntry(
  {entries, unsavedValues}: PlayedRound,
  round: ServerRound,
  acceptedIds: string[],
) {
  for (const entry of entries) {
    const {score, replacedId} = entry;
    if (acceptedIds.includes(score.operationId)) {
      expect(findScore(round.scores, score)?.operationId).not.toBe(replacedId);
    } else if (!unsavedValues.includes(score.operationId)) {
      expect(
        isRefusalShown(entry, round.id),
        `score ${score.operationId} was lost`,
      ).toBe(true);
    }
  }
}

async function expectSameRound({phones, roundId}: Group, round: ServerRound) {
  const {manualPresses, pressTrigger, status, settlement} = round;
  for (const phone of phones) {
    await pollValue(() => phone.getRound(roundId)).toMatchObject({
      manualPresses,
      pressTrigger,
      status,
      settlement,
    });
    await pollValue(() =>
      describeScores(phone.getRound(roundId)?.scores),
    ).toEqual(describeScores(round.scores));
  }
}

function describeScores(scores: ServerRound['scores'] = []) {
  return scores
    .map(({operationId, gross, isPickedUp}) =>
      [operationId, gross, isPickedUp].join(),
    )
    .sort();
}

async function expectSameChat({phones, roundId}: Group, texts: string[]) {
  for (const phone of phones) {
    await pollValue(() =>
      selectChatItems(phone.getState(), roundId)
        .map(({text, status}) => `${text} ${status}`)
        .sort(),
    ).toEqual(texts.map(text => `${text} sent`).sort());
  }
}

async function simulateRound(
  seed: number,
  [host, sam, casey, viewer]: [Phone, Phone, Phone, Phone],
) {
  const random = createRandom(`script ${seed}`);
  [host, sam, casey, viewer].forEach(phone => skewClock(phone, random));
  const group = await gatherGroup(host, [sam, casey], viewer, random);
  const {phones, roundId, code} = group;
  const observer = await registerDevice();
  const getServerRound = () => observer.getRound({id: roundId, code});

  const repairs = phones.map((phone, index) =>
    injectFaults(phone.network, createRandom(`network ${seed} ${index}`)),
  );
  const playedRound = await playRound(group, random);
  await Promise.all(repairs.map(repair => repair()));
  phones.forEach(phone => phone.setOnline(true));
  await waitUntilSynced(group);
  const expectedTexts = await listExpectedTexts(observer, code, playedRound);
  // Like a heartbeat, this event shows each phone whether it has missed any other.
  host.dispatch(sendMessage(roundId, {authorName: 'Alex', text: 'Last'}));
  await expectSameChat(group, [...expectedTexts, 'Last']);

  const serverRound = await getServerRound();
  await expectSameRound(group, serverRound);
  expectNoLostEntry(
    playedRound,
    serverRound,
    await listAcceptedIds(observer, serverRound),
  );

  host.dispatch(reopenRound(roundId));
  host.dispatch(finishRound(roundId, 'pay'));
  await waitUntilSynced(group);
  const finishedRound = await getServerRound();
  const expected = settleMatch(evaluateRound(finishedRound), 'pay');
  expect(finishedRound.settlement?.lines).toEqual(expected.settlementLines);
  await expectSameRound(group, finishedRound);
  expect(phones.flatMap(phone => phone.reportedErrors)).toEqual([]);
}

test.describe.configure({mode: 'parallel'});

for (let seed = 1; seed <= SEED_COUNT; seed++) {
  test(`seed ${seed} leaves every phone with the same card and settlement`, async () => {
    const phones = await Promise.all([
      createPhone(),
      createPhone(),
      createPhone(),
      createPhone(),
    ]);
    try {
      await simulateRound(seed, phones);
    } finally {
      phones.forEach(phone => phone.quit());
    }
  });
}
