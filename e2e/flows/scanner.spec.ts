import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect } from '@playwright/test';
import { getField, getHeading, getText, pressButton } from '../support/actions.js';
import { launchOptions } from '../support/chromium.js';
import { test as appTest } from '../support/fixtures.js';
import { getCheckResult } from '../support/flows.js';
import { writeQrCodeVideo } from '../support/qrCodes.js';
import { STOLEN_WATCH, VERIFIED_WATCH } from '../support/sampleData.js';

// Chromium takes `videoPath` at launch, and reads the file each time the camera starts.
const test = appTest.extend<object, { videoPath: string }>({
  videoPath: [
    async ({}, provideFixture) => {
      const videoDirectory = await mkdtemp(path.join(tmpdir(), 'lugmark-camera-'));
      await provideFixture(path.join(videoDirectory, 'camera.y4m'));
      await rm(videoDirectory, { recursive: true });
    },
    { scope: 'worker' },
  ],
  launchOptions: ({ videoPath }, provideFixture) =>
    provideFixture({
      ...launchOptions,
      args: [...launchOptions.args, `--use-file-for-fake-video-capture=${videoPath}`],
    }),
});

test('scanning the QR code of a certificate shows its live status', async ({
  server,
  openApp,
  videoPath,
}) => {
  await writeQrCodeVideo(
    videoPath,
    `${server.dependencies.config.PUBLIC_URL}/c/${STOLEN_WATCH.code}`,
  );
  const page = await openApp({ permissions: ['camera'] });

  await pressButton(page, 'Scan');

  await expect(getCheckResult(page)).toHaveText('Reported stolen');
  await expect(getText(page, STOLEN_WATCH.serialMasked)).toBeVisible();
});

test('a foreign QR code is refused, even when it holds a valid code', async ({
  openApp,
  videoPath,
}) => {
  await writeQrCodeVideo(videoPath, `https://foreign.invalid/c/${VERIFIED_WATCH.code}`);
  const page = await openApp({ permissions: ['camera'] });

  await pressButton(page, 'Scan');

  await expect(getText(page, 'That isn’t a Lugmark certificate')).toBeVisible();
  await expect(getCheckResult(page)).toBeHidden();
});

test('denied camera access offers manual entry', async ({ openApp, videoPath }) => {
  await writeQrCodeVideo(videoPath, VERIFIED_WATCH.code);
  const page = await openApp({ permissions: [] });
  await pressButton(page, 'Scan');
  await expect(getHeading(page, 'Camera access is off')).toBeVisible();

  await pressButton(page, 'Enter the code instead');

  await expect(getField(page, 'Certificate code')).toBeVisible();
});
