import {consoleCrashReporter} from 'dev/consoleCrashReporter';
import {createFakeLiveService} from 'dev/fakeLiveService';
import {createFakePush} from 'dev/fakePush';
import type {Services} from 'services';
import {createSegmentedLiveService} from 'services/live/segmentedLiveService';

import {createPreviewBilling} from './billing';
import {cameraInterruptions, previewCameraService} from './camera';
import {previewFileService} from './files';
import {previewDevice, previewKeychain} from './identity';
import {previewSharing} from './sharing';
import {previewTrimmerService} from './trimmer';

export function createPreviewServices(serverUrl: string): Services {
  const push = createFakePush();
  // For the browser's console and the browser tests.
  Object.assign(globalThis, {
    emitPushMessage: push.emit,
    setCameraInterrupted: cameraInterruptions.emit,
  });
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
    push,
    sharing: previewSharing,
    trimmer: previewTrimmerService,
  };
}
