import type { Config } from '../../config.js';

/** The file that lets iOS open our links in the app. Null without IOS_TEAM_ID. */
export function buildAppleAssociation({
  IOS_TEAM_ID,
  IOS_BUNDLE_ID,
}: Config): Record<string, unknown> | null {
  if (IOS_TEAM_ID === undefined) return null;
  const components = [{ '/': '/c/*' }, { '/': '/b/*' }];
  return { applinks: { details: [{ appIDs: [`${IOS_TEAM_ID}.${IOS_BUNDLE_ID}`], components }] } };
}

/** The file that lets Android open our links in the app. Null without fingerprints. */
export function buildAndroidAssetLinks({
  ANDROID_CERTIFICATE_FINGERPRINTS,
  ANDROID_PACKAGE_NAME,
}: Config): Record<string, unknown>[] | null {
  if (ANDROID_CERTIFICATE_FINGERPRINTS === undefined) return null;
  return [
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: ANDROID_PACKAGE_NAME,
        sha256_cert_fingerprints: ANDROID_CERTIFICATE_FINGERPRINTS.split(',').map((value) =>
          value.trim(),
        ),
      },
    },
  ];
}
