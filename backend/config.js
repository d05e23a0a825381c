import path from 'node:path';
import parseAddresses from 'nodemailer/lib/addressparser';
import { z } from 'zod';
import { DATABASE_NAME, HOME_DATA_DIR } from './dataDir.js';

const wholeNumber = (min, max) => {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(error).int(error).min(min, error).max(max, error);
};
const address = (protocol, example) => z.url({ protocol, error: `must look like ${example}` });

const SWITCHES = { true: 'loopback', 1: 'loopback', false: '', 0: '' };
const proxy = z.union(
  [z.enum(['loopback', 'uniquelocal']), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  {
    error: "must list the proxy's addresses, such as loopback or 10.0.0.0/8",
  },
);

const FINGERPRINT = /^[A-F\d]{2}(:[A-F\d]{2}){31}$/;

const settings = z
  .object({
    NODE_ENV: z.string().optional(),
    PORT: wholeNumber(0, 65535).default(3000),
    HOST: z.string().default('127.0.0.1'),
    DATA_DIR: z.string().default(HOME_DATA_DIR),
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, 'must look like postgres://user:password@host/database')
      .optional(),
    SMTP_URL: address(/^smtps?$/, 'smtps://user:password@host:465').optional(),
    MAIL_FROM: z
      .string()
      .regex(/^.+@.+$/, 'must look like Baby Log <log@example.com>')
      .optional(),
    PUBLIC_URL: address(/^https?$/, 'https://log.example.com').optional(),
    TRUST_PROXY: z
      .string()
      .transform((text) => (SWITCHES[text] ?? text).split(/[\s,]+/).filter(Boolean))
      .pipe(z.array(proxy))
      .default([]),
    SECRET_KEY: z.string().min(32, 'must have at least 32 characters').optional(),
    INVITE_GUESSES_PER_HOUR: wholeNumber(1, 1_000_000).default(1000),
    LOG_QUOTA_MB: wholeNumber(1, 1_000_000).default(1000),
    OPERATOR: z.string().optional(),
    OPERATOR_EMAIL: z.email('must look like log@example.com').optional(),
    APP_ID: z.string().default('app.babylog'),
    APPLE_TEAM_ID: z
      .string()
      .toUpperCase()
      .regex(/^[A-Z\d]{10}$/, 'must be 10 letters and digits')
      .optional(),
    ANDROID_CERT_SHA256: z
      .string()
      .transform((text) =>
        text
          .toUpperCase()
          .split(/[\s,]+/)
          .filter(Boolean),
      )
      .pipe(z.array(z.string().regex(FINGERPRINT, 'must list fingerprints such as 14:6D:…:E5')))
      .optional(),
  })
  .refine((env) => env.SMTP_URL || env.NODE_ENV !== 'production', {
    path: ['SMTP_URL'],
    error: 'must be set in production, where sign-in codes are never printed',
  });

/**
 * Processes on several machines cannot share a key file. The mail password is a secret that they
 * all have and no backup holds.
 */
function sharedKey(SMTP_URL) {
  if (new URL(SMTP_URL).password) return SMTP_URL;
  throw new Error('SECRET_KEY must be set when DATABASE_URL is and SMTP_URL has no password');
}

/** Reads the settings, or throws one line that names the wrong one and never repeats its value. */
export function readConfig(environment) {
  const given = Object.entries(environment)
    .map(([name, value]) => [name, value?.trim()])
    .filter(([, value]) => value);
  const { data: env, error } = settings.safeParse(Object.fromEntries(given));
  if (error) throw new Error(`${error.issues[0].path[0]} ${error.issues[0].message}`);

  const publicHost = env.PUBLIC_URL ? new URL(env.PUBLIC_URL).hostname : 'localhost';
  return {
    port: env.PORT,
    host: env.HOST,
    dataDir: path.resolve(env.DATA_DIR),
    databaseFile: path.resolve(env.DATA_DIR, DATABASE_NAME),
    databaseUrl: env.DATABASE_URL,
    smtpUrl: env.SMTP_URL,
    mailFrom: parseAddresses(env.MAIL_FROM ?? `no-reply@${publicHost}`)[0],
    mailWaitMs: 12_000,
    publicUrl: env.PUBLIC_URL?.replace(/\/+$/, ''),
    trustProxy: env.TRUST_PROXY.length > 0 && env.TRUST_PROXY,
    secretKey: env.SECRET_KEY ?? (env.DATABASE_URL && env.SMTP_URL && sharedKey(env.SMTP_URL)),
    keyFile: path.resolve(env.DATA_DIR, 'secret.key'),
    webDir: path.resolve(import.meta.dirname, '../mobile/dist'),
    logQuotaMb: env.LOG_QUOTA_MB,
    operator: env.OPERATOR,
    operatorEmail: env.OPERATOR_EMAIL,
    phoneApp: {
      id: env.APP_ID,
      appleTeamId: env.APPLE_TEAM_ID,
      androidCertificates: env.ANDROID_CERT_SHA256,
    },
    waitMs: 25_000,
    // PostgreSQL ends a transaction that has gone quiet for this long. A write waits a little longer.
    abandonedMs: 5000,
    lockWaitMs: 8000,
    silentDatabaseMs: 15_000,
    tries: {
      inviteGuesses: 10,
      // Many parents can share an address, and no one address may use up the overall limit.
      inviteGuessesFromNetwork: Math.max(10, Math.floor(env.INVITE_GUESSES_PER_HOUR / 10)),
      allInviteGuesses: env.INVITE_GUESSES_PER_HOUR,
      emailGuesses: 10,
      mailsToEmailFromPhone: 5,
      mailsToEmailFromNetwork: 15,
      mailsToEmail: 50,
      mailsFromNetwork: 100,
      anonymousFromNetwork: 1000,
      kilobytesToLog: 200_000,
      kilobytesByHand: 20_000,
    },
  };
}
