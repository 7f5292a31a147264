import type { Config } from '../../config';
import type { AssetLinks } from './schemas';

export const RELYING_PARTY_NAME = 'Evenday';

/** Passkeys are bound to this value, so changing the host of PUBLIC_URL invalidates all of them. */
export function getRelyingPartyId(config: Config): string {
  return new URL(config.PUBLIC_URL).hostname;
}

function getAndroidOrigin(certificateFingerprint: string): string {
  const certificateHash = Buffer.from(certificateFingerprint.replaceAll(':', ''), 'hex');
  return `android:apk-key-hash:${certificateHash.toString('base64url')}`;
}

/** A browser reports its own origin, iOS the relying party's, and Android the app's signing certificate. */
export function listAllowedOrigins(config: Config): string[] {
  return [
    new URL(config.PUBLIC_URL).origin,
    `https://${getRelyingPartyId(config)}`,
    ...config.ANDROID_CERTIFICATE_FINGERPRINTS.map(getAndroidOrigin),
  ];
}

export function buildAssetLinks(config: Config): AssetLinks {
  if (config.ANDROID_CERTIFICATE_FINGERPRINTS.length === 0) return [];
  return [
    {
      relation: ['delegate_permission/common.handle_all_urls', 'delegate_permission/common.get_login_creds'],
      target: {
        namespace: 'android_app',
        package_name: config.ANDROID_PACKAGE_NAME,
        sha256_cert_fingerprints: config.ANDROID_CERTIFICATE_FINGERPRINTS,
      },
    },
  ];
}
