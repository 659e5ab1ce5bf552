import {X509Certificate} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {z} from 'zod';
import {readEnvironment, type Environment} from '../../platform/settings';

const files = <Content>(
  error: string,
  read: (path: string) => Content,
): z.ZodType<Content, string> =>
  z.string(error).transform((path, {issues}) => {
    try {
      return read(path);
    } catch {
      issues.push({code: 'custom', message: error, input: path});
      return z.NEVER;
    }
  });

const appStore = z.object({
  APP_STORE_BUNDLE_ID: z.string("must be the app's bundle id"),
  APP_STORE_APP_ID: z
    .string()
    .regex(/^\d+$/, "must be the app's numeric Apple ID")
    .transform(Number),
  // The library's other two environments skip the signature check.
  APP_STORE_ENVIRONMENT: z
    .enum(['Production', 'Sandbox'], 'must be Production or Sandbox')
    .default('Production'),
  APP_STORE_ROOT_CERTIFICATES: files(
    "must be the paths of Apple's root certificates, separated by commas",
    paths =>
      paths
        .split(/\s*,\s*/)
        .map(path => new X509Certificate(readFileSync(path)).raw),
  ),
  APP_STORE_CHECK_REVOCATION: z
    .stringbool('must be true or false')
    .default(true),
});
export type AppStoreSettings = z.output<typeof appStore>;

const serviceAccount = z.object({
  client_email: z.string(),
  private_key: z.string(),
  token_uri: z.url(),
});

const googlePlay = z.object({
  GOOGLE_PLAY_PACKAGE: z.string("must be the app's package name"),
  GOOGLE_PLAY_KEY_FILE: files(
    "must be the path of a service account's JSON key",
    path => serviceAccount.parse(JSON.parse(readFileSync(path, 'utf8'))),
  ),
  GOOGLE_PLAY_API_URL: z
    .url('must be an address')
    .default('https://androidpublisher.googleapis.com'),
});
export type GooglePlaySettings = z.output<typeof googlePlay>;

/** Setting any of a store's variables turns it on, and then all must be right. */
function readGroup<Schema extends z.ZodObject>(
  schema: Schema,
  env: Environment,
): z.output<Schema> | undefined {
  return Object.keys(schema.shape).some(name => env[name]?.trim())
    ? readEnvironment(schema, env)
    : undefined;
}

export function readStoreSettings(env: Environment): {
  apple?: AppStoreSettings;
  google?: GooglePlaySettings;
} {
  return {apple: readGroup(appStore, env), google: readGroup(googlePlay, env)};
}
