import {createEmitter} from 'utils/createEmitter';

import {readSetting, writeSetting} from './storage';

const blockedAuthorIds = new Set(readSetting('blockedAuthorIds')?.split(','));
const changes = createEmitter<void>();

export function isAuthorBlocked(authorId: string): boolean {
  return blockedAuthorIds.has(authorId);
}

export function setAuthorBlocked(authorId: string, isBlocked: boolean): void {
  if (isBlocked) {
    blockedAuthorIds.add(authorId);
  } else {
    blockedAuthorIds.delete(authorId);
  }
  writeSetting('blockedAuthorIds', [...blockedAuthorIds].join(','));
  changes.emit();
}

export const subscribeToBlockedAuthors = changes.subscribe;
