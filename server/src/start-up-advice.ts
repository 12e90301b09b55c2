import type { Settings } from './settings.ts';

type Addresses = Pick<Settings, 'databaseUrl' | 'port'>;

/** pg gives no code for a missing password, nor for a connection that timed out. */
function codeOf(error: Error): unknown {
  if (error.message.startsWith('SASL')) return '28P01';
  if (error.message.includes('timeout')) return 'ETIMEDOUT';
  return 'code' in error ? error.code : undefined;
}

/** One sentence that says what to do, for the faults that commonly stop a first start. */
export function startUpAdvice(
  error: unknown,
  { databaseUrl, port }: Addresses,
): string | undefined {
  const database = URL.parse(databaseUrl);
  if (!database) return 'Set DATABASE_URL to an address like postgres://user:password@host/name.';
  const { host, username, pathname } = database;
  const name = pathname.slice(1);
  if (!(error instanceof Error)) return undefined;
  switch (codeOf(error)) {
    case 'ECONNREFUSED':
    case 'ENOTFOUND':
    case 'EAI_AGAIN':
    case 'EHOSTUNREACH':
    case 'ETIMEDOUT':
      return `PostgreSQL did not answer at ${host}: start it, or set DATABASE_URL to where it runs.`;
    case '28P01':
    case '28000':
      return `PostgreSQL refused the login "${username}": set DATABASE_URL to postgres://USER:PASSWORD@${host}/${name} with a login that it accepts.`;
    case '3D000':
    case '42501':
      return `The login "${username}" has no database "${name}" to work in: create it with "createdb --owner ${username} ${name}".`;
    case 'EADDRINUSE':
      return `Port ${port} is taken: stop what uses it, or set PORT to another.`;
    default:
      return undefined;
  }
}

export function exitWithAdvice(error: unknown, addresses: Addresses): never {
  console.error(startUpAdvice(error, addresses) ?? error);
  process.exit(1);
}
