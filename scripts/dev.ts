// `npm run dev`. With --standalone, the preview runs on the in-memory server.

import concurrently from 'concurrently';
import {spawnSync} from 'node:child_process';
import {setTimeout as sleep} from 'node:timers/promises';

import * as commands from './commands';
import {
  checkPortIsFree,
  checkServerPrerequisites,
  exitWithMessage,
} from './prerequisites';

const STARTUP_TIMEOUT_MS = 180_000;
const POLL_INTERVAL_MS = 250;

const isStandalone = process.argv.includes('--standalone');
const apiHost = process.env.API_HOST ?? 'localhost';
const apiPort = Number(process.env.API_PORT ?? 8000);
const previewPort = Number(process.env.PREVIEW_PORT ?? 5173);
const metroPort = Number(process.env.RCT_METRO_PORT ?? 8081);
const apiUrl = `http://${apiHost}:${apiPort}`;
const previewUrl = `http://localhost:${previewPort}`;

Object.assign(process.env, {
  API_URL: apiUrl,
  LOG_LEVEL: process.env.LOG_LEVEL ?? 'WARNING',
  PUBLIC_URL: apiUrl,
  VITE_SERVER_URL: apiUrl,
});

const previewProcess = {
  name: 'preview',
  command: `vite ${commands.PREVIEW_CONFIG} --port ${previewPort} --strictPort --logLevel warn`,
};

const standaloneProcesses = [
  {name: 'api', command: commands.IN_MEMORY_API, env: {PORT: apiPort}},
  {...previewProcess, env: {VITE_STANDALONE: 'true'}},
];

const fullProcesses = [
  {
    name: 'api',
    command: `${commands.API} --host ${apiHost} --port ${apiPort} --reload --reload-dir twodown --reload-dir dev --log-level warning`,
  },
  {name: 'worker', command: commands.WORKER},
  {name: 'scheduler', command: commands.SCHEDULER},
  {
    name: 'watch',
    command: `${commands.BUILD_WATCH_PAGE} --watch --logLevel warn`,
  },
  {
    name: 'metro',
    command: `react-native start --port ${metroPort} --no-interactive`,
  },
  previewProcess,
];

/** Runs `command` to its end, and exits if it fails. The command prints its own reason. */
function runCommand(command: string): void {
  if (spawnSync(command, {shell: true, stdio: 'inherit'}).status !== 0) {
    process.exit(1);
  }
}

async function waitUntilServing(url: string): Promise<void> {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (Date.now() < deadline) {
    const response = await fetch(url).catch(() => null);
    if (response?.ok) {
      return;
    }
    await sleep(POLL_INTERVAL_MS);
  }
  exitWithMessage(`${url} did not answer within ${STARTUP_TIMEOUT_MS} ms.`);
}

function printAddresses(): void {
  console.log(`\nBrowser preview  ${previewUrl}\nAPI              ${apiUrl}`);
  if (!isStandalone) {
    console.log(`Metro            http://localhost:${metroPort}`);
  }
  console.log('\nPress Ctrl-C to stop.\n');
}

async function runDevStack(): Promise<void> {
  await checkPortIsFree(apiPort, 'API_PORT');
  await checkPortIsFree(previewPort, 'PREVIEW_PORT');
  if (!isStandalone) {
    await checkPortIsFree(metroPort, 'RCT_METRO_PORT');
    checkServerPrerequisites();
    runCommand(commands.PREPARE_DATABASE);
  }

  const stack = concurrently(
    isStandalone ? standaloneProcesses : fullProcesses,
    {
      killOthersOn: ['success', 'failure'],
      prefixColors: 'auto',
    },
  );
  process.on('exit', () => stack.commands.forEach(command => command.kill()));
  stack.result.then(
    () => process.exit(0),
    () => process.exit(1),
  );

  await Promise.all([`${apiUrl}/health`, previewUrl].map(waitUntilServing));
  runCommand(commands.SEED);
  printAddresses();
}

void runDevStack();
