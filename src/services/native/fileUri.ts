const FILE_SCHEME = 'file://';

/** The native libraries return a path on one platform and a URI on the other. */
export function toFileUri(pathOrUri: string): string {
  return pathOrUri.startsWith(FILE_SCHEME)
    ? pathOrUri
    : FILE_SCHEME + encodeURI(pathOrUri);
}

export function toFilePath(uri: string): string {
  return decodeURI(uri.slice(FILE_SCHEME.length));
}
