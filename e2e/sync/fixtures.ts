import {expect, test as base} from '@playwright/test';

import {joinRound, watchRound} from 'data/redux/rounds/requests';
import {selectSyncStatus} from 'data/redux/rounds/selectors';
import type {RoundSetup} from 'data/redux/rounds/types';
import {createRound, setScore} from 'data/redux/rounds/writes';
import {buildCardScores, buildRoundSetup, SAM} from 'test/factories';

import {registerDevice} from '../support/api';
import {
  buildNetworkError,
  createPhone,
  deliverRequest,
  type Phone,
} from './phone';

export const test = base.extend<{host: Phone; guest: Phone}>({
  host: providePhone,
  guest: providePhone,
});

async function providePhone({}, provide: (phone: Phone) => Promise<void>) {
  const phone = await createPhone();
  await provide(phone);
  phone.quit();
  expect(phone.reportedErrors).toEqual([]);
}

export async function waitUntilSynced(phone: Phone, roundId: string) {
  await expect
    .poll(() => selectSyncStatus(phone.getState(), roundId))
    .toBe('synced');
}

export async function startRound(
  host: Phone,
  overrides: Partial<RoundSetup> = {},
) {
  const id = host.dispatch(
    createRound(buildRoundSetup({playersMayScore: true, ...overrides})),
  );
  host.openRound(id);
  await waitUntilSynced(host, id);
  return {id, code: host.getRound(id)?.code ?? ''};
}

export async function startRoundWithPlayer(
  host: Phone,
  player: Phone,
  overrides?: Partial<RoundSetup>,
) {
  const round = await startRound(host, overrides);
  await player.dispatch(
    joinRound(round.code, {displayName: 'Sam', playerId: SAM.id}),
  );
  player.openRound(round.id);
  return round;
}

export async function startRoundWithViewer(host: Phone, viewer: Phone) {
  const round = await startRound(host);
  await viewer.dispatch(watchRound(round.code));
  viewer.openRound(round.id);
  return round;
}

export function scoreHoles(phone: Phone, roundId: string, holeWinners: string) {
  buildCardScores(holeWinners).forEach(score =>
    phone.dispatch(setScore(roundId, score)),
  );
}

export async function getServerRound(round: {id: string; code: string}) {
  return (await registerDevice()).getRound(round);
}

/** Holds the phone's next score write until `fail` is called, which loses its response. */
export function holdNextScoreWrite(
  {network}: Phone,
  {reachesServer}: {reachesServer: boolean},
) {
  return new Promise<{fail(): void}>(resolve => {
    network.intercept = async (request, send) => {
      if (request.method !== 'PUT') {
        return send();
      }
      network.intercept = deliverRequest;
      if (reachesServer) {
        await send();
      }
      return new Promise((_resolve, reject) =>
        resolve({fail: () => reject(buildNetworkError())}),
      );
    };
  });
}
