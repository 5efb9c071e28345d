import path from 'node:path';

const firstPort = Number(process.env.TEST_PORT ?? 8900);

export const API_PORT = firstPort;
export const PREVIEW_PORT = firstPort + 1;
export const IN_MEMORY_API_PORT = firstPort + 2;

export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;
export const IN_MEMORY_API_URL = `http://127.0.0.1:${IN_MEMORY_API_PORT}`;

/** Names the tests' database, Redis prefix and media directory. */
export const NAMESPACE = `twodown_e2e_${API_PORT}`;
export const MEDIA_DIRECTORY = path.resolve(
  __dirname,
  '../../.cache',
  NAMESPACE,
);
