import type {FileService, UploadRequest, UploadResponse} from 'services/files';
import type {TrimmerService, TrimRange} from 'services/trimmer';

export interface FakeFiles extends FileService {
  /** The temporary URI that each durable file was saved from, by name. */
  durableFiles: Map<string, string>;
  deletedTemporaryUris: string[];
  uploads: UploadRequest[];
  /** Answers each upload. By default the network is unreachable. */
  handleUpload: (request: UploadRequest) => Promise<UploadResponse>;
}

export function createFakeFiles(): FakeFiles {
  const files: FakeFiles = {
    durableFiles: new Map(),
    deletedTemporaryUris: [],
    uploads: [],
    handleUpload: ({url}) =>
      Promise.reject(new Error(`Upload to ${url} failed`)),
    async saveDurableFile(temporaryUri, name) {
      files.durableFiles.set(name, temporaryUri);
    },
    getDurableFileUri: async name =>
      files.durableFiles.has(name) ? `file:///durable/${name}` : null,
    async deleteDurableFile(name) {
      files.durableFiles.delete(name);
    },
    async deleteTemporaryFile(uri) {
      files.deletedTemporaryUris.push(uri);
    },
    upload(request) {
      files.uploads.push(request);
      return new Promise((resolve, reject) => {
        request.signal?.addEventListener('abort', () =>
          reject(new Error('Upload was aborted')),
        );
        files.handleUpload(request).then(resolve, reject);
      });
    },
  };
  return files;
}

interface FakeTrimmer extends TrimmerService {
  trimmedRanges: TrimRange[];
}

export function createFakeTrimmer(): FakeTrimmer {
  const trimmedRanges: TrimRange[] = [];
  return {
    trimmedRanges,
    async trimVideo(_videoUri, range) {
      trimmedRanges.push(range);
      return `file:///tmp/trimmed-${trimmedRanges.length}.mp4`;
    },
    extractFrame: async (_videoUri, timeSeconds) =>
      `file:///tmp/frame-${timeSeconds}.jpg`,
  };
}
