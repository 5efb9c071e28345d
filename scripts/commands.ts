// The shell commands that `npm run dev` and the browser tests both start.

const POETRY_RUN = 'poetry -C server run';

export const PREPARE_DATABASE = `${POETRY_RUN} python -m dev.prepare_database`;
export const API = `${POETRY_RUN} uvicorn dev.main:create_dev_app --factory`;
export const WORKER = `${POETRY_RUN} celery --quiet --app dev.worker worker --pool threads --concurrency 4 --queues celery,live --loglevel warning`;
export const SCHEDULER = `${POETRY_RUN} celery --quiet --app dev.worker beat --loglevel warning`;
export const BUILD_WATCH_PAGE = 'npm run --silent build:watch --';
export const IN_MEMORY_API = 'tsx dev/server/main.ts';
export const PREVIEW_CONFIG = '--config dev/preview/vite.config.mts';
export const SEED = 'tsx dev/seed.ts';
