import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  unlink,
} from '@dr.pogodin/react-native-fs';

import type {FileService} from '../files';
import {sendMultipartUpload} from '../multipartUpload';
import {toFilePath, toFileUri} from './fileUri';

const DURABLE_DIRECTORY = `${DocumentDirectoryPath}/uploads`;

function getDurablePath(name: string): string {
  return `${DURABLE_DIRECTORY}/${name}`;
}

async function deleteIfPresent(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}

export const nativeFileService: FileService = {
  async saveDurableFile(temporaryUri, name) {
    await mkdir(DURABLE_DIRECTORY, {NSURLIsExcludedFromBackupKey: true});
    await moveFile(toFilePath(temporaryUri), getDurablePath(name));
  },

  async getDurableFileUri(name) {
    const path = getDurablePath(name);
    return (await exists(path)) ? toFileUri(path) : null;
  },

  deleteDurableFile: name => deleteIfPresent(getDurablePath(name)),

  deleteTemporaryFile: uri => deleteIfPresent(toFilePath(uri)),

  // React Native's networking reads the file from its URI. react-native-fs's `uploadFiles` is not
  // used: on Android it cannot be aborted, and it corrupts fields that are not ASCII.
  upload(request) {
    const part = {uri: request.fileUri, name: 'video.mp4', type: 'video/mp4'};
    // The DOM's FormData type, which the dev entry points also load, knows no such part.
    return sendMultipartUpload(request, form =>
      form.append('file', part as unknown as Blob),
    );
  },
};
