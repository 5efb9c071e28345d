// Hermes has no crypto.getRandomValues, which uuid requires.
import 'react-native-get-random-values';

import type {Services} from 'services';

import {createNativeBillingService} from './billing';
import {nativeCameraService} from './camera';
import {nativeDeviceService} from './device';
import {nativeFileService} from './files';
import {nativeKeychainService} from './keychain';
import {nativeTrimmerService} from './trimmer';

/** The phone's services. The options are what release and debug builds set differently. */
export function createNativeServices(
  options: Pick<Services, 'serverUrl' | 'crashReporter'>,
): Services {
  return {
    ...options,
    billing: createNativeBillingService(),
    camera: nativeCameraService,
    device: nativeDeviceService,
    files: nativeFileService,
    keychain: nativeKeychainService,
    trimmer: nativeTrimmerService,
  };
}
