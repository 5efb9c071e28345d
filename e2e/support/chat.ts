import type {Page} from '@playwright/test';

import type {RoundSnapshot} from 'data/api/types';

import {API_URL} from './addresses';
import {registerDevice} from './api';
import {getButton, getField} from './setUpRound';

export async function sendMessage(page: Page, text: string): Promise<void> {
  await getField(page, 'Message').fill(text);
  await getButton(page, 'Send').click();
}

/** Joins the round with `code` as a viewer on a new device, over HTTP. */
export async function joinAsGuest(code: string, displayName: string) {
  const device = await registerDevice();
  const round = await device.joinRound({id: '', code}, displayName);
  return {postMessage: (text: string) => device.postMessage(round, text)};
}

export function getWatchUrl({code}: Pick<RoundSnapshot, 'code'>): string {
  return `${API_URL}/r/${code}`;
}
