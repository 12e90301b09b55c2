import { normalizeCode } from '../accounts/sign-in-code.ts';
import { stringWhere } from '../contract/fields.ts';
import { message } from '../strings/message.ts';

/** No character here is easily taken for another: 0 O, 1 I L, 2 Z, 5 S, 8 B and U V are out. */
export const INVITE_ALPHABET = '34679ACDEFGHJKMNPQRTWXY';
export const INVITE_LENGTH = 8;
export const INVITE_DAYS = 7;

function isWholeInviteCode(typed: string): boolean {
  return new RegExp(`^[A-Z\\d]{${INVITE_LENGTH}}$`).test(normalizeCode(typed));
}

export const inviteCode = stringWhere(
  isWholeInviteCode,
  message('coaching.invite.form', { length: INVITE_LENGTH }),
);

export function inviteLink(serverUrl: string, code: string): string {
  return `${serverUrl}/join/${code}`;
}

/** A web app manifest whose start address carries the invite. */
export function inviteManifestPath(code: string): string {
  return `/join/${code}/manifest.webmanifest`;
}

export function inviteCodeIn(link: string): string | undefined {
  return /\/(?:join\/|\?invite=)(\w+)/.exec(link)?.[1];
}
