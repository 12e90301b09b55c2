import { readSettings, type Settings } from '@coached/server/settings';

/** Settings for a server on this machine. The secret is public, so they are never for real data. */
export function localSettings(
  environment: NodeJS.ProcessEnv & { DATABASE_URL: string; PUBLIC_URL: string; SMTP_URL: string },
): Settings {
  return readSettings({
    SECRET: 'a secret for development, known to everyone',
    MAIL_FROM: 'Coached <coached@example.test>',
    LOG_LEVEL: 'warn',
    ...environment,
  });
}
