// SQLite holds its thread until a statement ends, so one that reads the whole file gets a process of its own.
import {execFile} from 'node:child_process';
import {createRequire} from 'node:module';
import {promisify} from 'node:util';
import {isDamage} from '../outage';

const PROGRAM = `
  const [library, file, sql, ...values] = process.argv.slice(1);
  try {
    const statement = new (require(library))(file, {readonly: true, fileMustExist: true}).prepare(sql);
    console.log(JSON.stringify({value: statement.reader ? statement.pluck().get(values) : statement.run(values)}));
  } catch ({code, message}) {
    console.log(JSON.stringify({failure: {code, message}}));
  }`;

/** Gives the first value of the first row. It cannot change the file. */
export async function runAside(
  file: string,
  [sql, ...values]: [sql: string, ...values: string[]],
  signal?: AbortSignal,
): Promise<unknown> {
  const library = createRequire(import.meta.url).resolve('better-sqlite3');
  const {stdout} = await promisify(execFile)(
    process.execPath,
    ['--eval', PROGRAM, library, file, sql, ...values],
    {signal},
  );
  const {value, failure} = JSON.parse(stdout) as {
    value?: unknown;
    failure?: {code: string; message: string};
  };
  if (failure) throw Object.assign(new Error(failure.message), failure);
  return value;
}

/** Reads every page. The thorough check also compares each index with its table. */
export function isWhole(
  file: string,
  check: 'quick_check' | 'integrity_check',
  signal?: AbortSignal,
): Promise<boolean> {
  return runAside(file, [`pragma ${check}(1)`], signal).then(
    verdict => verdict === 'ok',
    (error: NodeJS.ErrnoException) => {
      if (isDamage(error.code)) return false;
      throw error;
    },
  );
}
