type SettingName =
  'token' | 'displayName' | 'theme' | 'blockedAuthorIds' | `memberId.${string}`;

const KEY_PREFIX = 'twodown.';

// A browser that blocks cookies throws on any use of localStorage.
const settingsInMemory = new Map<SettingName, string | null>();

export function readSetting(name: SettingName): string | null {
  try {
    return localStorage.getItem(KEY_PREFIX + name);
  } catch {
    return settingsInMemory.get(name) ?? null;
  }
}

export function writeSetting(name: SettingName, value: string | null): void {
  try {
    if (value === null) {
      localStorage.removeItem(KEY_PREFIX + name);
    } else {
      localStorage.setItem(KEY_PREFIX + name, value);
    }
  } catch {
    settingsInMemory.set(name, value);
  }
}
