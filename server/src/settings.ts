import { z } from 'zod';

const webAddress = (example: string): z.ZodURL =>
  z.url({ protocol: /^https?$/, error: `must be an address like ${example}` });

const proxies = z
  .string()
  .regex(
    /^((loopback|linklocal|uniquelocal|[\da-f]*[.:][\da-f.:/]+)( *, *|$))+$/i,
    'must be the number of proxies in front, or their addresses',
  );

const variables = z.object({
  DATABASE_URL: z
    .string('must be set, like postgres://aplomb:secret@localhost/aplomb')
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  APP_SECRET: z.string('must be set to 32 characters or more').min(32),
  PORT: z.coerce.number('must be a port number').int().min(0).max(65_535).default(3000),
  PUBLIC_URL: webAddress('https://aplomb.example.com').optional(),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, error: 'must be like smtp://user:secret@host:587' })
    .optional(),
  MAIL_FROM: z.string().includes('@', 'must be an email address').default('aplomb@localhost'),
  SMS_GATEWAY_URL: webAddress('https://texts.example.com/send').optional(),
  FILES_DIR: z.string().default('files'),
  S3_BUCKET: z.string().optional(),
  S3_ENDPOINT: webAddress('https://files.example.com').optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  GOOGLE_MAPS_API_KEY: z.string().optional(),
  // Google's markers need a map id; this one is Google's own, with the standard look.
  GOOGLE_MAP_ID: z.string().default('DEMO_MAP_ID'),
  TRUST_PROXY: z.union([z.coerce.number(), z.stringbool(), proxies]).default(false),
  OPEN_SIGNUP: z.stringbool('must be true or false').default(false),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
});

const s3Variables = [
  'S3_BUCKET',
  'S3_ENDPOINT',
  'S3_ACCESS_KEY_ID',
  'S3_SECRET_ACCESS_KEY',
] as const;

const schema = variables.superRefine((values, context) => {
  const missing = s3Variables.filter((name) => !values[name]);
  if (missing.length === s3Variables.length) return;
  for (const name of missing)
    context.addIssue({
      code: 'custom',
      path: [name],
      message: 'must be set with the other S3 settings',
    });
});

export type Settings = z.infer<typeof variables> & { PUBLIC_URL: string };

export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.entries(environment).filter(([, value]) => value);
  const { data, error } = schema.safeParse(Object.fromEntries(given));
  if (error)
    throw new Error(
      error.issues.map(({ path, message }) => `${path.join()}: ${message}.`).join('\n'),
    );
  const publicUrl = data.PUBLIC_URL ?? `http://localhost:${data.PORT}`;
  return { ...data, PUBLIC_URL: publicUrl.replace(/\/+$/, '') };
}

/** For a setting that reads well but does not work: throws its failure again, under its name. */
export function blame(setting: string): (cause: NodeJS.ErrnoException) => never {
  return (cause) => {
    // A host that refuses at each of its addresses gives a code, and no message.
    throw new Error(`${setting}: ${cause.message || cause.code}`, { cause });
  };
}
