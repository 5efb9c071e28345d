import type {FileService} from 'services/files';
import {sendMultipartUpload} from 'services/multipartUpload';

// Temporary files are blob URLs. Durable files live in the origin private file system.
const durableFileUris = new Map<string, string>();

async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

async function findDurableFile(
  name: string,
): Promise<FileSystemFileHandle | null> {
  const directory = await navigator.storage.getDirectory();
  return directory.getFileHandle(name).catch(() => null);
}

export const previewFileService: FileService = {
  async saveDurableFile(temporaryUri, name) {
    const directory = await navigator.storage.getDirectory();
    const handle = await directory.getFileHandle(name, {create: true});
    const blob = await readBlob(temporaryUri);
    await blob.stream().pipeTo(await handle.createWritable());
  },

  async getDurableFileUri(name) {
    const handle = await findDurableFile(name);
    if (!handle) {
      return null;
    }
    const uri =
      durableFileUris.get(name) ?? URL.createObjectURL(await handle.getFile());
    durableFileUris.set(name, uri);
    return uri;
  },

  async deleteDurableFile(name) {
    URL.revokeObjectURL(durableFileUris.get(name) ?? '');
    durableFileUris.delete(name);
    if (await findDurableFile(name)) {
      await (await navigator.storage.getDirectory()).removeEntry(name);
    }
  },

  deleteTemporaryFile: async uri => URL.revokeObjectURL(uri),

  async upload(request) {
    const blob = await readBlob(request.fileUri);
    return sendMultipartUpload(request, form =>
      form.append('file', blob, 'video.mp4'),
    );
  },
};
