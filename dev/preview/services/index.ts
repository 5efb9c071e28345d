import {consoleCrashReporter} from 'dev/consoleCrashReporter';
import {createFakeLiveService} from 'dev/fakeLiveService';
import type {Services} from 'services';
import {createSegmentedLiveService} from 'services/live/segmentedLiveService';

import {createPreviewBilling} from './billing';
import {previewCameraService} from './camera';
import {previewFileService} from './files';
import {previewDevice, previewKeychain} from './identity';
import {previewSharing} from './sharing';
import {previewTrimmerService} from './trimmer';

export function createPreviewServices(serverUrl: string): Services {
  return {
    serverUrl,
    billing: createPreviewBilling(),
    camera: previewCameraService,
    crashReporter: consoleCrashReporter,
    // The in-memory server has no video pipeline.
    createLiveService: import.meta.env.VITE_STANDALONE
      ? createFakeLiveService
      : createSegmentedLiveService,
    device: previewDevice,
    files: previewFileService,
    keychain: previewKeychain,
    sharing: previewSharing,
    trimmer: previewTrimmerService,
  };
}
