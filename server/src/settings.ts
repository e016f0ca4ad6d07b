import { z } from 'zod';

const APP_ID = 'ph.kapitaso.app';

const text = z.string('is missing');
const list = text.transform((items) => items.split(',').map((item) => item.trim()));

function urlWith(protocol: RegExp, example: string): z.ZodType<string, string> {
  return text.pipe(z.url({ protocol, error: `must be an address such as ${example}` }));
}

export const settingsSchema = z.object({
  DATABASE_URL: text.regex(
    /^postgres(ql)?:\/\//,
    'must be an address such as postgres://user:password@localhost/kapitaso',
  ),
  DATABASE_CONNECTIONS: z.coerce
    .number('must be a whole number from 2 up')
    .int()
    .min(2)
    .default(10),
  PORT: text
    .refine((port) => /^\d+$/.test(port) && Number(port) <= 65_535, 'must be a port number')
    .transform(Number),
  HOST: text,
  PUBLIC_URL: urlWith(/^https?$/, 'https://kapitaso.example')
    .transform((url) => new URL(url.replace(/\/+$/, '')))
    .refine(({ href, origin }) => href === `${origin}/`, 'must name a host alone, with no path')
    .transform(({ origin }) => origin),
  MEDIA_DIR: text,
  SMTP_URL: urlWith(/^smtps?$/, 'smtps://user:password@mail.example'),
  MAIL_FROM: text.regex(
    /^([^\s<>]+@[^\s<>]+|[^<>]*<[^\s<>]+@[^\s<>]+>)$/,
    'must be a sender such as Kapitaso <hello@kapitaso.example>',
  ),
  SUPPORT_EMAIL: z.email('must be an e-mail address').optional(),
  PUSH_URL: urlWith(/^https?$/, 'http://localhost:8088')
    .refine((url) => !url.includes('@'), 'must hold no user name or password')
    .optional(),
  IOS_BUNDLE_ID: text.default(APP_ID),
  IOS_TEAM_ID: text
    .toUpperCase()
    .regex(/^[A-Z\d]{10}$/, 'must be the 10 letters and digits of an Apple team')
    .optional(),
  ANDROID_PACKAGE: text.default(APP_ID),
  ANDROID_CERT_SHA256: list
    .pipe(
      z.array(
        text
          .toUpperCase()
          .regex(
            /^[A-F\d]{2}(:[A-F\d]{2}){31}$/,
            'must list SHA-256 fingerprints, each 32 pairs such as 14:6D:E9:…',
          ),
      ),
    )
    .optional(),
  MAP_TILE_URL: text
    .regex(
      /^https?:\/\/[^\s/;,]+\/(?=.*\{z\})(?=.*\{x\})(?=.*\{y\})/,
      'must be an address such as https://tiles.example/{z}/{x}/{y}.png',
    )
    .optional(),
  MAP_TILE_CREDIT: text.optional(),
  TRUST_PROXY: list
    .pipe(
      z.array(
        z.union(
          [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'uniquelocal'])],
          'must list the addresses or ranges of your proxies, such as 127.0.0.1,10.0.0.0/8',
        ),
      ),
    )
    .refine((proxies) => !proxies.some((range) => range.endsWith('/0')), 'must not trust everybody')
    .optional(),
  LOG_LEVEL: z
    .enum(
      ['silent', 'error', 'warn', 'info', 'debug'],
      'must be silent, error, warn, info or debug',
    )
    .default('warn'),
});

/** A fault that whoever runs the server can mend. Its message is shown without a stack. */
export class SetupError extends Error {}

/** Reads the settings that `schema` names. A blank one counts as unset. */
export function readSettings<Parsed>(schema: z.ZodType<Parsed>, env: NodeJS.ProcessEnv): Parsed {
  const given = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]);
  const parsed = schema.safeParse(Object.fromEntries(given));
  if (parsed.success) return parsed.data;
  throw new SetupError(
    parsed.error.issues
      .map(({ path, message }) => `The setting ${String(path[0])} ${message}.`)
      .join('\n'),
  );
}

/** For a promise's `catch`: names the setting behind a failure at the start. */
export function blame(setting: string): (error: Error) => never {
  return (error) => {
    throw new SetupError(`Check the setting ${setting}: ${error.message}`, { cause: error });
  };
}

export function exitWith(error: unknown): never {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
}
