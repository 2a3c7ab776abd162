import { expect } from 'vitest';
import { getBody } from '../../support/api-reads.js';
import { createServerClient } from '../../support/client.js';
import { test } from '../../support/fixtures.js';

const APPLE_PATH = '/.well-known/apple-app-site-association';
const ANDROID_PATH = '/.well-known/assetlinks.json';

test('the Apple file gives certificate and business links to the configured app', async ({
  startServer,
}) => {
  const server = await startServer({
    variables: { IOS_TEAM_ID: 'TEAM123456', IOS_BUNDLE_ID: 'test.lugmark' },
  });

  const { applinks } = await getBody(createServerClient(server), APPLE_PATH);

  expect(applinks.details).toEqual([
    { appIDs: ['TEAM123456.test.lugmark'], components: [{ '/': '/c/*' }, { '/': '/b/*' }] },
  ]);
});

test('the Android file lists the configured package and fingerprints', async ({ startServer }) => {
  const server = await startServer({
    variables: {
      ANDROID_PACKAGE_NAME: 'test.lugmark',
      ANDROID_CERTIFICATE_FINGERPRINTS: 'AA:01, BB:02',
    },
  });

  expect(await getBody(createServerClient(server), ANDROID_PATH)).toEqual([
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: 'test.lugmark',
        sha256_cert_fingerprints: ['AA:01', 'BB:02'],
      },
    },
  ]);
});

test.for([APPLE_PATH, ANDROID_PATH])(
  '%s is absent without configuration',
  async (path, { visitor }) => {
    await visitor.get(path).expect(404);
  },
);
