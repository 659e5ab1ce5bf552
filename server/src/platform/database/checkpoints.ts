import type Sqlite from 'better-sqlite3';

const PAGES_PER_CHECKPOINT = 1500;
/** SQLite's own, in case a flood of writes outruns ours. */
const MOST_PAGES = 8000;
/** Requests that waited for the commit go first. */
const AFTER_COMMIT = 40;

/** SQLite folds its log in as part of a commit, which adds the two waits up. Gives the function to call after each commit instead. */
export function checkpointLater(connection: Sqlite.Database): () => void {
  connection.pragma(`wal_autocheckpoint = ${MOST_PAGES}`);
  let timer: NodeJS.Timeout | undefined;

  function foldIfDue(): void {
    timer = undefined;
    try {
      const [state] = connection.pragma('wal_checkpoint(NOOP)') as {
        log: number;
        checkpointed: number;
      }[];
      if (state && state.log - state.checkpointed >= PAGES_PER_CHECKPOINT)
        connection.pragma('wal_checkpoint(PASSIVE)');
    } catch {
      // Closed since, or the disk is full. The log keeps everything until the next.
    }
  }

  return () => void (timer ??= setTimeout(foldIfDue, AFTER_COMMIT).unref());
}
