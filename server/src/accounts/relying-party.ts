import type { FastifyInstance } from 'fastify';
import type { Services } from '../services.ts';
import type { Settings } from '../settings.ts';

export function relyingPartyId({ publicUrl }: Settings): string {
  return new URL(publicUrl).hostname;
}

/** A browser names the page's origin, iOS the bare domain, and Android the app's certificate. */
export function passkeyOrigins(settings: Settings): string[] {
  const android = settings.androidFingerprints.map((fingerprint) => {
    const bytes = Buffer.from(fingerprint.replaceAll(':', ''), 'hex');
    return `android:apk-key-hash:${bytes.toString('base64url')}`;
  });
  return [settings.publicUrl, `https://${relyingPartyId(settings)}`, ...android];
}

/** The files by which this domain lets the phone apps use its passkeys and open its invites. */
export function mountAssociationFiles(http: FastifyInstance, { settings }: Services): void {
  http.get('/.well-known/apple-app-site-association', () => ({
    webcredentials: { apps: settings.appleAppIds },
    applinks: { details: [{ appIDs: settings.appleAppIds, components: [{ '/': '/join/*' }] }] },
  }));
  http.get('/.well-known/assetlinks.json', () => [
    {
      relation: [
        'delegate_permission/common.handle_all_urls',
        'delegate_permission/common.get_login_creds',
      ],
      target: {
        namespace: 'android_app',
        package_name: settings.androidPackage,
        sha256_cert_fingerprints: settings.androidFingerprints.map((each) => each.toUpperCase()),
      },
    },
  ]);
}
