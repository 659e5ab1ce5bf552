import {OperatorError, type Settings} from './settings';

type Failure = NodeJS.ErrnoException;

export function listenFailure(error: Failure, url: string): Error {
  if (error.code === 'EADDRINUSE')
    return new OperatorError(
      `Something else is running at ${url}. Stop it, or set PORT to another number.`,
    );
  return ['listen', 'getaddrinfo'].includes(error.syscall ?? '')
    ? new OperatorError(
        `Cannot listen at ${url} (${error.code}). HOST must be an address of this machine, and a PORT under 1024 needs special rights.`,
      )
    : error;
}

/** Never quotes DATABASE_URL, which holds a password. */
export function databaseFailure(error: Failure, settings: Settings): Error {
  if (error instanceof OperatorError) return error;
  // The first is its loader's list of places, the second a build for another version of Node.
  if ('tries' in error || error.code === 'ERR_DLOPEN_FAILED')
    return new OperatorError(
      'SQLite is not built for this Node. Where group-fitness is installed, run: npm rebuild better-sqlite3',
    );
  const reason = error.message || error.code;
  return new OperatorError(
    settings.DATABASE_URL
      ? `Cannot use the PostgreSQL database (${reason}). Check DATABASE_URL, and that the database exists and is running.`
      : `Cannot use the database in ${settings.DATA_DIR} (${reason}). DATA_DIR must be a folder that this user can write to, on a disk with room. If the database is damaged, restore a backup.`,
  );
}
