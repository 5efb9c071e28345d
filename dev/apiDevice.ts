// A registered device that plays rounds over HTTP, for seed data and tests.

import {randomUUID} from 'node:crypto';
import createClient from 'openapi-fetch';

import {unwrapResponse} from 'data/api/client';
import {buildFinishRequest} from 'data/api/finishRequest';
import type {paths} from 'data/api/schema.generated';
import type {RoundSnapshot, Schemas} from 'data/api/types';
import type {RoundChanges, RoundSetup} from 'data/redux/rounds/types';
import type {EarlyEnd, ManualPress, Score} from 'domain/nassau';

type RoundRef = Pick<RoundSnapshot, 'id' | 'code'>;
type ScoreWrite = Score & Partial<Schemas['ScoreInput']>;

function byId({id}: RoundRef) {
  return {path: {roundId: id}};
}

function byCode({code}: RoundRef) {
  return {path: {code}};
}

/** Registers a device. Its methods reject with an `ApiError` when refused. */
export async function registerApiDevice(baseUrl: string, hardwareId?: string) {
  const {token} = await unwrapResponse(
    createClient<paths>({baseUrl}).POST('/devices', {body: {hardwareId}}),
  );
  const headers = {Authorization: `Bearer ${token}`};
  const client = createClient<paths>({baseUrl, headers});

  function getRound(round: RoundRef) {
    return unwrapResponse(
      client.GET('/rounds/{code}', {params: byCode(round)}),
    );
  }

  return {
    token,
    client,
    getRound,
    createRound(setup: RoundSetup & Partial<Schemas['RoundCreate']>) {
      const createdAt = new Date().toISOString();
      const body = {id: randomUUID(), createdAt, ...setup};
      return unwrapResponse(client.POST('/rounds', {body}));
    },
    updateRound(
      round: RoundRef,
      changes: RoundChanges,
      operationId: string = randomUUID(),
    ) {
      const body = {...changes, operationId};
      return unwrapResponse(
        client.PATCH('/rounds/{roundId}', {params: byId(round), body}),
      );
    },
    deleteRound(round: RoundRef) {
      return unwrapResponse(
        client.DELETE('/rounds/{roundId}', {params: byId(round)}),
      );
    },
    joinRound(round: RoundRef, displayName: string, playerId?: string) {
      const body = {displayName, playerId};
      return unwrapResponse(
        client.POST('/rounds/{code}/join', {params: byCode(round), body}),
      );
    },
    writeScores(round: RoundRef, writes: ScoreWrite[]) {
      const updatedAt = new Date().toISOString();
      const scores = writes.map(write => ({
        operationId: randomUUID(),
        updatedAt,
        ...write,
      }));
      return unwrapResponse(
        client.PUT('/rounds/{roundId}/scores', {
          params: byId(round),
          body: {scores},
        }),
      );
    },
    openPress(
      round: RoundRef,
      press: ManualPress,
      operationId: string = randomUUID(),
    ) {
      const body = {...press, operationId};
      return unwrapResponse(
        client.POST('/rounds/{roundId}/presses', {params: byId(round), body}),
      );
    },
    cancelPress(round: RoundRef, press: ManualPress) {
      const body = {...press, operationId: randomUUID()};
      return unwrapResponse(
        client.POST('/rounds/{roundId}/presses/cancel', {
          params: byId(round),
          body,
        }),
      );
    },
    /** Settles the round as the server has it, apart from `overrides`. */
    async finishRound(
      round: RoundRef,
      earlyEnd: EarlyEnd | null = null,
      overrides: Partial<Schemas['RoundFinish']> = {},
    ) {
      const request = buildFinishRequest(await getRound(round), earlyEnd);
      const body = {...request, operationId: randomUUID(), ...overrides};
      return unwrapResponse(
        client.POST('/rounds/{roundId}/finish', {params: byId(round), body}),
      );
    },
    reopenRound(round: RoundRef) {
      const body = {operationId: randomUUID()};
      return unwrapResponse(
        client.POST('/rounds/{roundId}/reopen', {params: byId(round), body}),
      );
    },
    postMessage(round: RoundRef, text: string, id: string = randomUUID()) {
      const body = {id, text};
      return unwrapResponse(
        client.POST('/rounds/{roundId}/chat', {params: byId(round), body}),
      );
    },
  };
}

export type ApiDevice = Awaited<ReturnType<typeof registerApiDevice>>;
