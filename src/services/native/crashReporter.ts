import {getCrashlytics, recordError} from '@react-native-firebase/crashlytics';

import type {CrashReporter} from 'services/crashReporter';

const STACK_FRAME_PATTERN = /^\s+at /;

type HermesRuntime = {
  HermesInternal?: {
    enablePromiseRejectionTracker?(options: {
      allRejections: boolean;
      onUnhandled(id: number, reason: unknown): void;
    }): void;
  };
};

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

  const reporter: CrashReporter = {
    recordError: error => recordError(crashlytics, redactError(error)),
  };
  // Crashlytics tracks only the `promise` package, and Hermes has promises of its own.
  const hermes = (globalThis as HermesRuntime).HermesInternal;
  hermes?.enablePromiseRejectionTracker?.({
    allRejections: true,
    onUnhandled: (_id, reason) => reporter.recordError(reason),
  });
  return reporter;
}
