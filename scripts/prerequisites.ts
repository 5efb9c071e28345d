import {spawnSync} from 'node:child_process';
import {createServer} from 'node:net';

const SERVER_PREREQUISITES = [
  {
    command: 'poetry --version',
    message: 'Poetry was not found on PATH. Install Poetry 2.0 or later.',
  },
  {
    command: 'poetry -C server run alembic --version',
    message: "The server's packages are missing. Run: poetry -C server install",
  },
  {
    command: 'ffmpeg -version && ffprobe -version',
    message: 'ffmpeg was not found on PATH. Install ffmpeg 5.1 or later.',
  },
];

export function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

/** Exits with one line that names the first missing server prerequisite. */
export function checkServerPrerequisites(): void {
  for (const {command, message} of SERVER_PREREQUISITES) {
    if (spawnSync(command, {shell: true, stdio: 'ignore'}).status !== 0) {
      exitWithMessage(message);
    }
  }
}

/** Exits with one line when `port` is in use, naming the `variable` that sets it. */
export function checkPortIsFree(port: number, variable: string): Promise<void> {
  return new Promise(resolve => {
    const server = createServer()
      .once('error', () =>
        exitWithMessage(
          `Port ${port} is in use. Stop the process on it, or set ${variable}.`,
        ),
      )
      .listen(port, () => server.close(() => resolve()));
  });
}
