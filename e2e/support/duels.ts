import type {Page} from '@playwright/test';
import {randomUUID} from 'node:crypto';

import {unwrapResponse} from 'data/api/client';
import type {Schemas} from 'data/api/types';
import {buildSettleRequest} from 'data/duels/settleRequest';
import type {Duel} from 'data/duels/types';
import {buildScores} from 'test/nassau';

import {hostRound, type HostedRoundOptions} from './api';
import {openRoundAs} from './openRoundAs';
import {openTab} from './scoreHole';

export const PAIR_A = ['Maya', 'Theo'];
export const PAIR_B = ['Priya', 'Lee'];

export type GroupOptions = HostedRoundOptions & {handicaps?: number[]};

/** Hosts a round of two or four players, who are scratch unless `handicaps` is given. */
export async function hostGroup(
  names: string[],
  {handicaps = [], ...options}: GroupOptions = {},
  apiUrl?: string,
) {
  const players = names.map((name, index) => ({
    id: randomUUID(),
    name,
    handicapIndex: handicaps[index] ?? 0,
    team: index < names.length / 2 ? ('A' as const) : ('B' as const),
  }));
  const format = names.length === 2 ? 'singles' : 'fourball';
  const {host, round} = await hostRound({format, players, ...options}, apiUrl);
  const {client} = host;
  const playerIds = players.map(player => player.id);

  function getDuel({code}: Pick<Duel, 'code'>) {
    return unwrapResponse(
      client.GET('/duels/{code}', {params: {path: {code}}}),
    );
  }

  return {
    host,
    round,
    playerIds,
    getDuel,
    /** Creates a $5 duel with no presses. A group of four fields all four. */
    createDuel(overrides: Partial<Schemas['DuelCreate']> = {}) {
      const body: Schemas['DuelCreate'] = {
        id: randomUUID(),
        roundId: round.id,
        playerIds,
        format: names.length === 2 ? 'bestBall2' : 'bestBall4',
        stakeCents: 500,
        autoPressMode: 'off',
        pressTrigger: 2,
        autoPressTotal: true,
        ...overrides,
      };
      return unwrapResponse(client.POST('/duels', {body}));
    },
    joinDuel(
      {code, revision}: Duel,
      overrides: Partial<Schemas['DuelJoin']> = {},
    ) {
      const body = {roundId: round.id, playerIds, revision, ...overrides};
      return unwrapResponse(
        client.POST('/duels/{code}/join', {params: {path: {code}}, body}),
      );
    },
    cancelDuel({id}: Duel) {
      return unwrapResponse(
        client.DELETE('/duels/{duelId}', {params: {path: {duelId: id}}}),
      );
    },
    /** Settles the duel as the server has it, apart from `overrides`. */
    async settleDuel(
      duel: Duel,
      overrides: Partial<Schemas['DuelSettle']> = {},
    ) {
      const {sideB, ...snapshot} = await getDuel(duel);
      if (!sideB) {
        throw new Error(`duel ${duel.code} has no sideB to settle with`);
      }
      return unwrapResponse(
        client.PUT('/duels/{duelId}/settlement', {
          params: {path: {duelId: duel.id}},
          body: {...buildSettleRequest({...snapshot, sideB}), ...overrides},
        }),
      );
    },
    /** Writes a card from hole 1 for each player. Players without their own share the last. */
    writeCards(...cards: (number | 'X' | null)[][]) {
      const scores = playerIds.flatMap((playerId, index) =>
        buildScores(playerId, cards[index] ?? cards.at(-1) ?? []),
      );
      return host.writeScores(round, scores);
    },
    finishRound: () => host.finishRound(round, 'void'),
  };
}

export type Group = Awaited<ReturnType<typeof hostGroup>>;

export async function linkGroups(
  groupA: Group,
  groupB: Group,
  terms: Partial<Schemas['DuelCreate']> = {},
): Promise<Duel> {
  return groupB.joinDuel(await groupA.createDuel(terms));
}

/** Makes `page` the phone of the group's captain, on the round's Duel tab. */
export async function openDuelAs(page: Page, {host, round}: Group) {
  await openRoundAs(page, host, round);
  await openTab(page, 'Duel');
}

export function repeatGross(gross: number, holeCount: number): number[] {
  return new Array<number>(holeCount).fill(gross);
}

export function getLabel(page: Page, label: string | RegExp) {
  return page.getByLabel(label, {exact: true}).filter({visible: true});
}

export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({visible: true});
}

export async function linkPairs() {
  const groupA = await hostGroup(PAIR_A);
  const groupB = await hostGroup(PAIR_B);
  return {groupA, groupB, duel: await linkGroups(groupA, groupB)};
}
