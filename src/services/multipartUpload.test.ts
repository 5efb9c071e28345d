import type {UploadRequest} from './files';
import {sendMultipartUpload, UPLOAD_STALL_TIMEOUT_MS} from './multipartUpload';

class FakeXmlHttpRequest {
  static latest: FakeXmlHttpRequest;
  status = 0;
  responseText = '';
  upload = {onprogress: (_event: {loaded: number; total: number}) => {}};
  onload = () => {};
  onerror = () => {};
  onabort = () => {};
  open = jest.fn();
  setRequestHeader = jest.fn();
  send = jest.fn();
  abort = jest.fn(() => this.onabort());

  constructor() {
    FakeXmlHttpRequest.latest = this;
  }
}

function startUpload(overrides: Partial<UploadRequest> = {}) {
  const response = sendMultipartUpload(
    {
      url: 'https://twodown.test/moments',
      method: 'POST',
      headers: {},
      fileUri: 'file:///clip.mp4',
      ...overrides,
    },
    form => form.append('file', 'content'),
  );
  return {response, request: FakeXmlHttpRequest.latest};
}

beforeAll(() =>
  Object.assign(globalThis, {XMLHttpRequest: FakeXmlHttpRequest}),
);
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('resolves with the status and body of a refusal', async () => {
  const {response, request} = startUpload();

  Object.assign(request, {status: 402, responseText: '{}'}).onload();

  expect(await response).toEqual({status: 402, body: '{}'});
});

it('rejects on a network error', async () => {
  const {response, request} = startUpload();

  request.onerror();

  await expect(response).rejects.toThrow('network error');
});

it('reports progress as a fraction', () => {
  const onProgress = jest.fn();
  const {request} = startUpload({onProgress});

  request.upload.onprogress({loaded: 25, total: 100});

  expect(onProgress).toHaveBeenCalledWith(0.25);
});

it('aborts the request when the signal fires', async () => {
  const controller = new AbortController();
  const {response} = startUpload({signal: controller.signal});

  controller.abort();

  await expect(response).rejects.toThrow('aborted');
});

it('rejects when the upload stalls', async () => {
  const {response} = startUpload();

  jest.advanceTimersByTime(UPLOAD_STALL_TIMEOUT_MS);

  await expect(response).rejects.toThrow('stalled');
});

it('continues a slow upload for as long as it advances', () => {
  const {request} = startUpload();

  jest.advanceTimersByTime(UPLOAD_STALL_TIMEOUT_MS - 1);
  request.upload.onprogress({loaded: 1, total: 100});
  jest.advanceTimersByTime(UPLOAD_STALL_TIMEOUT_MS - 1);

  expect(request.abort).not.toHaveBeenCalled();
});
