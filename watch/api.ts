import createClient from 'openapi-fetch';
import {v4 as createUuid} from 'uuid';

import {createApi, unwrapResponse} from 'data/api/client';
import type {paths} from 'data/api/schema.generated';
import {getErrorText} from 'data/api/errorText';
import type {Schemas} from 'data/api/types';
import {chat as chatStrings} from 'i18n/en/chat';

import {showToast} from './dialog';
import {readSetting, writeSetting} from './storage';

/** Reads by code. Watching registers no device. */
export const publicClient = createClient<paths>();

/** Registers this browser as a device on first use, which is its first message. */
export const {client: memberClient} = createApi({
  serverUrl: location.origin,
  fetch: (request, init) => fetch(request, init),
  keychain: {
    getToken: async () => readSetting('token'),
    setToken: async token => writeSetting('token', token),
    clearToken: async () => writeSetting('token', null),
  },
  device: {getUniqueId: async () => createUuid()},
  getTimeMs: Date.now,
  // The page stamps no writes, and its socket shows whether the server is reachable.
  onClockSample: () => {},
  onReachabilityChange: () => {},
});

export async function reportContent(
  code: string,
  targetType: Schemas['ReportCreate']['targetType'],
  targetId: string,
): Promise<void> {
  try {
    await unwrapResponse(
      publicClient.POST('/rounds/{code}/reports', {
        params: {path: {code}},
        body: {id: createUuid(), targetType, targetId},
      }),
    );
    showToast(chatStrings.reported);
  } catch (error) {
    showToast(getErrorText(error));
  }
}
