// The seeded script of a simulated round: who does what, on which phone.

import {randomUUID} from 'node:crypto';
import {setTimeout as delay} from 'node:timers/promises';

import type {RoundScore} from 'data/api/types';
import {sendMessage} from 'data/redux/chat/thunks';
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
  /** The operation ids and message texts that were not yet on disk at a crash. */
  unsavedValues: Set<string>;
};

export function skewClock(phone: Phone, random: Random) {
  phone.clock.skewMs = random.getInteger(-MAX_SKEW_MS, MAX_SKEW_MS);
}

export async function playRound(
  {host, scorers, phones, roundId}: Group,
  random: Random,
): Promise<PlayedRound> {
  const entries: Entry[] = [];
  const messages: {phone: Phone; text: string}[] = [];
  const unsavedValues = new Set<string>();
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
      const phone = random.pickItem(phones);
      const text = randomUUID();
      messages.push({phone, text});
      phone.dispatch(sendMessage(roundId, {authorName: 'Riley', text}));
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
      [
        ...entries
          .filter(entry => entry.phone === phone)
          .map(({score}) => score.operationId),
        ...messages
          .filter(message => message.phone === phone)
          .map(({text}) => text),
      ]
        .filter(value => !phone.disk.hasWritten(value))
        .forEach(value => unsavedValues.add(value));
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
  return {entries, messageTexts: messages.map(({text}) => text), unsavedValues};
}
