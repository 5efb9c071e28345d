import {getUniqueId} from 'react-native-device-info';

import type {DeviceService} from 'services/device';

export const nativeDeviceService: DeviceService = {getUniqueId};
