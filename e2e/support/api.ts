import {type ApiDevice, registerApiDevice} from 'dev/apiDevice';
import type {RoundSetup} from 'data/redux/rounds/types';
import {buildCardScores, buildRoundSetup} from 'test/factories';

import {API_URL} from './addresses';

export type {ApiDevice};

export function registerDevice(apiUrl = API_URL): Promise<ApiDevice> {
  return registerApiDevice(apiUrl);
}

export type HostedRoundOptions = Partial<RoundSetup> & {
  /** One character per hole: A, B, H (halved) or . (unscored). */
  holeWinners?: string;
};

/** Creates `buildRoundSetup(options)` on a new host device, and scores it. */
export async function hostRound(
  {holeWinners, ...overrides}: HostedRoundOptions = {},
  apiUrl = API_URL,
) {
  const host = await registerDevice(apiUrl);
  const round = await host.createRound(buildRoundSetup(overrides));
  if (!holeWinners) {
    return {host, round};
  }
  await host.writeScores(round, buildCardScores(holeWinners, round.players));
  return {host, round: await host.getRound(round)};
}
