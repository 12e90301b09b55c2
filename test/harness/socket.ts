import { WebSocket } from 'ws';
import type { Host, TestPerson } from './people.ts';

export function openSocket(
  { url }: Pick<Host, 'url'>,
  { userId, token }: TestPerson,
  headers: Record<string, string> = { authorization: `Bearer ${token}` },
) {
  return new WebSocket(`${url}/api/socket?account=${userId}`, { headers });
}
