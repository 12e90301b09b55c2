import Bowser from 'bowser';
import type { PublicCall } from '../http/handler.ts';

/** The phone apps send only their system's networking library. */
const APP_AGENTS = { CFNetwork: 'iOS', okhttp: 'Android' };

/** A first name for a session or a passkey, such as "Safari on iOS". */
export function deviceName({ request, services: { t } }: PublicCall): string {
  const agent = request.headers['user-agent']?.slice(0, 500) || 'unknown';
  const [, appSystem] = Object.entries(APP_AGENTS).find(([mark]) => agent.includes(mark)) ?? [];
  if (appSystem) return t('accounts.security.on', { app: t('app.name'), system: appSystem });
  const { browser, os } = Bowser.parse(agent);
  return browser.name && os.name
    ? t('accounts.security.on', { app: browser.name, system: os.name }).slice(0, 60)
    : '';
}
