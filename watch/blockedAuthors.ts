import {readSetting, writeSetting} from './storage';

const blockedAuthorIds = new Set(readSetting('blockedAuthorIds')?.split(','));
const listeners: (() => void)[] = [];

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
  listeners.forEach(listener => listener());
}

export function subscribeToBlockedAuthors(listener: () => void): void {
  listeners.push(listener);
}
