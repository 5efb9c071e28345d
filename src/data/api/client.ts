import createClient, {type Client} from 'openapi-fetch';

import type {ClockSample} from 'data/redux/clockSlice';
import type {DeviceService} from 'services/device';
import type {KeychainService} from 'services/keychain';

import {ApiError, createResponseError} from './ApiError';
import type {paths} from './schema.generated';

const REQUEST_TIMEOUT_MS = 15_000;

export type Fetch = (request: Request, init?: RequestInit) => Promise<Response>;

export interface ApiOptions {
  serverUrl: string;
  keychain: KeychainService;
  device: DeviceService;
  fetch: Fetch;
  getTimeMs(): number;
  onClockSample(sample: ClockSample): void;
  onReachabilityChange(isReachable: boolean): void;
}

export interface Api {
  /** Sends the device's token, and registers the device first if it has none. */
  client: Client<paths>;
  /** For requests that bypass `client`, such as file uploads. */
  getToken(): Promise<string>;
  isRegistered(): Promise<boolean>;
  /** Makes the next request register a new device. */
  clearToken(): Promise<void>;
}

/** Returns a response's data, or throws its error as an `ApiError`. */
export async function unwrapResponse<Data>(
  request: Promise<{data?: Data; error?: unknown; response: Response}>,
): Promise<Data> {
  const {data, error, response} = await request.catch((cause: unknown) => {
    throw cause instanceof ApiError
      ? cause
      : new ApiError(ApiError.UNEXPECTED_RESPONSE, 0, String(cause));
  });
  if (!response.ok) {
    const retryAfterSeconds = Number(response.headers.get('Retry-After')) || 0;
    throw createResponseError(response.status, error, retryAfterSeconds);
  }
  return data as Data;
}

/** Adds a timeout to `fetch`, and reports what each response says of the server. */
function createObservedFetch({
  fetch,
  getTimeMs,
  onClockSample,
  onReachabilityChange,
}: ApiOptions): Fetch {
  return async request => {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    const sentAtMs = getTimeMs();
    let response: Response;
    try {
      response = await fetch(request, {signal: controller.signal});
    } catch (cause) {
      onReachabilityChange(false);
      throw new ApiError(ApiError.NETWORK_ERROR, 0, String(cause));
    } finally {
      clearTimeout(timer);
    }
    const serverTimeMs = Number(response.headers.get('X-Server-Time'));
    if (serverTimeMs) {
      onClockSample({sentAtMs, serverTimeMs, receivedAtMs: getTimeMs()});
    }
    onReachabilityChange(response.status < 500);
    return response;
  };
}

/** Only the API's own 401 counts: a proxy's must not cost a host the token. */
async function isTokenRefused(response: Response): Promise<boolean> {
  if (response.status !== 401) {
    return false;
  }
  const body = await response
    .clone()
    .json()
    .catch(() => null);
  return createResponseError(response.status, body).isRefusal;
}

export function createApi(options: ApiOptions): Api {
  const {serverUrl, keychain, device} = options;
  const fetch = createObservedFetch(options);
  const anonymousClient = createClient<paths>({baseUrl: serverUrl, fetch});
  // Shared, so that concurrent first requests register one device.
  let tokenPromise: Promise<string> | undefined;

  async function readTokenOrRegister(): Promise<string> {
    const storedToken = await keychain.getToken();
    if (storedToken) {
      return storedToken;
    }
    const {token} = await unwrapResponse(
      anonymousClient.POST('/devices', {
        body: {hardwareId: await device.getUniqueId()},
      }),
    );
    await keychain.setToken(token);
    return token;
  }

  function getToken(): Promise<string> {
    tokenPromise ??= readTokenOrRegister().catch(error => {
      tokenPromise = undefined;
      throw error;
    });
    return tokenPromise;
  }

  async function clearToken() {
    await keychain.clearToken();
    tokenPromise = undefined;
  }

  const fetchWithToken: Fetch = async request => {
    const token = await getToken();
    request.headers.set('Authorization', `Bearer ${token}`);
    const response = await fetch(request);
    if (
      (await isTokenRefused(response)) &&
      (await keychain.getToken()) === token
    ) {
      await clearToken();
    }
    return response;
  };

  return {
    client: createClient<paths>({baseUrl: serverUrl, fetch: fetchWithToken}),
    getToken,
    isRegistered: async () => (await keychain.getToken()) !== null,
    clearToken,
  };
}
