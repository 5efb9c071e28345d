import type {UploadRequest, UploadResponse} from './files';

/** An upload fails after this long without progress. A slow upload that advances never times out. */
export const UPLOAD_STALL_TIMEOUT_MS = 60_000;

/** Sends the request's fields and the part that `appendFile` adds as multipart/form-data. */
export function sendMultipartUpload(
  {url, method, headers, fields = {}, onProgress, signal}: UploadRequest,
  appendFile: (form: FormData) => void,
): Promise<UploadResponse> {
  return new Promise((resolve, reject) => {
    if (signal?.aborted) {
      reject(new Error(`Upload to ${url} was aborted`));
      return;
    }

    const request = new XMLHttpRequest();
    const abortRequest = () => request.abort();
    let stallTimer = setTimeout(abortRequest, UPLOAD_STALL_TIMEOUT_MS);
    signal?.addEventListener('abort', abortRequest);

    request.upload.onprogress = ({loaded, total}) => {
      clearTimeout(stallTimer);
      stallTimer = setTimeout(abortRequest, UPLOAD_STALL_TIMEOUT_MS);
      if (total > 0) {
        onProgress?.(loaded / total);
      }
    };
    request.onload = () =>
      resolve({status: request.status, body: request.responseText});
    request.onerror = () =>
      reject(new Error(`Upload to ${url} failed with a network error`));
    request.onabort = () =>
      reject(
        new Error(
          `Upload to ${url} ${signal?.aborted ? 'was aborted' : 'stalled'}`,
        ),
      );
    request.onloadend = () => {
      clearTimeout(stallTimer);
      signal?.removeEventListener('abort', abortRequest);
    };

    const form = new FormData();
    Object.entries(fields).forEach(([name, value]) => form.append(name, value));
    appendFile(form);

    request.open(method, url);
    Object.entries(headers).forEach(([name, value]) =>
      request.setRequestHeader(name, value),
    );
    request.send(form);
  });
}
