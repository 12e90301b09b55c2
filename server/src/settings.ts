import { existsSync } from 'node:fs';
import { isIP } from 'node:net';
import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import type { MonitoringSettings } from '@coached/domain/monitoring/routes';
import { cleanEnv, makeValidator, num, port, str, url } from 'envalid';
import { type DeviceSettings, deviceVariables, readDeviceSettings } from './devices/settings.ts';

/** Where users' data is kept and what an account may hold, which is all that an import needs to know. */
export interface StorageSettings {
  databaseUrl: string;
  mediaFolder: string;
  mediaMegabytesPerAccount: number;
  coachEmails: string[];
}

export interface Settings extends StorageSettings {
  /** The origin at which people reach the server. Passkeys are tied to its host name. */
  publicUrl: string;
  host: string;
  port: number;
  secret: string;
  smtpUrl: string;
  mailFrom: string;
  logLevel: string;
  /** The addresses whose word is taken for who is calling. */
  trustedProxies: string[];
  callsPerMinute: number;
  maxConnections: number;
  signUpEmails: string[];
  sentry: MonitoringSettings | null;
  metricsToken: string | null;
  /** The exported web app, or null where something else serves it. */
  webRoot: string | null;
  appleAppIds: string[];
  androidPackage: string;
  androidFingerprints: string[];
  /** `key` is the path of the .p8 file. */
  apns: { bundleId: string; token: { key: string; keyId: string; teamId: string } } | null;
  fcmKeyFile: string | null;
  devices: DeviceSettings;
}

const MIN_SECRET_LENGTH = 32;

const commaList = makeValidator((text) => text.split(/[\s,]+/).filter(Boolean));

const positive = makeValidator((text) => {
  if (/^[1-9]\d*$/.test(text)) return Number(text);
  throw new Error('Use a whole number above 0');
});

const secret = makeValidator((text) => {
  if (text.length >= MIN_SECRET_LENGTH) return text;
  throw new Error(`Use at least ${MIN_SECRET_LENGTH} random characters`);
});

const passkeyOrigin = makeValidator((text) => {
  const { origin, protocol, hostname } = new URL(text);
  const isAddress = hostname.startsWith('[') || isIP(hostname) !== 0;
  if (/(^|\.)localhost$/.test(hostname) || (protocol === 'https:' && !isAddress)) return origin;
  throw new Error('Passkeys need https and a host name, such as https://fit.example.com');
});

const file = makeValidator((path) => {
  if (path === '' || existsSync(path)) return path;
  throw new Error('There is no such file');
});

const STORAGE = {
  DATABASE_URL: url({ desc: "PostgreSQL's address" }),
  MEDIA_FOLDER: str({ default: fileURLToPath(new URL('../../data/media', import.meta.url)) }),
  MEDIA_MB_PER_ACCOUNT: num({ default: 10_240 }),
  COACH_EMAILS: commaList({ default: [] }),
};

export function readStorageSettings(environment: NodeJS.ProcessEnv): StorageSettings {
  const env = cleanEnv(environment, STORAGE);
  return {
    databaseUrl: env.DATABASE_URL,
    mediaFolder: resolve(env.MEDIA_FOLDER),
    mediaMegabytesPerAccount: env.MEDIA_MB_PER_ACCOUNT,
    coachEmails: env.COACH_EMAILS,
  };
}

/** Names every problem at once and exits, if there is any. */
export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const withApnsKey = environment.APNS_KEY_FILE
    ? str({ desc: 'APNS_KEY_FILE needs it' })
    : str({ default: '' });
  const env = cleanEnv(environment, {
    ...STORAGE,
    ...deviceVariables(environment),
    PUBLIC_URL: passkeyOrigin({ desc: 'Where people reach this server' }),
    SECRET: secret({ desc: 'Random text that keys hashes and signatures' }),
    SMTP_URL: url({ desc: "The mail server's address" }),
    MAIL_FROM: str({ desc: 'The sender of sign-in codes' }),
    HOST: str({ default: 'localhost' }),
    PORT: port({ default: 3000 }),
    LOG_LEVEL: str({ choices: ['silent', 'error', 'warn', 'info'], default: 'info' }),
    TRUSTED_PROXIES: commaList({ default: ['loopback'] }),
    CALLS_PER_MINUTE: positive({ default: 12_000 }),
    MAX_CONNECTIONS: positive({ default: 20_000 }),
    SIGN_UP_EMAILS: commaList({ default: [] }),
    SENTRY_DSN: url({ default: undefined }),
    SENTRY_TRACES_RATE: num({ default: 0.1 }),
    METRICS_TOKEN: str({ default: '' }),
    APPLE_APP_IDS: commaList({ default: [] }),
    ANDROID_PACKAGE: str({ default: 'app.coached' }),
    ANDROID_FINGERPRINTS: commaList({ default: [] }),
    APNS_KEY_FILE: file({ default: '' }),
    APNS_KEY_ID: withApnsKey,
    APNS_TEAM_ID: withApnsKey,
    APNS_BUNDLE_ID: str({ default: 'app.coached' }),
    FCM_KEY_FILE: file({ default: '' }),
  });
  return {
    ...readStorageSettings(environment),
    publicUrl: env.PUBLIC_URL,
    host: env.HOST,
    port: env.PORT,
    secret: env.SECRET,
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM,
    logLevel: env.LOG_LEVEL,
    trustedProxies: env.TRUSTED_PROXIES,
    callsPerMinute: env.CALLS_PER_MINUTE,
    maxConnections: env.MAX_CONNECTIONS,
    signUpEmails: env.SIGN_UP_EMAILS,
    sentry: env.SENTRY_DSN
      ? { dsn: env.SENTRY_DSN, tracesSampleRate: env.SENTRY_TRACES_RATE }
      : null,
    metricsToken: env.METRICS_TOKEN || null,
    webRoot: fileURLToPath(new URL('../../app/dist', import.meta.url)),
    appleAppIds: env.APPLE_APP_IDS,
    androidPackage: env.ANDROID_PACKAGE,
    androidFingerprints: env.ANDROID_FINGERPRINTS,
    apns: env.APNS_KEY_FILE
      ? {
          bundleId: env.APNS_BUNDLE_ID,
          token: { key: env.APNS_KEY_FILE, keyId: env.APNS_KEY_ID, teamId: env.APNS_TEAM_ID },
        }
      : null,
    fcmKeyFile: env.FCM_KEY_FILE || null,
    devices: readDeviceSettings(environment),
  };
}
