import {isIPv6} from 'node:net';
import {resolve} from 'node:path';
import {z} from 'zod';

export type Environment = Record<string, string | undefined>;

/** Something that the operator must put right; shown without a stack trace. */
export class OperatorError extends Error {}

/** Checks environment variables against a schema. An empty one counts as unset. */
export function readEnvironment<Schema extends z.ZodType>(
  schema: Schema,
  env: Environment,
): z.output<Schema> {
  const set = Object.entries(env).filter(([, value]) => value?.trim());
  const result = schema.safeParse(
    Object.fromEntries(set.map(([name, value]) => [name, value?.trim()])),
  );
  if (result.success) return result.data;
  throw new OperatorError(
    result.error.issues
      .map(({path, message}) => `${path.join('.')} ${message}`)
      .join('\n'),
  );
}

const urlLike = (protocol: RegExp, example: string): z.ZodURL =>
  z.url({
    protocol,
    abort: true,
    error: `must be an address such as ${example}`,
  });

const portError = 'must be a port number from 0 to 65535';

const backupsError = 'must be how many daily backups to keep, or 0 for none';

const schema = z.object({
  PORT: z.coerce
    .number(portError)
    .int(portError)
    .min(0, portError)
    .max(65535, portError)
    .default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: z
    .string()
    .regex(
      /^postgres(ql)?:\/\//,
      'must be an address such as postgres://user:password@host/database',
    )
    .optional(),
  PUBLIC_URL: urlLike(/^https?$/, 'https://studio.example')
    .refine(
      url => new URL(url).pathname === '/',
      'must have no path: the app is served at the root',
    )
    .transform(url => new URL(url).origin)
    .optional(),
  SMTP_URL: urlLike(
    /^smtps?$/,
    'smtps://user:password@mail.example',
  ).optional(),
  MAIL_FROM: z.email('must be an email address').optional(),
  TRUST_PROXY: z
    .union(
      [
        z.stringbool({truthy: ['true'], falsy: ['false']}).transform(Number),
        z.coerce.number().int().min(0),
        z
          .string()
          .transform(list => list.split(/\s*,\s*/))
          .pipe(
            z.array(
              z.union([
                z.literal('loopback'),
                z.ipv4(),
                z.ipv6(),
                z.cidrv4(),
                z.cidrv6(),
              ]),
            ),
          ),
      ],
      'must be the number of proxies in front, or their addresses',
    )
    .default(['loopback']),
  DAILY_BACKUPS: z.coerce
    .number(backupsError)
    .int(backupsError)
    .min(0, backupsError)
    .default(7),
  LOG_LEVEL: z
    .enum(
      ['silent', 'error', 'warn', 'info', 'debug'],
      'must be silent, error, warn, info or debug',
    )
    .default('info'),
});

export const SETTINGS_HELP = `
Settings are environment variables:
  PORT, HOST     where to listen (3000, 127.0.0.1)
  PUBLIC_URL     the address that people use, such as https://studio.example
  TRUST_PROXY    the number of proxies in front, or their addresses (loopback)
  DATA_DIR       the folder for the embedded database and pictures (data)
  DAILY_BACKUPS  how many backups of the embedded database to keep (7)
  DATABASE_URL   a PostgreSQL database, in place of the embedded one
  SMTP_URL       the mail server; without it, mail goes to DATA_DIR/outbox
  MAIL_FROM      the sender's address
  LOG_LEVEL      silent, error, warn, info or debug (info)

The rest, and the manual, are in docs/server.md.`;

export type Settings = z.output<typeof schema>;

export function readSettings(env: Environment): Settings {
  const settings = readEnvironment(schema, env);
  return {...settings, DATA_DIR: resolve(settings.DATA_DIR)};
}

export function listeningUrl(host: string, port: number): string {
  return `http://${isIPv6(host) ? `[${host}]` : host}:${port}`;
}
