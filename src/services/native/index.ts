// Hermes has no crypto.getRandomValues, which uuid requires.
import 'react-native-get-random-values';

import type {Services} from 'services';
import {createSegmentedLiveService} from 'services/live/segmentedLiveService';

import {createNativeBillingService} from './billing';
import {nativeCameraService} from './camera';
import {nativeDeviceService} from './device';
import {nativeFileService} from './files';
import {nativeKeychainService} from './keychain';
import {nativeSharing} from './sharing';
import {nativeTrimmerService} from './trimmer';

/** The phone's services. The options are what release and debug builds set differently. */
export function createNativeServices(
  options: Pick<Services, 'serverUrl' | 'crashReporter'>,
): Services {
  return {
    ...options,
    billing: createNativeBillingService(),
    camera: nativeCameraService,
    createLiveService: createSegmentedLiveService,
    device: nativeDeviceService,
    files: nativeFileService,
    keychain: nativeKeychainService,
    sharing: nativeSharing,
    trimmer: nativeTrimmerService,
  };
}
