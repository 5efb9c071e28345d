import {consoleCrashReporter} from 'dev/consoleCrashReporter';
import type {Services} from 'services';
import {createFakeBilling} from 'test/fakeBilling';

import {previewCameraService} from './camera';
import {previewFileService} from './files';
import {previewDevice, previewKeychain} from './identity';
import {previewTrimmerService} from './trimmer';

export function createPreviewServices(serverUrl: string): Services {
  return {
    serverUrl,
    billing: createFakeBilling(),
    camera: previewCameraService,
    crashReporter: consoleCrashReporter,
    device: previewDevice,
    files: previewFileService,
    keychain: previewKeychain,
    trimmer: previewTrimmerService,
  };
}
