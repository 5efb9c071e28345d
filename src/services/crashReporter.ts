export interface CrashReporter {
  recordError(error: unknown): void;
}
