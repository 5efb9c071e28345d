import type {CrashReporter} from 'services/crashReporter';

export const consoleCrashReporter: CrashReporter = {
  recordError: error => console.error(error),
};
