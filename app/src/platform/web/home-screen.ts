import { inviteCodeIn, inviteManifestPath } from '@coached/domain/coaching/invite';

/** Only Safari has `standalone`, and only on a phone or tablet does it lack notifications. */
export const needsHomeScreen =
  'standalone' in navigator && !navigator.standalone && !('Notification' in window);

/** An app on an iPhone's Home Screen shares no storage with Safari, so its start address carries the invite. */
export function carryInviteToHomeScreen(): void {
  const code = inviteCodeIn(location.href);
  if (code)
    document.querySelector('link[rel=manifest]')?.setAttribute('href', inviteManifestPath(code));
}
