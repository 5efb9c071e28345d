export function getPressKey(parentKey: string, startHole: number): string {
  return `${parentKey}/${startHole}`;
}

/** Returns the bet at `key`, or else its nearest ancestor in `betsByKey`. */
export function findNearestBet<T>(
  betsByKey: ReadonlyMap<string, T>,
  key: string,
): T | undefined {
  const separatorIndex = key.lastIndexOf('/');
  return (
    betsByKey.get(key) ??
    (separatorIndex < 0
      ? undefined
      : findNearestBet(betsByKey, key.slice(0, separatorIndex)))
  );
}
