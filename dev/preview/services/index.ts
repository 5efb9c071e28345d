import {consoleCrashReporter} from 'dev/consoleCrashReporter';
import type {Services} from 'services';
import {createFakeBilling} from 'test/fakeBilling';

import {previewDevice, previewKeychain} from './identity';

export function createPreviewServices(serverUrl: string): Services {
  return {
    serverUrl,
    billing: createFakeBilling(),
    crashReporter: consoleCrashReporter,
    device: previewDevice,
    keychain: previewKeychain,
  };
}
