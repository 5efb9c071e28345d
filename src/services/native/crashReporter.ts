import {getCrashlytics, recordError} from '@react-native-firebase/crashlytics';

import type {CrashReporter} from 'services/crashReporter';

const STACK_FRAME_PATTERN = /^\s+at /;

/**
 * Keeps the error's type and stack frames. The message is dropped, since it
 * can quote a player's name, a chat message or a token.
 */
function redactError(error: unknown): Error {
  if (!(error instanceof Error)) {
    return new Error(`Thrown value of type ${typeof error}`);
  }
  const frames = (error.stack ?? '')
    .replace(error.message, '')
    .split('\n')
    .filter(line => STACK_FRAME_PATTERN.test(line));
  const redactedError = new Error(error.name);
  redactedError.stack = [error.name, ...frames].join('\n');
  return redactedError;
}

/** Starts Crashlytics. Requires the Firebase configuration of a release build. */
export function startCrashReporter(): CrashReporter {
  // getCrashlytics installs a global handler that would send messages as they are.
  const crashlytics = getCrashlytics();
  const handleUncaughtError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) =>
    handleUncaughtError(redactError(error), isFatal),
  );

  return {recordError: error => recordError(crashlytics, redactError(error))};
}
