import {recordError} from '@react-native-firebase/crashlytics';

import {startCrashReporter} from './crashReporter';

const crashlyticsHandler = jest.fn();
const mockInstallHandler = () =>
  ErrorUtils.setGlobalHandler(crashlyticsHandler);

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: () => mockInstallHandler(),
  recordError: jest.fn(),
}));

function describeError(error: Error): string {
  return JSON.stringify(error, Object.getOwnPropertyNames(error));
}

function getRecordedError(): string {
  const [, error] = jest.mocked(recordError).mock.lastCall ?? [];
  return describeError(error as Error);
}

it('records the type and stack frames of an error', () => {
  function parseCard() {
    return new TypeError('card is undefined');
  }

  startCrashReporter().recordError(parseCard());

  expect(getRecordedError()).toMatch(/TypeError.*at parseCard/);
});

it('omits a message, also one that looks like a stack frame', () => {
  startCrashReporter().recordError(new Error('Maya wrote:\n  at Maya’s place'));

  expect(getRecordedError()).not.toContain('Maya');
});

it('omits the cause of an error', () => {
  const error = Object.assign(new Error('failed'), {cause: 'Bearer secret'});

  startCrashReporter().recordError(error);

  expect(getRecordedError()).not.toContain('secret');
});

it('omits the content of a thrown value that is not an Error', () => {
  startCrashReporter().recordError('Bearer secret');

  expect(getRecordedError()).not.toContain('secret');
});

it('redacts an uncaught error before the Crashlytics handler receives it', () => {
  startCrashReporter();

  ErrorUtils.getGlobalHandler()(new RangeError('Maya'), true);

  const [error, isFatal] = crashlyticsHandler.mock.lastCall;
  expect(describeError(error)).not.toContain('Maya');
  expect([error.message, isFatal]).toEqual(['RangeError', true]);
});

it('records a promise rejection that Hermes reports as unhandled', () => {
  const enablePromiseRejectionTracker = jest.fn();
  Object.assign(globalThis, {HermesInternal: {enablePromiseRejectionTracker}});
  startCrashReporter();

  const [{onUnhandled}] = enablePromiseRejectionTracker.mock.lastCall;
  onUnhandled(1, new SyntaxError('Maya'));

  expect(getRecordedError()).toContain('SyntaxError');
});
