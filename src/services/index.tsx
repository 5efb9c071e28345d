import {createContext, useContext, type ReactNode} from 'react';

import type {BillingService} from './billing';
import type {CameraService} from './camera';
import type {CrashReporter} from './crashReporter';
import type {DeviceService} from './device';
import type {FileService} from './files';
import type {KeychainService} from './keychain';
import type {LiveServiceFactory} from './live';
import type {PushService} from './push';
import type {SharingService} from './sharing';
import type {TrimmerService} from './trimmer';

/** Everything that an entry point hands to the app. */
export type Services = {
  /** The API's origin, with no trailing slash. */
  serverUrl: string;
  billing: BillingService;
  camera: CameraService;
  crashReporter: CrashReporter;
  createLiveService: LiveServiceFactory;
  device: DeviceService;
  files: FileService;
  keychain: KeychainService;
  /** Absent in the release, which has no push vendor. */
  push?: PushService;
  sharing: SharingService;
  trimmer: TrimmerService;
};

const ServicesContext = createContext<Services | null>(null);

type Props = {services: Services; children: ReactNode};

export function ServicesProvider({services, children}: Props) {
  return <ServicesContext value={services}>{children}</ServicesContext>;
}

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) {
    throw new Error('useServices was called outside a ServicesProvider');
  }
  return services;
}
