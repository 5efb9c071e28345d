import type {FileService, UploadRequest} from 'services/files';

import {ApiError, createResponseError} from './ApiError';
import type {Api} from './client';

type Request = Omit<UploadRequest, 'url' | 'headers'> & {path: string};

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** Sends a file with the device's token. Returns the response's data, or throws an `ApiError`. */
export async function uploadFile<Data>(
  {api, serverUrl}: {api: Api; serverUrl: string},
  files: FileService,
  {path, ...request}: Request,
): Promise<Data> {
  const headers = {Authorization: `Bearer ${await api.getToken()}`};
  const {status, body} = await files
    .upload({...request, url: serverUrl + path, headers})
    .catch((cause: unknown) => {
      throw new ApiError(ApiError.NETWORK_ERROR, 0, String(cause));
    });
  // Every upload route answers 202. A 200 comes from something else, such as a Wi-Fi portal.
  if (status !== 202) {
    throw createResponseError(status, parseJson(body));
  }
  return parseJson(body) as Data;
}
