import { writeFile } from 'node:fs/promises';
import type { Locator } from '@playwright/test';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';
import { toBuffer as renderQrCode } from 'qrcode';

const FRAME_SIZE = 480;
const RGBA_CHANNEL_COUNT = 4;
const NEUTRAL_CHROMA = 128;

/** Decodes the QR code in a screenshot of `element`. */
export async function decodeQrCode(element: Locator) {
  const { data, width, height } = PNG.sync.read(await element.screenshot());
  const qrCode = jsQR(new Uint8ClampedArray(data), width, height);
  if (!qrCode) throw new Error(`no QR code in the screenshot of ${element}`);
  return qrCode.data;
}

/** Writes a one-frame Y4M video of a QR code, for Chromium's fake camera. */
export async function writeQrCodeVideo(videoPath: string, text: string) {
  const { data, width, height } = PNG.sync.read(
    await renderQrCode(text, { width: FRAME_SIZE, margin: 12 }),
  );
  const header = `YUV4MPEG2 W${width} H${height} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
  const lumaPlane = data.filter((_value, index) => index % RGBA_CHANNEL_COUNT === 0);
  const chromaPlanes = Buffer.alloc(lumaPlane.length / 2, NEUTRAL_CHROMA);
  await writeFile(videoPath, [header, lumaPlane, chromaPlanes]);
}
