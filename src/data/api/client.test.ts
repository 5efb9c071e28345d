import {
  buildErrorResponse,
  createFakeApi,
  failWithNetworkError,
} from 'test/fakeApi';
import {createMemoryKeychain} from 'test/memoryStorage';

import {ApiError} from './ApiError';
import {type ApiOptions, createApi, unwrapResponse} from './client';
import {getErrorText} from './errorText';

function createTestApi(overrides: Partial<ApiOptions> = {}) {
  const fakeApi = createFakeApi();
  const keychain = createMemoryKeychain();
  fakeApi.on('POST /devices', () => ({token: 'new-token'}));
  fakeApi.on('GET /health', () => ({}));
  const {client} = createApi({
    serverUrl: 'https://twodown.test',
    keychain,
    device: {getUniqueId: async () => 'hardware-id'},
    fetch: fakeApi.fetch,
    getTimeMs: () => 0,
    onClockSample: () => {},
    onReachabilityChange: () => {},
    ...overrides,
  });
  return {
    fakeApi,
    keychain,
    sendRequest: () => unwrapResponse(client.GET('/health')),
  };
}

it('registers one device for concurrent first requests', async () => {
  const {fakeApi, keychain, sendRequest} = createTestApi();

  await Promise.all([sendRequest(), sendRequest()]);

  expect(
    fakeApi.requests.filter(({path}) => path === '/devices'),
  ).toMatchObject([{body: {hardwareId: 'hardware-id'}}]);
  expect(await keychain.getToken()).toBe('new-token');
});

it('registers on a later request when the first attempt fails', async () => {
  const {fakeApi, sendRequest} = createTestApi();
  fakeApi.on('POST /devices', failWithNetworkError);
  await expect(sendRequest()).rejects.toMatchObject({code: 'network_error'});

  fakeApi.on('POST /devices', () => ({token: 'new-token'}));

  await expect(sendRequest()).resolves.toEqual({});
});

it('forgets a token that the server refuses', async () => {
  const {fakeApi, keychain, sendRequest} = createTestApi();
  fakeApi.on('GET /health', () => buildErrorResponse(401, 'unauthorized'));

  await expect(sendRequest()).rejects.toMatchObject({code: 'unauthorized'});

  expect(await keychain.getToken()).toBeNull();
});

it("keeps its token through a 401 that is not the API's", async () => {
  const {fakeApi, keychain, sendRequest} = createTestApi();
  fakeApi.on('GET /health', () => new Response('Proxy sign-in', {status: 401}));

  await expect(sendRequest()).rejects.toMatchObject({
    code: 'unexpected_response',
  });

  expect(await keychain.getToken()).toBe('new-token');
});

it('gives up on a request after 15 seconds', async () => {
  jest.useFakeTimers();
  const {sendRequest} = createTestApi({
    fetch: (_request, init) =>
      new Promise((_resolve, reject) =>
        init?.signal?.addEventListener('abort', reject),
      ),
  });

  const outcome = sendRequest().catch(error => error);
  await jest.advanceTimersByTimeAsync(15_000);

  expect(await outcome).toMatchObject({code: 'network_error'});
});

it.each([
  [new ApiError('round_not_found', 404, 'raw'), 'Round not found'],
  [
    new ApiError('code_of_a_newer_server', 409, 'raw'),
    'Something went wrong. Try again.',
  ],
  [new Error('raw'), 'Something went wrong. Try again.'],
])("shows the app's own text for %p", (error, expectedText) => {
  expect(getErrorText(error)).toBe(expectedText);
});
