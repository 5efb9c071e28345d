export interface UploadRequest {
  /** Absolute URL. */
  url: string;
  method: 'POST' | 'PUT';
  headers: Record<string, string>;
  /** Sent as the multipart part named `file`. */
  fileUri: string;
  /** Text parts, sent before the file. */
  fields?: Record<string, string>;
  /** Receives the fraction of the body that has been sent, from 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

export interface UploadResponse {
  status: number;
  body: string;
}

/**
 * The camera and the trimmer produce temporary files, addressed by URI, which the system may remove
 * once the app has quit. Durable files are addressed by name, because an app update changes the
 * storage directory's URI on iOS.
 */
export interface FileService {
  /** Moves a temporary file into durable storage. */
  saveDurableFile(temporaryUri: string, name: string): Promise<void>;
  /** Resolves to null if no durable file has that name. */
  getDurableFileUri(name: string): Promise<string | null>;
  /** Has no effect if the file does not exist. */
  deleteDurableFile(name: string): Promise<void>;
  /** Has no effect if the file does not exist. */
  deleteTemporaryFile(uri: string): Promise<void>;
  /** Resolves for any HTTP status. Rejects on a network failure, a stall or an abort. */
  upload(request: UploadRequest): Promise<UploadResponse>;
}
