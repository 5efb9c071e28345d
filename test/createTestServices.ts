import type {Services} from 'services';
import {createSegmentedLiveService} from 'services/live/segmentedLiveService';

import {createFakeBilling} from './fakeBilling';
import {createFakeCamera} from './fakeCamera';
import {createFakeFiles, createFakeTrimmer} from './fakeFiles';
import {createMemoryKeychain} from './memoryStorage';

export function createTestServices(
  overrides: Partial<Services> = {},
): Services {
  return {
    serverUrl: 'https://twodown.test',
    billing: createFakeBilling(),
    camera: createFakeCamera(),
    crashReporter: {recordError: jest.fn()},
    createLiveService: createSegmentedLiveService,
    device: {getUniqueId: async () => 'test-unique-id'},
    files: createFakeFiles(),
    keychain: createMemoryKeychain(),
    sharing: {
      shareLink: jest.fn(async () => {}),
      shareImage: jest.fn(async () => {}),
    },
    trimmer: createFakeTrimmer(),
    ...overrides,
  };
}
