import {hasErrorCode} from 'data/api/ApiError';
import {unwrapResponse} from 'data/api/client';

import {dataErased} from './persistence';
import type {AppThunk} from './store';

/**
 * Deletes this device's data from the server, then everything on the phone.
 * If the server cannot be reached it rejects, and nothing is deleted.
 */
export function deleteMyData(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {api, queryClient, storage}) => {
    if (await api.isRegistered()) {
      await unwrapResponse(api.client.DELETE('/devices/me')).catch(error => {
        // The device is already gone, as after a lost response.
        if (!hasErrorCode(error, 'unauthorized')) {
          throw error;
        }
      });
    }
    dispatch(dataErased());
    queryClient.clear();
    await api.clearToken();
    await storage.clear();
  };
}
