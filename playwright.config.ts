import {defineConfig} from '@playwright/test';

import {
  API_PORT,
  API_URL,
  IN_MEMORY_API_PORT,
  IN_MEMORY_API_URL,
  MEDIA_DIRECTORY,
  NAMESPACE,
  PREVIEW_PORT,
  PREVIEW_URL,
} from './e2e/support/addresses';
import {findChromium} from './e2e/support/findChromium';
import type {TestOptions} from './e2e/support/fixtures';
import * as commands from './scripts/commands';

const STARTUP_TIMEOUT_MS = 180_000;

// The same PostgreSQL server as development, with a database of the tests' own.
const databaseUrl = new URL(
  process.env.DATABASE_URL ?? 'postgresql:///twodown',
);
databaseUrl.pathname = NAMESPACE;

const serverEnvironment = {
  DATABASE_URL: databaseUrl.href,
  REDIS_PREFIX: NAMESPACE,
  PUBLIC_URL: API_URL,
  LOG_LEVEL: 'WARNING',
  MEDIA_DIRECTORY,
};

const webServer = [
  {
    name: 'api',
    command: `${commands.BUILD_WATCH_PAGE} --logLevel warn && ${commands.PREPARE_DATABASE} --reset && ${commands.API} --port ${API_PORT} --log-level warning`,
    url: `${API_URL}/health`,
    env: serverEnvironment,
  },
  {name: 'worker', command: commands.WORKER, env: serverEnvironment},
  {
    name: 'in-memory api',
    command: commands.IN_MEMORY_API,
    url: `${IN_MEMORY_API_URL}/health`,
    env: {PORT: String(IN_MEMORY_API_PORT)},
  },
  {
    name: 'preview',
    command: `vite build ${commands.PREVIEW_CONFIG} --logLevel warn && vite preview ${commands.PREVIEW_CONFIG} --host 127.0.0.1 --port ${PREVIEW_PORT} --strictPort`,
    url: PREVIEW_URL,
    env: {VITE_SERVER_URL: API_URL},
  },
];

export default defineConfig<TestOptions>({
  tsconfig: './e2e/tsconfig.json',
  timeout: 120_000,
  expect: {timeout: 15_000},
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    actionTimeout: 20_000,
    viewport: {width: 390, height: 844},
    locale: 'en-US',
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--use-fake-device-for-media-stream',
        '--font-render-hinting=none',
      ],
    },
  },
  webServer: webServer.map(server => ({
    ...server,
    timeout: STARTUP_TIMEOUT_MS,
  })),
  projects: [
    {
      name: 'e2e',
      testDir: 'e2e',
      testIgnore: ['e2e/contract/**', 'e2e/screenshots/**'],
    },
    {name: 'contract', testDir: 'e2e/contract', use: {baseURL: API_URL}},
    {
      name: 'contract-in-memory',
      testDir: 'e2e/contract',
      use: {baseURL: IN_MEMORY_API_URL},
    },
    ...(['dark', 'sunlight'] as const).map(theme => ({
      name: theme,
      testDir: 'e2e/screenshots',
      timeout: 600_000,
      use: {theme, contextOptions: {reducedMotion: 'reduce' as const}},
    })),
    {name: 'bench', testDir: 'benchmarks', timeout: 900_000},
  ],
});
