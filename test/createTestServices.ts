import type {Services} from 'services';
import {createSegmentedLiveService} from 'services/live/segmentedLiveService';

import {createFakeBilling} from './fakeBilling';
import {createFakeCamera} from './fakeCamera';
import {createFakeFiles, createFakeTrimmer} from './fakeFiles';

export function createTestServices(
  overrides: Partial<Services> = {},
): Services {
  let storedToken: string | null = null;
  return {
    serverUrl: 'https://twodown.test',
    billing: createFakeBilling(),
    camera: createFakeCamera(),
    crashReporter: {recordError: jest.fn()},
    createLiveService: createSegmentedLiveService,
    device: {getUniqueId: async () => 'test-unique-id'},
    files: createFakeFiles(),
    keychain: {
      getToken: async () => storedToken,
      setToken: async token => {
        storedToken = token;
      },
      clearToken: async () => {
        storedToken = null;
      },
    },
    sharing: {
      shareLink: jest.fn(async () => {}),
      shareImage: jest.fn(async () => {}),
    },
    trimmer: createFakeTrimmer(),
    ...overrides,
  };
}
