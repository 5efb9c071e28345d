import {Linking} from 'react-native';
import {VisionCamera} from 'react-native-vision-camera';

import type {CameraPermission, CameraService} from '../camera';
import {openNativeCameraSession} from './cameraSession';

async function getPermission(): Promise<CameraPermission> {
  const statuses = [
    VisionCamera.cameraPermissionStatus,
    VisionCamera.microphonePermissionStatus,
  ];
  if (statuses.every(status => status === 'authorized')) {
    return 'granted';
  }
  return statuses.some(status => status === 'denied' || status === 'restricted')
    ? 'denied'
    : 'undetermined';
}

export const nativeCameraService: CameraService = {
  getPermission,

  async requestPermission() {
    const isGranted =
      (await VisionCamera.requestCameraPermission()) &&
      (await VisionCamera.requestMicrophonePermission());
    return isGranted ? 'granted' : 'denied';
  },

  openSettings: () => Linking.openSettings(),

  openSession: openNativeCameraSession,
};
