import {Logger as WorkerLogger} from 'graphile-worker';
import {type LevelWithSilent, type Logger, pino} from 'pino';

const WORKER_LOG_LEVELS = {error: 'error', warning: 'warn', info: 'debug', debug: 'trace'} as const;

export function createLogger(level: LevelWithSilent): Logger {
  return pino({
    level,
    // Other properties of an error, such as PostgreSQL's `detail`, can hold users' data.
    serializers: {err: ({name, message, stack}: Error) => ({name, message, stack})},
  });
}

export function createWorkerLogger(logger: Logger): WorkerLogger {
  return new WorkerLogger(() => (level, message) => logger[WORKER_LOG_LEVELS[level]](message));
}
