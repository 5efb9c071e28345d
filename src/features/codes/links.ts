export function createRoundLink(serverUrl: string, code: string): string {
  return `${serverUrl}/r/${code}`;
}

export function createDuelLink(serverUrl: string, code: string): string {
  return `${serverUrl}/d/${code}`;
}
