// The seeded script of a simulated round: who does what, on which phone.

import {randomUUID} from 'node:crypto';
import {setTimeout as delay} from 'node:timers/promises';

import type {RoundScore} from 'data/api/types';
import {sendMessage} from 'data/redux/chat/thunks';
import {selectRoundRecord} from 'data/redux/rounds/selectors';
import {
  addPress,
  cancelPress,
  finishRound,
  reopenRound,
  setScore,
  updateRound,
} from 'data/redux/rounds/writes';
import {FOUR_BALL} from 'test/factories';

import type {Phone} from './phone';
import type {Random} from './random';

const STEP_COUNT = 50;
const MAX_STEP_DELAY_MS = 25;
/** Few holes, so that phones often write the same cell. */
const PLAYED_HOLE_COUNT = 4;
const MAX_SKEW_MS = 600_000;
/** Longer than a step, so that a crash often interrupts a write. */
const MAX_WRITE_DELAY_MS = 40;

const STEP_WEIGHTS = {
  score: 30,
  chat: 3,
  press: 2,
  cancelPress: 1,
  changeTerms: 1,
  finishOrReopen: 2,
  toggleNetwork: 4,
  restart: 2,
  crash: 3,
  changeClock: 2,
};

export type Group = {
  host: Phone;
  scorers: Phone[];
  phones: Phone[];
  roundId: string;
};

/** A score that a user entered, and the one that their screen showed in its cell. */
export type Entry = {
  phone: Phone;
  score: RoundScore;
  replacedId: string | undefined;
};

export type PlayedRound = {
  entries: Entry[];
  messageTexts: string[];
  /** The operation ids and message texts that only a crashed app's memory held. */
  unsavedValues: string[];
};

export function skewClock(phone: Phone, random: Random) {
  phone.clock.skewMs = random.getInteger(-MAX_SKEW_MS, MAX_SKEW_MS);
}

export function isRefusalShown({phone, score}: Entry, roundId: string) {
  return phone
    .getNotices(roundId)
    .some(
      notice => notice.kind === 'refused' && notice.holes.includes(score.hole),
    );
}

/** Lists the pending or refused operation ids and the pending message texts that the disk lacks. */
function listUnsavedValues(phone: Phone, roundId: string, entries: Entry[]) {
  const state = phone.getState();
  const operations = selectRoundRecord(state, roundId)?.outbox ?? [];
  const messages = state.chat.threads[roundId]?.outgoing ?? [];
  const refusedEntries = entries.filter(
    entry => entry.phone === phone && isRefusalShown(entry, roundId),
  );
  return [
    ...operations.map(({id}) => id),
    ...refusedEntries.map(({score}) => score.operationId),
    ...messages.map(({text}) => text),
  ].filter(value => !phone.disk.hasWritten(value));
}

export async function playRound(
  {host, scorers, phones, roundId}: Group,
  random: Random,
): Promise<PlayedRound> {
  const entries: Entry[] = [];
  const messageTexts: string[] = [];
  const unsavedValues: string[] = [];
  const isActive = () => host.getRound(roundId)?.status === 'active';
  const pickPress = () => ({
    parentKey: random.pickItem(['front', 'total']),
    startHole: random.getInteger(2, PLAYED_HOLE_COUNT + 1),
  });

  const steps: Record<keyof typeof STEP_WEIGHTS, () => unknown> = {
    score() {
      const phone = random.pickItem(scorers);
      const kind = random.pickWeighted({holed: 10, pickedUp: 1, cleared: 1});
      const cell = {
        playerId: random.pickItem(FOUR_BALL.players).id,
        hole: random.getInteger(1, PLAYED_HOLE_COUNT),
        gross: kind === 'holed' ? random.getInteger(3, 7) : null,
        isPickedUp: kind === 'pickedUp',
      };
      if (phone.getRound(roundId)?.canScore) {
        const replacedId = phone.getScore(roundId, cell)?.operationId;
        phone.dispatch(setScore(roundId, cell));
        const score = phone.getScore(roundId, cell);
        entries.push(...(score ? [{phone, score, replacedId}] : []));
      }
    },
    chat() {
      const text = randomUUID();
      messageTexts.push(text);
      random
        .pickItem(phones)
        .dispatch(sendMessage(roundId, {authorName: 'Riley', text}));
    },
    press: () => isActive() && host.dispatch(addPress(roundId, pickPress())),
    cancelPress: () =>
      isActive() && host.dispatch(cancelPress(roundId, pickPress())),
    changeTerms: () =>
      isActive() &&
      host.dispatch(
        updateRound(roundId, {pressTrigger: random.getInteger(1, 4)}),
      ),
    finishOrReopen: () =>
      host.dispatch(
        isActive() ? finishRound(roundId, 'pay') : reopenRound(roundId),
      ),
    toggleNetwork() {
      const phone = random.pickItem(phones);
      phone.setOnline(!phone.network.isOnline);
    },
    restart: () => random.pickItem(phones).restart(),
    crash() {
      const phone = random.pickItem(phones);
      phone.quit();
      unsavedValues.push(...listUnsavedValues(phone, roundId, entries));
      return phone.launch();
    },
    changeClock: () => skewClock(random.pickItem(phones), random),
  };

  for (const phone of phones) {
    phone.disk.writeDelayMs = random.getInteger(0, MAX_WRITE_DELAY_MS);
  }
  for (let index = 0; index < STEP_COUNT; index++) {
    await steps[random.pickWeighted(STEP_WEIGHTS)]();
    await delay(random.getInteger(0, MAX_STEP_DELAY_MS));
  }
  return {entries, messageTexts, unsavedValues};
}
