import os from 'node:os';
import path from 'node:path';
import * as z from 'zod';

const MIN_PRODUCTION_BCRYPT_COST = 10;

const splitOnCommas = (text) => text.split(',').map((part) => part.trim());

const wholeNumber = (min, max) =>
  z
    .string()
    .refine(
      (text) => /^\d+$/.test(text) && Number(text) >= min && Number(text) <= max,
      `must be a whole number from ${min} to ${max}`,
    )
    .transform(Number);

const proxyAddress = z.union([
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);

// Express also takes `true`, which would let any caller claim any address and dodge the limits.
const proxies = z.union(
  [wholeNumber(1, 9), z.string().transform(splitOnCommas).pipe(z.array(proxyAddress))],
  'must be the number of proxies in front of the server, or their addresses',
);

const isOrigin = (text) => URL.canParse(text) && new URL(text).origin === text;

const variablesSchema = z.object({
  NODE_ENV: z.string().optional(),
  HOST: z.string().default('127.0.0.1'),
  PORT: wholeNumber(0, 65535).default(3001),
  DATA_DIR: z.string().default(() => path.join(os.homedir(), '.mlm-finance-tracker')),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  JWT_SECRET: z.string().min(32, 'must have at least 32 characters').optional(),
  TLS_CERT_FILE: z.string().optional(),
  TLS_KEY_FILE: z.string().optional(),
  TRUST_PROXY: proxies.optional(),
  CORS_ORIGINS: z
    .string()
    .transform(splitOnCommas)
    .refine((origins) => origins.every(isOrigin), 'must list origins like https://example.com')
    .default([]),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, hostname: /./, error: 'must look like smtps://mail.example.com' })
    .optional(),
  MAIL_FROM: z.string().includes('@', 'must be an email address').optional(),
  RATE_LIMIT_PER_ADDRESS: wholeNumber(1, 1_000_000_000).default(100),
  BCRYPT_COST: wholeNumber(4, 15).default(12),
});

function missingForProduction(variables) {
  return [
    !variables.TLS_CERT_FILE &&
      !variables.TRUST_PROXY &&
      'HTTPS (TLS_CERT_FILE and TLS_KEY_FILE, or TRUST_PROXY)',
    !variables.SMTP_URL && 'SMTP_URL',
    !variables.MAIL_FROM && 'MAIL_FROM',
    variables.BCRYPT_COST < MIN_PRODUCTION_BCRYPT_COST &&
      `a BCRYPT_COST of at least ${MIN_PRODUCTION_BCRYPT_COST}`,
  ].filter(Boolean);
}

// Errors name a setting and never quote it, since several hold passwords.
export function readSettings(env) {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value !== ''));
  const { data: variables, error } = variablesSchema.safeParse(given);
  if (error) {
    throw new Error(error.issues.map((issue) => `${issue.path[0]} ${issue.message}`).join('; '));
  }
  if (Boolean(variables.TLS_CERT_FILE) !== Boolean(variables.TLS_KEY_FILE)) {
    throw new Error('TLS_CERT_FILE and TLS_KEY_FILE must be set together');
  }
  const missing = variables.NODE_ENV === 'production' ? missingForProduction(variables) : [];
  if (missing.length > 0) throw new Error(`production needs ${missing.join('; ')}`);

  return {
    host: variables.HOST,
    port: variables.PORT,
    dataDir: path.resolve(variables.DATA_DIR),
    databaseUrl: variables.DATABASE_URL,
    signingSecret: variables.JWT_SECRET,
    tls: variables.TLS_CERT_FILE && {
      certFile: variables.TLS_CERT_FILE,
      keyFile: variables.TLS_KEY_FILE,
    },
    trustProxy: variables.TRUST_PROXY ?? false,
    corsOrigins: variables.CORS_ORIGINS,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM ?? 'no-reply@localhost',
    requestsPerAddress: variables.RATE_LIMIT_PER_ADDRESS,
    bcryptCost: variables.BCRYPT_COST,
  };
}
